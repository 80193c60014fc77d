# Algorytm Grahama: otoczka wypukła z punktów posortowanych według kąta.
# Wejście: n (co najmniej 1), a potem n punktów x y.
# Wyjście: liczba wierzchołków i one same, przeciwnie do wskazówek zegara.

Point = Struct.new(:x, :y)

# Wynik dodatni oznacza skręt w lewo, a zero punkty współliniowe.
def compute_turn(a, b, c)
  (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x)
end

def compute_squared_distance(a, b)
  (b.x - a.x)**2 + (b.y - a.y)**2
end

def compare_angles(pivot, a, b)
  turn = compute_turn(pivot, a, b)
  return -turn unless turn.zero?

  # Bliższy punkt musi być pierwszy, żeby dalszy zdjął go ze stosu.
  compute_squared_distance(pivot, a) <=> compute_squared_distance(pivot, b)
end

def graham_scan(points)
  pivot = points.min_by { |point| [point.y, point.x] }
  others = (points - [pivot]).sort { |a, b| compare_angles(pivot, a, b) }

  # Stos zawiera otoczkę punktów rozpatrzonych do tej pory.
  others.each_with_object([pivot]) do |point, hull|
    while hull.size >= 2 && compute_turn(hull[-2], hull[-1], point) <= 0
      hull.pop
    end
    hull.push(point)
  end
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  points = numbers.each_slice(2).first(count).map { |x, y| Point.new(x, y) }
  hull = graham_scan(points)
  puts hull.size
  hull.each { |vertex| puts "#{vertex.x} #{vertex.y}" }
end

main if __FILE__ == $PROGRAM_NAME
