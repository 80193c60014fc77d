# Para najbliższych punktów metodą dziel i zwyciężaj.
# Wejście: n (co najmniej 2), a potem n punktów x y.
# Wyjście: kwadrat najmniejszej odległości, a pod nim oba punkty.

Point = Struct.new(:x, :y)
Pair = Struct.new(:squared_distance, :ends)

# Zdejmuje elementy z obu tablic.
def merge_by_y(left, right)
  merged = []
  until left.empty? || right.empty?
    merged << (left.first.y <= right.first.y ? left.shift : right.shift)
  end
  merged + left + right
end

def scan_strip(strip, best)
  strip.each_with_index do |a, i|
    # Ta pętla zmierzy najwyżej siedem odległości.
    (i + 1...strip.size).each do |j|
      b = strip[j]
      break if (b.y - a.y)**2 >= best.squared_distance

      pair = Pair.new((b.x - a.x)**2 + (b.y - a.y)**2, [a, b])
      best = pair if pair.squared_distance < best.squared_distance
    end
  end
  best
end

# Dostaje punkty ułożone według x, a zostawia ułożone według y.
def search_halves(points)
  return Pair.new(Float::INFINITY, []) if points.size == 1

  middle = points.size / 2
  middle_x = points[middle].x
  left = points.take(middle)
  right = points.drop(middle)
  best = [search_halves(left), search_halves(right)].min_by(&:squared_distance)

  points.replace(merge_by_y(left, right))
  strip = points.select { |p| (p.x - middle_x)**2 < best.squared_distance }
  scan_strip(strip, best)
end

def find_closest_pair(points)
  search_halves(points.sort_by(&:x))
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  points = numbers.each_slice(2).first(count).map { |x, y| Point.new(x, y) }
  pair = find_closest_pair(points)
  puts pair.squared_distance
  pair.ends.each { |point| puts "#{point.x} #{point.y}" }
end

main if __FILE__ == $PROGRAM_NAME
