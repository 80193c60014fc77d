# Spotkanie w połowie drogi: największa suma podzbioru w granicach limitu.
# Wejście: n i nieujemny limit, a potem n liczb całkowitych.
# Wyjście: największa suma, a pod nią indeksy jej składników.

def meet_in_the_middle(values, limit)
  middle = values.size / 2
  left = list_subset_sums(values.take(middle))
  right = list_subset_sums(values.drop(middle))
  left_sum, right_sum = find_best_pair(left.sort, right.sort, limit)
  mask = left.index(left_sum) | (right.index(right_sum) << middle)
  values.each_index.select { |i| mask[i] == 1 }
end

# Indeks każdej sumy jest maską bitową jej podzbioru.
def list_subset_sums(values)
  values.reduce([0]) { |sums, value| sums + sums.map { |sum| sum + value } }
end

def find_best_pair(left, right, limit)
  best = [0, 0]
  i = 0
  j = right.size - 1
  # Para lepsza od rekordu ma lewy indeks >= i, a prawy <= j.
  while i < left.size && j >= 0
    total = left[i] + right[j]
    if total > limit
      j -= 1
    else
      best = [left[i], right[j]] if total > best.sum
      i += 1
    end
  end
  best
end

def main
  _n, limit, *values = $stdin.read.split.map(&:to_i)

  indexes = meet_in_the_middle(values, limit)

  puts values.values_at(*indexes).sum
  puts indexes.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
