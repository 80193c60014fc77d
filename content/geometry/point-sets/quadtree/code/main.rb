# Drzewo czwórkowe: wyszukuje punkty leżące w prostokątnym oknie.
# Wejście: bok (potęga dwójki), pojemność, n, q, n punktów i q okien.
# Wyjście: dla każdego okna liczba punktów i ich numery.

Point = Struct.new(:x, :y, :id)

# Brzeg należy do okna.
Window = Struct.new(:x1, :y1, :x2, :y2) do
  def contains_point?(point)
    point.x.between?(x1, x2) && point.y.between?(y1, y2)
  end
end

# Węzeł obejmuje kwadrat [x, x + size) na [y, y + size).
class Quadtree
  def initialize(x, y, size, capacity)
    @x = x
    @y = y
    @size = size
    @capacity = capacity
    @points = []
    @children = []
  end

  def insert_point(point)
    if @children.empty?
      @points << point
      # W kwadracie o boku 1 punkty są równe, więc podział nic nie da.
      split_leaf if @points.size > @capacity && @size > 1
    else
      column = point.x < @x + (@size / 2) ? 0 : 1
      row = point.y < @y + (@size / 2) ? 0 : 1
      @children[(2 * row) + column].insert_point(point)
    end
  end

  # Dopisuje do ids numery punktów leżących w oknie.
  def collect_ids(window, ids)
    return unless overlaps_window?(window)

    @points.each { |point| ids << point.id if window.contains_point?(point) }
    @children.each { |child| child.collect_ids(window, ids) }
  end

  private

  def overlaps_window?(window)
    window.x1 < @x + @size && window.x2 >= @x &&
      window.y1 < @y + @size && window.y2 >= @y
  end

  def split_leaf
    half = @size / 2
    @children = [@y, @y + half].product([@x, @x + half]).map do |y, x|
      Quadtree.new(x, y, half, @capacity)
    end
    @points.each { |point| insert_point(point) }
    @points.clear
  end
end

def main
  size, capacity, n, q, *numbers = $stdin.read.split.map(&:to_i)
  tree = Quadtree.new(0, 0, size, capacity)
  n.times { |id| tree.insert_point(Point.new(*numbers.shift(2), id)) }
  q.times do
    ids = []
    tree.collect_ids(Window.new(*numbers.shift(4)), ids)
    puts [ids.size, *ids.sort].join(" ")
  end
end

main if __FILE__ == $PROGRAM_NAME
