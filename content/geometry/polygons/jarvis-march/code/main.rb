# Algorytm Jarvisa: buduje otoczkę wypukłą bok po boku.
# Wejście: n (co najmniej 1), a potem n punktów x y.
# Wyjście: liczba wierzchołków, a pod nią wierzchołki w kolejności owijania.

Point = Struct.new(:x, :y)

def compute_squared_distance(p, q)
  (q.x - p.x)**2 + (q.y - p.y)**2
end

# Czy z punktu p widać r na prawo od q albo dokładnie za q?
def better_candidate?(p, q, r)
  turn = (q.x - p.x) * (r.y - p.y) - (q.y - p.y) * (r.x - p.x)
  return turn.negative? unless turn.zero?

  compute_squared_distance(p, r) > compute_squared_distance(p, q)
end

def find_next_vertex(points, current)
  # Początkowego kandydata pokona pierwszy punkt różny od current.
  points.reduce(current) do |candidate, point|
    better_candidate?(current, candidate, point) ? point : candidate
  end
end

def jarvis_march(points)
  # Remis rozstrzyga x, bo do punktu ze środka boku nigdy byśmy nie wrócili.
  start = points.min_by { |point| [point.y, point.x] }
  hull = [start]
  until (vertex = find_next_vertex(points, hull.last)) == start
    hull << vertex
  end
  hull
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  points = numbers.each_slice(2).first(count).map { |x, y| Point.new(x, y) }
  hull = jarvis_march(points)
  puts hull.size
  hull.each { |vertex| puts "#{vertex.x} #{vertex.y}" }
end

main if __FILE__ == $PROGRAM_NAME
