# Algorytm Bresenhama: wyznacza piksele leżące najbliżej odcinka AB.
# Wejście: q, a potem q odcinków (całkowite współrzędne końców A i B).
# Wyjście: dla każdego odcinka liczba pikseli i ich pary x y od A do B.

Point = Struct.new(:x, :y) do
  def +(other)
    Point.new(x + other.x, y + other.y)
  end
end

def compute_bresenham_line(a, b)
  width = (b.x - a.x).abs
  height = (b.y - a.y).abs
  m, n = [width, height].minmax
  sign_x = b.x <=> a.x
  sign_y = b.y <=> a.y
  diagonal = Point.new(sign_x, sign_y)
  straight = width >= height ? Point.new(sign_x, 0) : Point.new(0, sign_y)

  pixels = [a]
  # Dodatnia wartość oznacza, że bliżej odcinka leży piksel na ukos.
  decision = 2 * m - n
  n.times do
    if decision.positive?
      pixels << (pixels.last + diagonal)
      decision += 2 * (m - n)
    else
      pixels << (pixels.last + straight)
      decision += 2 * m
    end
  end
  pixels
end

def main
  segment_count, *coordinates = $stdin.read.split.map(&:to_i)
  coordinates.each_slice(4).first(segment_count).each do |ax, ay, bx, by|
    pixels = compute_bresenham_line(Point.new(ax, ay), Point.new(bx, by))
    puts pixels.size
    pixels.each { |pixel| puts "#{pixel.x} #{pixel.y}" }
  end
end

main if __FILE__ == $PROGRAM_NAME
