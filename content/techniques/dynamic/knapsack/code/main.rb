# Dyskretny problem plecakowy: każdy przedmiot wolno wziąć najwyżej raz.
# Wejście: n i pojemność W, a potem n par: waga i wartość.
# Wyjście: największa wartość, a pod nią indeksy wybranych przedmiotów.

Item = Struct.new(:weight, :value)

# Zwraca wartość najlepszego zestawu i indeksy jego przedmiotów.
def solve_knapsack(items, capacity)
  best = Array.new(capacity + 1, 0)
  # taken[i][c] mówi, czy przedmiot i poprawił wynik dla pojemności c.
  taken = items.map { Array.new(capacity + 1, false) }
  items.each_with_index do |item, i|
    # Malejąco: pola po lewej nie uwzględniają jeszcze tego przedmiotu.
    capacity.downto(item.weight) do |c|
      candidate = best[c - item.weight] + item.value
      next unless candidate > best[c]

      best[c] = candidate
      taken[i][c] = true
    end
  end

  indexes = []
  remaining = capacity
  (items.size - 1).downto(0) do |i|
    next unless taken[i][remaining]

    indexes.unshift(i)
    remaining -= items[i].weight
  end
  [best[capacity], indexes]
end

def main
  count, capacity, *numbers = $stdin.read.split.map(&:to_i)
  items = numbers.each_slice(2).first(count).map { |pair| Item.new(*pair) }
  value, indexes = solve_knapsack(items, capacity)
  puts value
  puts indexes.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
