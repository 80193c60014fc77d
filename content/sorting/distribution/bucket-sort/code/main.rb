# Sortowanie kubełkowe: n kubełków, każdy sortowany przez wstawianie.
# Wejście: n, a potem n liczb całkowitych.
# Wyjście: posortowane liczby w jednym wierszu.

def bucket_sort!(values)
  return values if values.empty?

  minimum, maximum = values.minmax
  # Dzięki dodanej jedynce numer kubełka jest zawsze mniejszy od n.
  range_size = maximum - minimum + 1
  buckets = Array.new(values.size) { [] }
  values.each do |value|
    buckets[(value - minimum) * buckets.size / range_size] << value
  end

  buckets.each { |bucket| insertion_sort!(bucket) }
  # Wcześniejszy kubełek ma mniejsze liczby, więc wystarczy je skleić.
  values.replace(buckets.flatten)
end

def insertion_sort!(bucket)
  (1...bucket.size).each do |i|
    value = bucket[i]
    j = i
    while j.positive? && bucket[j - 1] > value
      bucket[j] = bucket[j - 1]
      j -= 1
    end
    bucket[j] = value
  end
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts bucket_sort!(numbers.first(count)).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
