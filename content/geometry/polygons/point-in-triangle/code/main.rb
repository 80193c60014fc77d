# Punkt w trójkącie: porównuje znaki trzech iloczynów wektorowych.
# Wejście: q, trzy wierzchołki x y, a potem q badanych punktów x y.
# Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.

Point = Struct.new(:x, :y)

LABELS = { inside: "TAK", boundary: "BRZEG", outside: "NIE" }.freeze

def locate_in_triangle(triangle, point)
  # Bez tego testu współliniowe wierzchołki miałyby za brzeg całą prostą.
  return :outside unless in_bounding_box?(triangle, point)

  edges = triangle.zip(triangle.rotate)
  products = edges.map { |a, b| compute_cross(a, b, point) }
  # Przeciwne znaki wykluczają punkt przy obu kierunkach obiegu.
  return :outside if products.any?(&:positive?) && products.any?(&:negative?)

  products.include?(0) ? :boundary : :inside
end

# Wynik jest dodatni, gdy punkt leży na lewo od wektora z a do b.
def compute_cross(a, b, point)
  (b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x)
end

def in_bounding_box?(vertices, point)
  point.x.between?(*vertices.map(&:x).minmax) &&
    point.y.between?(*vertices.map(&:y).minmax)
end

def main
  q, *numbers = $stdin.read.split.map(&:to_i)
  points = numbers.each_slice(2).map { |x, y| Point.new(x, y) }
  triangle = points.shift(3)
  points.first(q).each do |point|
    puts LABELS[locate_in_triangle(triangle, point)]
  end
end

main if __FILE__ == $PROGRAM_NAME
