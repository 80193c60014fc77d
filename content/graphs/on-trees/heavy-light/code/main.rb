# Dekompozycja heavy-light: maksimum na ścieżce w drzewie ze zmianami wartości.
# Wejście: n, q, n wartości, n - 1 krawędzi i q operacji: 0 v x lub 1 u v.
# Wyjście: dla każdego zapytania największa wartość na ścieżce z u do v.

class HeavyLightDecomposition
  # Drzewo to listy sąsiedztwa. Korzeniem zostaje wierzchołek 0.
  def initialize(graph, values)
    @parents = Array.new(graph.size)
    @depths = Array.new(graph.size, 0)
    @heads = Array.new(graph.size)
    @positions = Array.new(graph.size)
    order = traverse_tree(graph)
    heavy_children = find_heavy_children(order)
    leaves = []
    order.each do |head|
      next if @heads[head]

      # Wierzchołek spoza dotychczasowych łańcuchów zaczyna nowy.
      v = head
      while v
        @heads[v] = head
        @positions[v] = leaves.size
        leaves << values[v]
        v = heavy_children[v]
      end
    end
    @segment_tree = SegmentTree.new(leaves)
  end

  def set_value(v, value)
    @segment_tree.set_leaf(@positions[v], value)
  end

  def get_path_maximum(u, v)
    maxima = []
    until @heads[u] == @heads[v]
      # Głębsza z dwóch głów na pewno leży na ścieżce.
      u, v = v, u if @depths[@heads[u]] < @depths[@heads[v]]
      maxima << get_chain_maximum(@heads[u], u)
      u = @parents[@heads[u]]
    end
    maxima << get_chain_maximum(u, v)
    maxima.max
  end

  private

  # Wierzchołki u i v muszą należeć do jednego łańcucha.
  def get_chain_maximum(u, v)
    first, last = [@positions[u], @positions[v]].minmax
    @segment_tree.get_maximum(first, last)
  end

  # Wyznacza rodziców i głębokości. Zwraca kolejność odwiedzin wszerz.
  def traverse_tree(graph)
    order = [0]
    graph.size.times do |i|
      u = order[i]
      graph[u].each do |v|
        next if v == @parents[u]

        @parents[v] = u
        @depths[v] = @depths[u] + 1
        order << v
      end
    end
    order
  end

  def find_heavy_children(order)
    sizes = Array.new(order.size, 1)
    heavy_children = Array.new(order.size)
    # Idziemy od końca, więc rozmiar poddrzewa v jest już ostateczny.
    order.drop(1).reverse_each do |v|
      parent = @parents[v]
      sizes[parent] += sizes[v]
      heavy_child = heavy_children[parent]
      if heavy_child.nil? || sizes[v] > sizes[heavy_child]
        heavy_children[parent] = v
      end
    end
    heavy_children
  end
end

# Liście zajmują drugą połowę tablicy. Dzieci węzła i to 2i oraz 2i + 1.
class SegmentTree
  def initialize(leaves)
    @size = leaves.size
    @nodes = Array.new(@size) + leaves
    (@size - 1).downto(1) { |i| update_node(i) }
  end

  def set_leaf(position, value)
    i = @size + position
    @nodes[i] = value
    while i > 1
      i /= 2
      update_node(i)
    end
  end

  # Oba końce należą do przedziału.
  def get_maximum(first, last)
    left = @size + first
    right = @size + last
    maximum = @nodes[left]
    while left <= right
      maximum = [maximum, @nodes[left], @nodes[right]].max
      # Skrajne węzły są policzone, pozostałe zastępujemy rodzicami.
      left = (left + 1) / 2
      right = (right - 1) / 2
    end
    maximum
  end

  private

  def update_node(i)
    @nodes[i] = [@nodes[2 * i], @nodes[2 * i + 1]].max
  end
end

def main
  n, q, *numbers = $stdin.read.split.map(&:to_i)
  values = numbers.shift(n)
  graph = Array.new(n) { [] }
  numbers.shift(2 * (n - 1)).each_slice(2) do |u, v|
    graph[u] << v
    graph[v] << u
  end

  tree = HeavyLightDecomposition.new(graph, values)
  numbers.each_slice(3).first(q).each do |operation, *arguments|
    if operation.zero?
      tree.set_value(*arguments)
    else
      puts tree.get_path_maximum(*arguments)
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
