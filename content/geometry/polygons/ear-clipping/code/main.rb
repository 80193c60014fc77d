# Obcinanie uszu: dzieli wielokąt prosty na trójkąty.
# Wejście: n, a potem n kolejnych wierzchołków x y.
# Wyjście: n - 2 trójek numerów wierzchołków albo BRAK, gdy zabraknie uszu.

Point = Struct.new(:x, :y)

# Zwraca pustą tablicę, gdy zabraknie uszu.
def clip_ears(polygon)
  remaining = polygon.each_index.to_a
  remaining.reverse! if clockwise?(polygon)
  # Flaga ears[i] dotyczy wierzchołka remaining[i].
  ears = remaining.each_index.map { |i| ear?(polygon, remaining, i) }
  triangles = []
  while remaining.size >= 3
    i = ears.index(true)
    return [] if i.nil?

    triangles << get_triangle(remaining, i)
    remaining.delete_at(i)
    ears.delete_at(i)
    # Wynik testu mógł się zmienić tylko u sąsiadów obciętego ucha.
    [(i - 1) % remaining.size, i % remaining.size].each do |neighbor|
      ears[neighbor] = ear?(polygon, remaining, neighbor)
    end
  end
  triangles
end

def ear?(polygon, remaining, i)
  triangle = get_triangle(remaining, i)
  a, b, c = polygon.values_at(*triangle)
  compute_cross(a, b, c).positive? &&
    (remaining - triangle).none? { |v| in_triangle?(a, b, c, polygon[v]) }
end

def get_triangle(remaining, i)
  remaining.values_at(i - 1, i, (i + 1) % remaining.size)
end

def in_triangle?(a, b, c, point)
  # Brzeg też się liczy: cięcie nie może przejść przez wierzchołek.
  compute_cross(a, b, point) >= 0 &&
    compute_cross(b, c, point) >= 0 &&
    compute_cross(c, a, point) >= 0
end

def clockwise?(polygon)
  polygon.each_cons(2).sum { |a, b| compute_cross(polygon[0], a, b) }.negative?
end

def compute_cross(a, b, point)
  (b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x)
end

def main
  n, *numbers = $stdin.read.split.map(&:to_i)
  polygon = numbers.each_slice(2).first(n).map { |x, y| Point.new(x, y) }
  lines = clip_ears(polygon).map { |triangle| triangle.join(" ") }
  puts lines.empty? ? "BRAK" : lines
end

main if __FILE__ == $PROGRAM_NAME
