# Triangulacja Delaunaya: algorytm Bowyera-Watsona na liczbach całkowitych.
# Wejście: n, a potem n punktów x y o współrzędnych od -10000 do 10000.
# Wyjście: liczba trójkątów, a potem numery wierzchołków każdego z nich.

# Trójkąt to trzy numery punktów, przeciwnie do ruchu wskazówek zegara.
# Wierzchołek w nieskończoności stoi zawsze na końcu.
INFINITE_VERTEX = -1

Point = Struct.new(:x, :y)

def compute_cross(a, b, c)
  ((b.x - a.x) * (c.y - a.y)) - ((b.y - a.y) * (c.x - a.x))
end

def get_squared_distance(a, b)
  ((a.x - b.x)**2) + ((a.y - b.y)**2)
end

def conflict?(points, triangle, point)
  a, b, c = points.values_at(*triangle)
  pa = get_squared_distance(point, a)
  pb = get_squared_distance(point, b)
  side = compute_cross(point, a, b)
  if triangle.last == INFINITE_VERTEX
    # Punkt leży za krawędzią otoczki albo na niej, między końcami.
    return side.zero? ? pa + pb < get_squared_distance(a, b) : side.positive?
  end

  determinant = (pa * compute_cross(point, b, c)) +
                (pb * compute_cross(point, c, a)) +
                (get_squared_distance(point, c) * side)
  determinant.positive?
end

def insert_point(points, triangles, index)
  removed, kept = triangles.partition do |triangle|
    conflict?(points, triangle, points[index])
  end
  edges = removed.flat_map { |a, b, c| [[a, b], [b, c], [c, a]] }
  # Krawędź brzegu wnęki występuje tylko w jednym kierunku.
  boundary = edges - edges.map(&:reverse)
  added = boundary.map do |u, v|
    u == INFINITE_VERTEX ? [v, index, u] : [index, u, v]
  end
  kept + added
end

def triangulate_delaunay(points)
  # Na start potrzeba trzech punktów, które nie leżą na jednej prostej.
  second = points.index { |point| point != points[0] }
  return [] unless second

  third = points.index do |point|
    compute_cross(points[0], points[second], point) != 0
  end
  return [] unless third

  triangles = [[0, second, INFINITE_VERTEX], [second, 0, INFINITE_VERTEX]]
  # Ponowne wstawienie punktu niczego nie zmienia.
  [third, *points.each_index].each do |index|
    triangles = insert_point(points, triangles, index)
  end
  triangles.reject { |triangle| triangle.last == INFINITE_VERTEX }
end

def main
  n, *numbers = $stdin.read.split.map(&:to_i)
  points = Array.new(n) { Point.new(*numbers.shift(2)) }
  rows = triangulate_delaunay(points).map(&:sort).sort
  puts rows.size
  rows.each { |row| puts row.join(" ") }
end

main if __FILE__ == $PROGRAM_NAME
