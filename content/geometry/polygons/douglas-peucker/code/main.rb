# Algorytm Douglasa-Peuckera: upraszcza łamaną z zadaną tolerancją.
# Wejście: n i tolerancja, a potem n kolejnych punktów x y.
# Wyjście: liczba zachowanych punktów, a pod nią ich indeksy.

Point = Struct.new(:x, :y)

def douglas_peucker(points, tolerance)
  n = points.size
  is_kept = Array.new(n) { |i| i.zero? || i == n - 1 }
  stack = [[0, n - 1]]
  until stack.empty?
    first, last = stack.pop
    next if last - first < 2

    a, b = points.values_at(first, last)
    farthest = (first + 1...last).max_by { |i| compute_error(a, b, points[i]) }
    max_error = compute_error(a, b, points[farthest])
    next if max_error <= tolerance**2 * compute_scale(a, b)

    is_kept[farthest] = true
    stack.push([farthest, last], [first, farthest])
  end
  points.each_index.select { |i| is_kept[i] }
end

# Zwraca kwadrat odległości punktu od odcinka ab pomnożony przez skalę.
def compute_error(a, b, point)
  scale = compute_scale(a, b)
  # Iloczyn skalarny mówi, czy rzut punktu wypada poza odcinkiem.
  dot = (b.x - a.x) * (point.x - a.x) + (b.y - a.y) * (point.y - a.y)
  return compute_squared_distance(a, point) * scale if dot <= 0
  return compute_squared_distance(b, point) * scale if dot >= scale

  cross = (b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x)
  cross**2
end

def compute_scale(a, b)
  # Skala zastępuje dzielenie. Musi być dodatnia także dla a = b.
  [compute_squared_distance(a, b), 1].max
end

def compute_squared_distance(a, b)
  (b.x - a.x)**2 + (b.y - a.y)**2
end

def main
  n, tolerance, *numbers = $stdin.read.split.map(&:to_i)
  points = numbers.each_slice(2).first(n).map { |x, y| Point.new(x, y) }
  indexes = douglas_peucker(points, tolerance)
  puts indexes.size
  puts indexes.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
