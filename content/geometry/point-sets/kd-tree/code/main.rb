# Drzewo k-d: znajduje najbliższy punkt zbioru na płaszczyźnie.
# Wejście: n i q, potem n punktów zbioru i q zapytań, każde jako x y.
# Wyjście: dla każdego zapytania najbliższy punkt albo BRAK.

class KdTree
  # Punkt to tablica [x, y], więc oś jest po prostu indeksem.
  Node = Struct.new(:point, :axis, :left, :right)

  def initialize(points)
    @root = build_kd_tree(points, 0)
  end

  def find_nearest(query)
    search_subtree(@root, query, @root.point) if @root
  end

  private

  def build_kd_tree(points, axis)
    return if points.empty?

    # Podział według indeksu daje równe połowy także przy powtórzeniach.
    sorted = points.sort_by { |point| point[axis] }
    middle = sorted.size / 2
    left = build_kd_tree(sorted.take(middle), 1 - axis)
    right = build_kd_tree(sorted.drop(middle + 1), 1 - axis)
    Node.new(sorted[middle], axis, left, right)
  end

  def search_subtree(node, query, best)
    return best unless node

    point, axis, left, right = *node
    if get_squared_distance(point, query) < get_squared_distance(best, query)
      best = point
    end
    offset = query[axis] - point[axis]
    near, far = offset.negative? ? [left, right] : [right, left]
    best = search_subtree(near, query, best)
    # Żaden punkt za prostą podziału nie leży bliżej niż ona sama.
    return best if offset**2 >= get_squared_distance(best, query)

    search_subtree(far, query, best)
  end

  def get_squared_distance(a, b)
    ((a[0] - b[0])**2) + ((a[1] - b[1])**2)
  end
end

def main
  n, q, *numbers = $stdin.read.split.map(&:to_i)
  tree = KdTree.new(Array.new(n) { numbers.shift(2) })
  q.times do
    nearest = tree.find_nearest(numbers.shift(2))
    puts nearest ? nearest.join(" ") : "BRAK"
  end
end

main if __FILE__ == $PROGRAM_NAME
