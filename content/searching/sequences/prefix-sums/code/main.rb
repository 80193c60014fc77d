# Sumy prefiksowe: suma dowolnego fragmentu tablicy w stałym czasie.
# Wejście: n i q, potem n liczb oraz q par indeksów l r.
# Wyjście: suma a[l..r] dla każdej pary, w osobnych wierszach.

def build_prefix_sums(values)
  # Pod indeksem i stoi suma pierwszych i elementów.
  values.each_with_object([0]) do |value, prefix_sums|
    prefix_sums << (prefix_sums.last + value)
  end
end

# Zwraca sumę elementów o indeksach od left do right włącznie.
def sum_range(prefix_sums, left, right)
  prefix_sums[right + 1] - prefix_sums[left]
end

def main
  count, query_count, *numbers = $stdin.read.split.map(&:to_i)
  prefix_sums = build_prefix_sums(numbers.shift(count))
  numbers.first(2 * query_count).each_slice(2) do |left, right|
    puts sum_range(prefix_sums, left, right)
  end
end

main if __FILE__ == $PROGRAM_NAME
