# Sortowanie przez wybieranie: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.

def selection_sort!(values)
  last = values.size - 1
  # Przed indeksem i stoją najmniejsze elementy, już uporządkowane.
  (0...last).each do |i|
    min_index = i
    (i + 1).upto(last) do |j|
      min_index = j if values[j] < values[min_index]
    end
    # Minimum znamy dopiero po obejrzeniu całej reszty tablicy.
    next if min_index == i

    values[i], values[min_index] = values[min_index], values[i]
  end
  values
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts selection_sort!(numbers.first(count)).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
