# Sortowanie Shella: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.

def shell_sort!(values)
  # Odstępy Knutha: 1, 4, 13, 40... Dzielenie przez 3 cofa o jeden wyraz.
  gap = 1
  gap = (3 * gap) + 1 while gap < values.size / 3
  while gap >= 1
    # Przed indeksem i każda grupa (co gap elementów) jest uporządkowana.
    (gap...values.size).each do |i|
      key = values[i]
      j = i
      while j >= gap && values[j - gap] > key
        values[j] = values[j - gap]
        j -= gap
      end
      values[j] = key
    end
    gap /= 3
  end
  values
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts shell_sort!(numbers.first(count)).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
