# Algorytm Mo: liczba różnych wartości w każdym z podanych przedziałów.
# Wejście: n i q, potem n liczb oraz q par l r.
# Wyjście: dla każdej pary liczba różnych wartości w przedziale [l, r).

# Zawartość okna: numery wartości od 0 do size - 1.
class DistinctCounter
  attr_reader :distinct_count

  def initialize(size)
    @counts = Array.new(size, 0)
    @distinct_count = 0
  end

  def add_value(value)
    @counts[value] += 1
    @distinct_count += 1 if @counts[value] == 1
  end

  def remove_value(value)
    @counts[value] -= 1
    @distinct_count -= 1 if @counts[value].zero?
  end
end

# Zapytanie to para [start, stop].
def run_mo_algorithm(values, queries)
  ids = compress_values(values)
  counter = DistinctCounter.new(ids.size)
  answers = Array.new(queries.size)
  left = right = 0
  order_queries(queries, ids.size).each do |index|
    start, stop = queries[index]
    # Najpierw poszerzamy okno, żeby liczniki nie spadły poniżej zera.
    (left - 1).downto(start) { |i| counter.add_value(ids[i]) }
    right.upto(stop - 1) { |i| counter.add_value(ids[i]) }
    left.upto(start - 1) { |i| counter.remove_value(ids[i]) }
    (right - 1).downto(stop) { |i| counter.remove_value(ids[i]) }
    left = start
    right = stop
    answers[index] = counter.distinct_count
  end
  answers
end

# Zwraca numery zapytań w kolejności ich obsługi.
def order_queries(queries, n)
  return [] if queries.empty?

  block_size = [1, (n / Math.sqrt(queries.size)).floor].max
  queries.each_index.sort_by do |index|
    start, stop = queries[index]
    [start / block_size, stop]
  end
end

# Zastępuje wartości numerami, które mogą być indeksami liczników.
def compress_values(values)
  id_by_value = values.uniq.each_with_index.to_h
  values.map { |value| id_by_value[value] }
end

def main
  n, q, *numbers = $stdin.read.split.map(&:to_i)
  values = numbers.shift(n)
  puts run_mo_algorithm(values, numbers.each_slice(2).first(q))
end

main if __FILE__ == $PROGRAM_NAME
