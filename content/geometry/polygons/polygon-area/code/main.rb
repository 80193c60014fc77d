# Wzory Gaussa i Picka: pole wielokąta prostego i jego punkty kratowe.
# Wejście: n, a potem n kolejnych wierzchołków x y.
# Wyjście: pole, a pod nim liczby punktów kratowych brzegu i wnętrza.

Point = Struct.new(:x, :y)

# Zwraca podwojone pole, ujemne przy obiegu zgodnym z zegarem.
def compute_shoelace_sum(polygon)
  polygon.zip(polygon.rotate).sum { |a, b| a.x * b.y - b.x * a.y }
end

def count_boundary_points(polygon)
  # NWD liczy punkty boku bez końca, który należy do następnego boku.
  polygon.zip(polygon.rotate).sum { |a, b| (b.x - a.x).gcd(b.y - a.y) }
end

def count_interior_points(doubled_area, boundary_count)
  # Wzór Picka pomnożony przez 2 to 2S = 2W + B - 2.
  (doubled_area - boundary_count + 2) / 2
end

def main
  n, *numbers = $stdin.read.split.map(&:to_i)
  polygon = numbers.each_slice(2).first(n).map { |x, y| Point.new(x, y) }

  doubled_area = compute_shoelace_sum(polygon).abs
  boundary_count = count_boundary_points(polygon)
  interior_count = count_interior_points(doubled_area, boundary_count)

  puts format("%.1f", doubled_area / 2.0)
  puts "#{boundary_count} #{interior_count}"
end

main if __FILE__ == $PROGRAM_NAME
