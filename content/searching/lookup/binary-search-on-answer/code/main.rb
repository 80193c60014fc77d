# Wyszukiwanie binarne po wyniku: dobiera ładowność promu.
# Wejście: n i limit kursów k, a potem masy n kolejnych pojazdów.
# Wyjście: najmniejsza ładowność, przy której wystarcza k kursów.

# Zwraca najmniejszą liczbę z [left, right], która spełnia warunek z bloku.
# Warunek musi być monotoniczny i prawdziwy dla right.
def binary_search_on_answer(left, right)
  while left < right
    middle = (left + right) / 2
    if yield(middle)
      right = middle
    else
      left = middle + 1
    end
  end
  left
end

# Zakłada, że żadna masa nie przekracza capacity.
def count_trips(weights, capacity)
  trip_count = 1
  load = 0
  weights.each do |weight|
    if load + weight > capacity
      trip_count += 1
      load = 0
    end
    load += weight
  end
  trip_count
end

def find_min_capacity(weights, trip_limit)
  binary_search_on_answer(weights.max || 0, weights.sum) do |capacity|
    count_trips(weights, capacity) <= trip_limit
  end
end

def main
  count, trip_limit, *weights = $stdin.read.split.map(&:to_i)
  puts find_min_capacity(weights.first(count), trip_limit)
end

main if __FILE__ == $PROGRAM_NAME
