# Najdłuższy podciąg ściśle rosnący w czasie O(n log n).
# Wejście: n, a potem n liczb.
# Wyjście: długość podciągu, a pod nią jego elementy.

def find_longest_increasing(values)
  # tails[k] to najmniejsza końcówka podciągu rosnącego długości k + 1.
  tails = []
  tail_indexes = []
  previous = Array.new(values.size)
  values.each_with_index do |value, i|
    k = tails.bsearch_index { |tail| tail >= value } || tails.size
    previous[i] = tail_indexes[k - 1] if k.positive?
    tails[k] = value
    tail_indexes[k] = i
  end

  # Same końcówki nie muszą tworzyć podciągu, więc idziemy po poprzednikach.
  subsequence = []
  index = tail_indexes.last
  while index
    subsequence << values[index]
    index = previous[index]
  end
  subsequence.reverse
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  subsequence = find_longest_increasing(numbers.first(count))
  puts subsequence.size
  puts subsequence.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
