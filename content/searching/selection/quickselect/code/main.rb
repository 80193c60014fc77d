# Algorytm Hoare'a: znajduje liczbę, która po posortowaniu ma indeks k.
# Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
# Wyjście: znaleziona liczba dla każdego k, w osobnym wierszu.

SEED = 1

# Przestawia tablicę. Losuje generatorem Lehmera; 0 < seed < 2^31 - 1.
def quickselect!(values, k, seed)
  state = seed
  left = 0
  right = values.size
  # Indeks k przez cały czas leży w [left, right).
  loop do
    state = state * 48_271 % 2_147_483_647
    pivot = values[left + (state % (right - left))]
    equal_start, larger_start = partition_range!(values, left, right, pivot)
    if k < equal_start
      right = equal_start
    elsif k >= larger_start
      left = larger_start
    else
      return pivot
    end
  end
end

# Dzieli [left, right) na liczby mniejsze od pivot, równe i większe.
def partition_range!(values, left, right, pivot)
  equal_start = left
  larger_start = right
  i = left
  while i < larger_start
    if values[i] < pivot
      values[i], values[equal_start] = values[equal_start], values[i]
      equal_start += 1
      i += 1
    elsif values[i] > pivot
      # Zamiana przynosi niezbadaną liczbę, więc i stoi w miejscu.
      larger_start -= 1
      values[i], values[larger_start] = values[larger_start], values[i]
    else
      i += 1
    end
  end
  [equal_start, larger_start]
end

def main
  count, query_count, *numbers = $stdin.read.split.map(&:to_i)
  values = numbers.shift(count)
  numbers.first(query_count).each { |k| puts quickselect!(values, k, SEED) }
end

main if __FILE__ == $PROGRAM_NAME
