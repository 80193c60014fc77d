# Przynależność punktu do odcinka: dokładny test na liczbach całkowitych.
# Wejście: q, a potem q trójek punktów A, B, P (pary x y).
# Wyjście: dla każdej trójki TAK, jeśli P należy do odcinka AB, albo NIE.

Point = Struct.new(:x, :y)

def compute_cross_product(a, b, p)
  (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x)
end

def on_segment?(a, b, p)
  return false unless compute_cross_product(a, b, p).zero?

  # Badamy obie współrzędne, bo odcinek może być pionowy albo poziomy.
  p.x.between?(*[a.x, b.x].minmax) && p.y.between?(*[a.y, b.y].minmax)
end

def main
  query_count, *coordinates = $stdin.read.split.map(&:to_i)
  points = coordinates.each_slice(2).map { |x, y| Point.new(x, y) }
  points.each_slice(3).first(query_count).each do |a, b, p|
    puts on_segment?(a, b, p) ? 'TAK' : 'NIE'
  end
end

main if __FILE__ == $PROGRAM_NAME
