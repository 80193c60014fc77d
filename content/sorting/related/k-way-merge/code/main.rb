# Scalanie k ciągów niemalejących za pomocą kopca.
# Wejście: k, a potem dla każdego ciągu jego długość i elementy.
# Wyjście: scalony ciąg w jednym wierszu.

# Czoło ciągu: wartość, numer ciągu i indeks w tym ciągu.
Head = Struct.new(:value, :source, :index) do
  # Remis rozstrzyga numer ciągu, dzięki czemu scalanie jest stabilne.
  def <(other)
    value == other.value ? source < other.source : value < other.value
  end
end

def k_way_merge(sequences)
  heap = sequences.each_with_index.filter_map do |sequence, source|
    Head.new(sequence.first, source, 0) unless sequence.empty?
  end
  (heap.size / 2 - 1).downto(0) { |i| sift_down(heap, i) }

  merged = []
  until heap.empty?
    head = heap.first
    merged << head.value
    # Do korzenia trafia następca z ciągu, a gdy go brak, ostatni liść.
    head.index += 1
    if head.index < sequences[head.source].size
      head.value = sequences[head.source][head.index]
    else
      heap[0] = heap.last
      heap.pop
    end
    sift_down(heap, 0)
  end
  merged
end

def sift_down(heap, parent)
  while (child = 2 * parent + 1) < heap.size
    child += 1 if child + 1 < heap.size && heap[child + 1] < heap[child]
    break unless heap[child] < heap[parent]

    heap[parent], heap[child] = heap[child], heap[parent]
    parent = child
  end
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  sequences = Array.new(count) do
    length = numbers.shift
    numbers.shift(length)
  end
  puts k_way_merge(sequences).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
