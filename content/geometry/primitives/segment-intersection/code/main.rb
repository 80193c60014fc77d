# Przecinanie się odcinków: znajduje punkt wspólny odcinków AB i CD.
# Wejście: q, a potem q czwórek punktów A, B, C, D (całkowite pary x y).
# Wyjście: dla każdej czwórki TAK i punkt wspólny albo NIE.

Point = Struct.new(:x, :y)

def compute_cross_product(a, b, p)
  (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x)
end

# Mnożenie jest tu bezpieczne, bo typ `Integer` się nie przepełnia.
def opposite_signs?(first, second)
  (first * second).negative?
end

def on_segment?(a, b, p)
  compute_cross_product(a, b, p).zero? &&
    p.x.between?(*[a.x, b.x].minmax) &&
    p.y.between?(*[a.y, b.y].minmax)
end

# Zwraca punkt wspólny albo `nil`.
def intersect_segments(a, b, c, d)
  det_a = compute_cross_product(c, d, a)
  det_b = compute_cross_product(c, d, b)
  det_c = compute_cross_product(a, b, c)
  det_d = compute_cross_product(a, b, d)
  if opposite_signs?(det_a, det_b) && opposite_signs?(det_c, det_d)
    # Wzdłuż AB wyznacznik zmienia się liniowo, a t to jego miejsce zerowe.
    t = det_a.fdiv(det_a - det_b)
    return Point.new(a.x + t * (b.x - a.x), a.y + t * (b.y - a.y))
  end
  # Odcinki, które się nie krzyżują, mogą się jeszcze stykać lub nakładać.
  [a, b, c, d].find { |p| on_segment?(a, b, p) && on_segment?(c, d, p) }
end

def main
  query_count, *coordinates = $stdin.read.split.map(&:to_i)
  endpoints = coordinates.each_slice(2).map { |x, y| Point.new(x, y) }
  endpoints.each_slice(4).first(query_count).each do |a, b, c, d|
    point = intersect_segments(a, b, c, d)
    puts point ? format('TAK %.4f %.4f', point.x, point.y) : 'NIE'
  end
end

main if __FILE__ == $PROGRAM_NAME
