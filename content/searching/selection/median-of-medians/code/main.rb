# Magiczne piątki: wybiera liczbę o indeksie k w kolejności niemalejącej.
# Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
# Wyjście: wybrana liczba dla każdego k, w osobnym wierszu.

GROUP_SIZE = 5

def select_by_medians(values, k)
  return values.sort.fetch(k) if values.size <= GROUP_SIZE

  pivot = find_median_of_medians(values)
  # Kopie elementu osiowego nie trafiają do żadnej z części.
  smaller = values.select { |value| value < pivot }
  larger = values.select { |value| value > pivot }
  larger_start = values.size - larger.size
  if k < smaller.size
    select_by_medians(smaller, k)
  elsif k >= larger_start
    select_by_medians(larger, k - larger_start)
  else
    pivot
  end
end

# Po każdej stronie wyniku leży najwyżej 7n/10 + 2 spośród n liczb.
def find_median_of_medians(values)
  medians = values.each_slice(GROUP_SIZE).map do |group|
    group.sort[group.size / 2]
  end
  # Sortowanie wszystkich median zepsułoby czas liniowy.
  select_by_medians(medians, medians.size / 2)
end

def main
  count, query_count, *numbers = $stdin.read.split.map(&:to_i)
  values = numbers.shift(count)
  numbers.first(query_count).each { |k| puts select_by_medians(values, k) }
end

main if __FILE__ == $PROGRAM_NAME
