# Sortowanie przez scalanie: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.

def merge_sort!(values)
  # Jeden bufor wystarcza wszystkim scaleniom.
  sort_range!(values, Array.new(values.size), 0, values.size - 1)
  values
end

# Sortuje fragment od left do right włącznie.
def sort_range!(values, buffer, left, right)
  return if left >= right

  middle = (left + right) / 2
  sort_range!(values, buffer, left, middle)
  sort_range!(values, buffer, middle + 1, right)
  merge_halves!(values, buffer, left, middle, right)
end

def merge_halves!(values, buffer, left, middle, right)
  left.upto(right) { |index| buffer[index] = values[index] }
  i = left
  j = middle + 1
  k = left
  while i <= middle && j <= right
    # Przy remisie wygrywa lewa połowa: stąd stabilność.
    if buffer[i] <= buffer[j]
      values[k] = buffer[i]
      i += 1
    else
      values[k] = buffer[j]
      j += 1
    end
    k += 1
  end
  # Dopisujemy resztę lewej połowy. Reszta prawej już jest na miejscu.
  while i <= middle
    values[k] = buffer[i]
    i += 1
    k += 1
  end
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts merge_sort!(numbers.first(count)).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
