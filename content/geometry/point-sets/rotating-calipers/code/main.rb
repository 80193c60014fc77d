# Para najdalszych punktów: obraca suwmiarkę wokół otoczki wypukłej.
# Wejście: n (co najmniej 2), a potem n punktów x y.
# Wyjście: kwadrat największej odległości, a pod nim oba punkty.

Point = Struct.new(:x, :y)
Pair = Struct.new(:squared_distance, :ends)

# Podwojone pole trójkąta, dodatnie przy skręcie w lewo.
def compute_turn(a, b, c)
  (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x)
end

# Brzeg otoczki bez ostatniego punktu, który zaczyna drugi brzeg.
def build_chain(points)
  chain = []
  points.each do |point|
    while chain.size >= 2 && compute_turn(chain[-2], chain[-1], point) <= 0
      chain.pop
    end
    chain.push(point)
  end
  chain[...-1]
end

def build_hull(points)
  sorted_points = points.sort_by { |point| [point.x, point.y] }
  build_chain(sorted_points) + build_chain(sorted_points.reverse)
end

def find_farthest_pair(points)
  hull = build_hull(points)
  h = hull.size
  j = 1
  pairs = hull.zip(hull.rotate).map do |a, b|
    # Wierzchołek najdalszy od boku przesuwa się tylko do przodu.
    while compute_turn(a, b, hull[(j + 1) % h]) > compute_turn(a, b, hull[j])
      j = (j + 1) % h
    end
    c = hull[j]
    Pair.new((c.x - a.x)**2 + (c.y - a.y)**2, [a, c])
  end
  pairs.max_by(&:squared_distance)
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  points = numbers.each_slice(2).first(count).map { |x, y| Point.new(x, y) }
  pair = find_farthest_pair(points)
  puts pair.squared_distance
  pair.ends.each { |point| puts "#{point.x} #{point.y}" }
end

main if __FILE__ == $PROGRAM_NAME
