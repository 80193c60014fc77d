# Położenie punktu względem prostej: bada znak iloczynu wektorowego.
# Wejście: różne punkty A i B, liczba n, a potem n punktów (pary x y).
# Wyjście: dla każdego punktu LEWO, PRAWO albo NA PROSTEJ.

Point = Struct.new(:x, :y)

def compute_cross_product(a, b, p)
  (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x)
end

# Podaje stronę, po której leży p, gdy patrzymy z a na b.
def get_orientation(a, b, p)
  cross_product = compute_cross_product(a, b, p)
  return :left if cross_product.positive?
  return :right if cross_product.negative?

  :collinear
end

LABELS = { left: 'LEWO', right: 'PRAWO', collinear: 'NA PROSTEJ' }.freeze

def main
  numbers = $stdin.read.split.map(&:to_i)
  a = Point.new(*numbers.shift(2))
  b = Point.new(*numbers.shift(2))
  point_count = numbers.shift
  point_count.times do
    point = Point.new(*numbers.shift(2))
    puts LABELS[get_orientation(a, b, point)]
  end
end

main if __FILE__ == $PROGRAM_NAME
