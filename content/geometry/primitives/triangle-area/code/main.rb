# Pole trójkąta: z boków wzorem Herona, z wierzchołków wyznacznikiem.
# Wejście: n i m, potem n trójek boków oraz m trójek punktów (pary x y).
# Wyjście: dla każdej trójki pole albo BRAK, gdy nie tworzy ona trójkąta.

Point = Struct.new(:x, :y)

def triangle?(a, b, c)
  # Z tych trzech nierówności wynika też, że boki są dodatnie.
  a + b > c && a + c > b && b + c > a
end

# Wzór Herona. Boki muszą spełniać warunek trójkąta.
def compute_area_from_sides(a, b, c)
  p = (a + b + c) / 2.0
  Math.sqrt(p * (p - a) * (p - b) * (p - c))
end

# Dla punktów współliniowych zwraca dokładnie zero.
def compute_area_from_vertices(a, b, c)
  cross_product = (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x)
  cross_product.abs / 2.0
end

def print_area(area)
  puts area.positive? ? format('%.4f', area) : 'BRAK'
end

def main
  side_query_count, vertex_query_count, *numbers = $stdin.read.split.map(&:to_i)
  side_query_count.times do
    sides = numbers.shift(3)
    print_area(triangle?(*sides) ? compute_area_from_sides(*sides) : 0)
  end
  vertex_query_count.times do
    vertices = Array.new(3) { Point.new(*numbers.shift(2)) }
    print_area(compute_area_from_vertices(*vertices))
  end
end

main if __FILE__ == $PROGRAM_NAME
