# Sortowanie bąbelkowe: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.

def bubble_sort!(values)
  # Elementy za indeksem last stoją już na swoich miejscach.
  (values.size - 1).downto(1) do |last|
    swapped = false
    last.times do |i|
      # Równych elementów nie zamieniamy, więc zachowują kolejność.
      next if values[i] <= values[i + 1]

      values[i], values[i + 1] = values[i + 1], values[i]
      swapped = true
    end
    break unless swapped
  end
  values
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts bubble_sort!(numbers.first(count)).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
