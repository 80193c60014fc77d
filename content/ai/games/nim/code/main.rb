# Nim i liczby Grundy'ego: znajduje wygrywający ruch w grze w zapałki.
# Wejście: k i k dozwolonych ruchów (k = 0 to Nim), q, q razy n i n stosów.
# Wyjście: dla każdej pozycji numer stosu i liczba zapałek albo BRAK.

# Zwraca numer stosu i liczbę zapałek albo nil.
def find_nim_move(piles)
  nim_sum = piles.reduce(0, :^)
  piles.each_with_index do |size, pile_index|
    target = size ^ nim_sum
    return [pile_index, size - target] if target < size
  end
  nil
end

def compute_grundy_numbers(allowed_counts, max_size)
  (0..max_size).each_with_object([]) do |size, grundy|
    reachable = {}
    allowed_counts.each do |count|
      reachable[grundy[size - count]] = true if count <= size
    end
    mex = 0
    mex += 1 while reachable[mex]
    grundy << mex
  end
end

def find_grundy_move(piles, allowed_counts, grundy)
  # Gramy w Nim na liczbach Grundy'ego, a potem szukamy prawdziwego ruchu.
  pile_index, decrease = find_nim_move(piles.map { |size| grundy[size] })
  return nil unless pile_index

  size = piles[pile_index]
  target = grundy[size] - decrease
  # Z definicji mex każda mniejsza wartość jest osiągalna.
  winning_count = allowed_counts.find do |count|
    count <= size && grundy[size - count] == target
  end
  [pile_index, winning_count]
end

def read_list
  $stdin.gets.split.drop(1).map(&:to_i)
end

def main
  allowed_counts = read_list
  positions = Array.new($stdin.gets.to_i) { read_list }
  # Jedna tablica służy wszystkim pozycjom. Nim jej nie potrzebuje.
  max_size = allowed_counts.empty? ? 0 : (positions.flatten.max || 0)
  grundy = compute_grundy_numbers(allowed_counts, max_size)
  positions.each do |piles|
    move = if allowed_counts.empty?
             find_nim_move(piles)
           else
             find_grundy_move(piles, allowed_counts, grundy)
           end
    puts move ? move.join(' ') : 'BRAK'
  end
end

main if __FILE__ == $PROGRAM_NAME
