# Haszowanie kukułcze: każdy klucz leży w jednej z dwóch komórek.
# Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
# Wyjście: TAK lub NIE dla każdego wyszukiwania.

class CuckooHashSet
  INITIAL_TABLE_LENGTH = 8
  MAX_LOAD_FACTOR = 0.4
  MAX_EVICTIONS = 100
  KEY_BYTES = 8

  # Ziarno jest liczbą od 1 do 2^31 - 2.
  def initialize(seed:)
    @random_state = seed
    @size = 0
    reset_tables(INITIAL_TABLE_LENGTH)
  end

  def include?(key)
    !find_index(key).nil?
  end

  def insert(key)
    return if include?(key)

    @size += 1
    if @size > MAX_LOAD_FACTOR * @cells.size
      rehash_keys(2 * @m, key)
    elsif (evicted = place_key(key))
      rehash_keys(@m, evicted)
    end
  end

  def remove(key)
    index = find_index(key)
    return unless index

    @cells[index] = nil
    @size -= 1
  end

  private

  def generate_random
    @random_state = @random_state * 48_271 % (2**31 - 1)
  end

  def reset_tables(m)
    # Pierwsze m komórek to tablica 0, następne m to tablica 1.
    @m = m
    @cells = Array.new(2 * m)
    # Każda z dwóch funkcji ma osobną tabelę dla każdego bajtu klucza.
    @byte_hashes = Array.new(2) do
      Array.new(KEY_BYTES) { Array.new(256) { generate_random } }
    end
  end

  def get_index(side, key)
    key_hash = 0
    @byte_hashes[side].each do |row|
      key_hash ^= row[key & 0xFF]
      key >>= 8
    end
    side * @m + key_hash % @m
  end

  def find_index(key)
    2.times do |side|
      index = get_index(side, key)
      return index if @cells[index] == key
    end
    nil
  end

  # Zwraca klucz, który został bez miejsca, albo nil.
  def place_key(key)
    MAX_EVICTIONS.times do |turn|
      index = get_index(turn % 2, key)
      key, @cells[index] = @cells[index], key
      break if key.nil?
    end
    key
  end

  def rehash_keys(m, extra_key)
    keys = @cells.compact << extra_key
    loop do
      reset_tables(m)
      break if keys.all? { |key| place_key(key).nil? }
    end
  end
end

def main
  q, *tokens = $stdin.read.split
  keys = CuckooHashSet.new(seed: 123_456_789)
  tokens.first(2 * q.to_i).each_slice(2) do |command, key|
    case command
    when "+" then keys.insert(key.to_i)
    when "-" then keys.remove(key.to_i)
    when "?" then puts keys.include?(key.to_i) ? "TAK" : "NIE"
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
