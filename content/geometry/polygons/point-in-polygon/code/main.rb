# Punkt w wielokącie: liczy przecięcia brzegu z półprostą biegnącą w prawo.
# Wejście: n i q, n kolejnych wierzchołków x y, a potem q punktów x y.
# Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.

Point = Struct.new(:x, :y)

LABELS = { inside: "TAK", boundary: "BRZEG", outside: "NIE" }.freeze

def locate_in_polygon(polygon, point)
  crossing_count = 0
  polygon.each_with_index do |v, i|
    u = polygon[i - 1]
    cross = (v.x - u.x) * (point.y - u.y) - (v.y - u.y) * (point.x - u.x)
    return :boundary if cross.zero? && between_ends?(u, v, point)

    # Wierzchołek na wysokości punktu traktujemy jak leżący pod półprostą.
    upward = u.y <= point.y && point.y < v.y
    downward = v.y <= point.y && point.y < u.y
    crossing_count += 1 if (upward && cross > 0) || (downward && cross < 0)
  end
  crossing_count.odd? ? :inside : :outside
end

def between_ends?(u, v, point)
  # Punkt prostej leży poza odcinkiem, gdy ma oba końce po jednej stronie.
  (u.x - point.x) * (v.x - point.x) + (u.y - point.y) * (v.y - point.y) <= 0
end

def main
  n, q, *numbers = $stdin.read.split.map(&:to_i)
  points = numbers.each_slice(2).map { |x, y| Point.new(x, y) }
  polygon = points.first(n)
  points[n, q].each { |point| puts LABELS[locate_in_polygon(polygon, point)] }
end

main if __FILE__ == $PROGRAM_NAME
