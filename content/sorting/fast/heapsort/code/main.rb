# Sortowanie przez kopcowanie: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.

def heap_sort!(values)
  # Idziemy od dołu, więc poddrzewa dzieci są już kopcami.
  (values.size / 2 - 1).downto(0) do |parent|
    sift_down!(values, parent, values.size)
  end
  # Maksimum trafia tuż za kopiec, na swoje ostateczne miejsce.
  (values.size - 1).downto(1) do |size|
    values[0], values[size] = values[size], values[0]
    sift_down!(values, 0, size)
  end
  values
end

# Przesiewa w dół w kopcu złożonym z pierwszych size elementów.
def sift_down!(values, parent, size)
  while 2 * parent + 1 < size
    child = 2 * parent + 1
    # Tylko większe dziecko może zostać rodzicem drugiego.
    child += 1 if child + 1 < size && values[child + 1] > values[child]
    break if values[parent] >= values[child]

    values[parent], values[child] = values[child], values[parent]
    parent = child
  end
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts heap_sort!(numbers.first(count)).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
