# Przecięcie okręgów: znajduje punkty wspólne dwóch okręgów.
# Wejście: q, a potem q par okręgów (całkowite trójki x y r, r > 0).
# Wyjście: liczba punktów i ich współrzędne albo INF (ten sam okrąg).

Circle = Struct.new(:x, :y, :radius)
Point = Struct.new(:x, :y)

# Okręgi a i b nie mogą się pokrywać.
def intersect_circles(a, b)
  dx = b.x - a.x
  dy = b.y - a.y
  # O liczbie punktów decydują znaki dwóch dokładnych liczb całkowitych.
  squared_distance = dx**2 + dy**2
  outer_slack = (a.radius + b.radius)**2 - squared_distance
  inner_slack = squared_distance - (a.radius - b.radius)**2
  return [] if outer_slack.negative? || inner_slack.negative?

  denominator = 2.0 * squared_distance
  t = (squared_distance + a.radius**2 - b.radius**2) / denominator
  midpoint = Point.new(a.x + t * dx, a.y + t * dy)
  return [midpoint] if outer_slack.zero? || inner_slack.zero?

  # Ze środka cięciwy idziemy w obie strony wzdłuż wektora (-dy, dx).
  k = Math.sqrt(outer_slack * inner_slack) / denominator
  [
    Point.new(midpoint.x - k * dy, midpoint.y + k * dx),
    Point.new(midpoint.x + k * dy, midpoint.y - k * dx)
  ]
end

def main
  query_count, *numbers = $stdin.read.split.map(&:to_i)
  circles = numbers.each_slice(3).map { |triple| Circle.new(*triple) }
  circles.each_slice(2).first(query_count).each do |a, b|
    if a == b
      puts 'INF'
    else
      points = intersect_circles(a, b)
      pairs = points.map { |point| format('%.4f %.4f', point.x, point.y) }
      puts [points.size, *pairs].join(' ')
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
