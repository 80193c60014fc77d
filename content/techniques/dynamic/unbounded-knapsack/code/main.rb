# Nieograniczony problem plecakowy: przedmioty mogą się powtarzać.
# Wejście: n i pojemność W, a potem n par: dodatnia waga i wartość.
# Wyjście: największa wartość, a pod nią liczby sztuk kolejnych rodzajów.

Item = Struct.new(:weight, :value)

# Zwraca największą wartość i liczbę sztuk każdego rodzaju.
def solve_unbounded_knapsack(items, capacity)
  best = Array.new(capacity + 1, 0)
  # Rodzaj ostatniej sztuki w najlepszym zestawie dla każdej pojemności.
  last_item = Array.new(capacity + 1)
  (1..capacity).each do |c|
    items.each_with_index do |item, i|
      next if item.weight > c

      # Mniejszy zestaw może już zawierać ten sam rodzaj.
      candidate = best[c - item.weight] + item.value
      if candidate > best[c]
        best[c] = candidate
        last_item[c] = i
      end
    end
  end

  quantities = Array.new(items.size, 0)
  remaining = capacity
  while (index = last_item[remaining])
    quantities[index] += 1
    remaining -= items[index].weight
  end
  [best[capacity], quantities]
end

def main
  count, capacity, *numbers = $stdin.read.split.map(&:to_i)
  items = numbers.each_slice(2).first(count).map { |pair| Item.new(*pair) }
  value, quantities = solve_unbounded_knapsack(items, capacity)
  puts value
  puts quantities.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
