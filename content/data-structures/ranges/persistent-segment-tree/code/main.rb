# Trwałe drzewo przedziałowe: sumy przedziałów w dowolnej wersji tablicy.
# Wejście: n, q, n liczb i q operacji: 0 t p x (nowa wersja) lub 1 t l r.
# Wyjście: dla każdego zapytania suma przedziału [l, r) w wersji t.

class PersistentSegmentTree
  Node = Struct.new(:total, :left, :right)
  private_constant :Node

  # Niepusta tablica values staje się wersją 0.
  def initialize(values)
    @size = values.size
    @roots = [build_tree(values, 0, @size)]
  end

  # Zwraca numer nowej wersji.
  def add_value(version, index, delta)
    @roots << copy_path(@roots[version], 0, @size, index, delta)
    @roots.size - 1
  end

  def get_sum(version, start, stop)
    sum_range(@roots[version], 0, @size, start, stop)
  end

  private

  def build_tree(values, node_begin, node_end)
    return Node.new(values[node_begin]) if node_end - node_begin == 1

    middle = (node_begin + node_end) / 2
    left = build_tree(values, node_begin, middle)
    right = build_tree(values, middle, node_end)
    Node.new(left.total + right.total, left, right)
  end

  def copy_path(node, node_begin, node_end, index, delta)
    # Dziecko spoza ścieżki pozostaje wspólne ze starą wersją.
    copy = Node.new(node.total + delta, node.left, node.right)
    return copy if node_end - node_begin == 1

    middle = (node_begin + node_end) / 2
    if index < middle
      copy.left = copy_path(node.left, node_begin, middle, index, delta)
    else
      copy.right = copy_path(node.right, middle, node_end, index, delta)
    end
    copy
  end

  # Sumuje część wspólną węzła [node_begin, node_end) i zapytania [start, stop).
  def sum_range(node, node_begin, node_end, start, stop)
    return 0 if stop <= node_begin || node_end <= start
    return node.total if start <= node_begin && node_end <= stop

    middle = (node_begin + node_end) / 2
    sum_range(node.left, node_begin, middle, start, stop) +
      sum_range(node.right, middle, node_end, start, stop)
  end
end

def main
  n, q, *numbers = $stdin.read.split.map(&:to_i)
  tree = PersistentSegmentTree.new(numbers.shift(n))
  numbers.each_slice(4).first(q).each do |operation, *arguments|
    if operation.zero?
      tree.add_value(*arguments)
    else
      puts tree.get_sum(*arguments)
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
