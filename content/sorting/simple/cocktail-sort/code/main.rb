# Sortowanie koktajlowe: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.

def cocktail_sort!(values)
  # Elementy spoza zakresu od left do right są już na swoich miejscach.
  left = 0
  right = values.size - 1
  while left < right
    last_swap = left
    left.upto(right - 1) do |i|
      next if values[i] <= values[i + 1]

      values[i], values[i + 1] = values[i + 1], values[i]
      last_swap = i
    end
    # Za ostatnią zamianą wszystko jest uporządkowane.
    right = last_swap

    right.downto(left + 1) do |i|
      next if values[i - 1] <= values[i]

      values[i - 1], values[i] = values[i], values[i - 1]
      last_swap = i
    end
    # Po przebiegu bez zamian granice się spotykają.
    left = last_swap
  end
  values
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts cocktail_sort!(numbers.first(count)).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
