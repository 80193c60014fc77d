# Najmniejszy okrąg otaczający: dodaje punkty w losowej kolejności.
# Wejście: n (co najmniej 1), a potem n punktów x y od -10000 do 10000.
# Wyjście: środek okręgu, a pod nim promień.

MULTIPLIER = 48_271
MODULUS = 2**31 - 1

Point = Struct.new(:x, :y)

# Koło w(x^2 + y^2) <= ux + vy, gdzie x i y liczymy od punktu origin.
Circle = Struct.new(:origin, :u, :v, :w) do
  def contains_point?(point)
    x = point.x - origin.x
    y = point.y - origin.y
    w * (x * x + y * y) <= u * x + v * y
  end
end

def create_diameter_circle(a, b)
  Circle.new(a, b.x - a.x, b.y - a.y, 1)
end

def create_circumcircle(a, b, c)
  bx = b.x - a.x
  by = b.y - a.y
  cx = c.x - a.x
  cy = c.y - a.y
  u = (bx**2 + by**2) * cy - (cx**2 + cy**2) * by
  v = (cx**2 + cy**2) * bx - (bx**2 + by**2) * cx
  w = bx * cy - by * cx
  # Ujemne w odwróciłoby nierówność opisującą koło.
  w.positive? ? Circle.new(a, u, v, w) : Circle.new(a, -u, -v, -w)
end

# Tasuje za pomocą generatora Lehmera; 0 < seed < MODULUS.
def shuffle_points(points, seed)
  state = seed
  (points.size - 1).downto(1) do |i|
    state = state * MULTIPLIER % MODULUS
    j = state % (i + 1)
    points[i], points[j] = points[j], points[i]
  end
end

# Okrąg przez points[i] oraz points[j], który otacza punkty sprzed j.
def enclose_with_two_points(points, i, j)
  circle = create_diameter_circle(points[i], points[j])
  j.times do |k|
    next if circle.contains_point?(points[k])

    circle = create_circumcircle(points[i], points[j], points[k])
  end
  circle
end

# Okrąg przez points[i], który otacza wszystkie wcześniejsze punkty.
def enclose_with_one_point(points, i)
  circle = create_diameter_circle(points[i], points[i])
  i.times do |j|
    next if circle.contains_point?(points[j])

    circle = enclose_with_two_points(points, i, j)
  end
  circle
end

# Zmienia kolejność punktów.
def find_enclosing_circle(points, seed:)
  shuffle_points(points, seed)
  circle = create_diameter_circle(points.first, points.first)
  (1...points.size).each do |i|
    next if circle.contains_point?(points[i])

    circle = enclose_with_one_point(points, i)
  end
  circle
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  points = numbers.each_slice(2).first(count).map { |x, y| Point.new(x, y) }
  circle = find_enclosing_circle(points, seed: 1)
  dx = circle.u.fdiv(2 * circle.w)
  dy = circle.v.fdiv(2 * circle.w)
  puts format('%.4f %.4f', circle.origin.x + dx, circle.origin.y + dy)
  puts format('%.4f', Math.hypot(dx, dy))
end

main if __FILE__ == $PROGRAM_NAME
