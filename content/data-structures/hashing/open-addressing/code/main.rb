# Adresowanie otwarte z haszowaniem podwójnym: zbiór liczb całkowitych.
# Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
# Wyjście: TAK lub NIE dla każdego wyszukiwania.

class OpenAddressingSet
  MIN_CAPACITY = 11

  def initialize
    # Komórka zawiera klucz, :tombstone albo nil, gdy jest pusta.
    @cells = Array.new(MIN_CAPACITY)
    @used_count = 0 # klucze razem z nagrobkami
  end

  def include?(key)
    !find_index(key).nil?
  end

  def insert(key)
    return if include?(key)

    place_key(key)
    rebuild_table if 2 * @used_count > @cells.size
  end

  def remove(key)
    index = find_index(key)
    @cells[index] = :tombstone if index
  end

  private

  # Rozmiar jest liczbą pierwszą, więc każdy krok obchodzi całą tablicę.
  def get_next_index(index, key)
    step = 1 + key % (@cells.size - 1)
    (index + step) % @cells.size
  end

  def find_index(key)
    # Pętla się skończy, bo ponad połowa komórek jest pusta.
    index = key % @cells.size
    until @cells[index].nil?
      return index if @cells[index] == key

      index = get_next_index(index, key)
    end
    nil
  end

  def place_key(key)
    index = key % @cells.size
    index = get_next_index(index, key) while @cells[index].is_a?(Integer)
    @used_count += 1 if @cells[index].nil?
    @cells[index] = key
  end

  def rebuild_table
    keys = @cells.grep(Integer)
    capacity = [MIN_CAPACITY, 4 * keys.size].max
    capacity += 1 until prime?(capacity)
    @cells = Array.new(capacity)
    @used_count = 0
    keys.each { |key| place_key(key) }
  end

  def prime?(number)
    divisors = 2..Integer.sqrt(number)
    number >= 2 && divisors.none? { |divisor| (number % divisor).zero? }
  end
end

def main
  q, *tokens = $stdin.read.split
  keys = OpenAddressingSet.new
  tokens.first(2 * q.to_i).each_slice(2) do |command, key|
    case command
    when "+" then keys.insert(key.to_i)
    when "-" then keys.remove(key.to_i)
    when "?" then puts keys.include?(key.to_i) ? "TAK" : "NIE"
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
