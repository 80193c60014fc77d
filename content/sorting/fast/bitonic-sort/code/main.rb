# Sortowanie bitoniczne: porządkuje liczby całkowite niemalejąco.
# Wejście: n (niekoniecznie potęga dwójki), a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.

def bitonic_sort!(values)
  block_size = 2
  # Na początku fazy obie połowy każdego bloku są posortowane.
  while block_size / 2 < values.size
    # Maska z samych jedynek łączy elementy bloku lustrzanie.
    apply_layer!(values, block_size - 1)
    distance = block_size / 4
    while distance.positive?
      apply_layer!(values, distance)
      distance /= 2
    end
    block_size *= 2
  end
  values
end

# Pary są rozłączne, więc można by je porównywać równolegle.
def apply_layer!(values, mask)
  values.each_index do |i|
    j = i ^ mask
    # Za końcem tablicy stoją umowne nieskończoności: pomijamy je.
    next unless i < j && j < values.size

    values[i], values[j] = values[j], values[i] if values[i] > values[j]
  end
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts bitonic_sort!(numbers.first(count)).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
