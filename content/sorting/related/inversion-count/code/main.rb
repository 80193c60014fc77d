# Zliczanie inwersji: liczy pary, w których większa liczba stoi wcześniej.
# Wejście: n, a potem n liczb całkowitych.
# Wyjście: liczba inwersji.

def count_inversions(values)
  # Sortujemy kopię, żeby nie zmienić danych.
  sort_and_count!(values.dup, Array.new(values.size), 0, values.size)
end

# Sortuje fragment [start, stop) i zwraca liczbę jego inwersji.
def sort_and_count!(values, buffer, start, stop)
  return 0 if stop - start < 2

  middle = (start + stop) / 2
  inversions = sort_and_count!(values, buffer, start, middle)
  inversions += sort_and_count!(values, buffer, middle, stop)

  (start...stop).each { |k| buffer[k] = values[k] }
  i = start
  j = middle
  (start...stop).each do |k|
    if i < middle && (j == stop || buffer[i] <= buffer[j])
      values[k] = buffer[i]
      i += 1
    else
      values[k] = buffer[j]
      j += 1
      # Cała reszta lewej połowy jest większa od tego elementu.
      inversions += middle - i
    end
  end
  inversions
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts count_inversions(numbers.first(count))
end

main if __FILE__ == $PROGRAM_NAME
