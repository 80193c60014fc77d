# Kopiec dwumianowy: kolejka priorytetowa z drzew o różnych stopniach.
# Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
# Wyjście: klucz i numer elementu albo BRAK dla każdego pop i top.

# Na pustym kopcu top i pop zwracają nil.
class BinomialHeap
  # Element zmienia węzły, więc pamięta, w którym się teraz znajduje.
  Item = Struct.new(:key, :id, :node)
  Node = Struct.new(:item, :children, :parent)

  def initialize
    @trees_by_degree = {}
  end

  def empty?
    @trees_by_degree.empty?
  end

  def top
    @trees_by_degree.values.map(&:item).min_by(&:key)
  end

  def push(key, id)
    item = Item.new(key, id)
    item.node = Node.new(item, [])
    add_tree(item.node)
    item
  end

  def pop
    remove(top) unless empty?
  end

  # Przejmuje drzewa drugiego kopca i zostawia go pustym.
  def merge!(other)
    trees = other.trees_by_degree.values
    other.trees_by_degree.clear
    trees.each { |tree| add_tree(tree) }
    self
  end

  # Klucz większy od obecnego niczego nie zmienia.
  def decrease_key(item, key)
    item.key = [item.key, key].min
    while (parent = item.node.parent) && item.key < parent.item.key
      swap_items(item.node, parent)
    end
  end

  def remove(item)
    swap_items(item.node, item.node.parent) while item.node.parent
    @trees_by_degree.delete(item.node.children.size)
    item.node.children.each do |child|
      child.parent = nil
      add_tree(child)
    end
    item
  end

  protected

  attr_reader :trees_by_degree

  private

  def add_tree(tree)
    # Zajęte miejsce daje przeniesienie, jak w dodawaniu dwójkowym.
    while (other = @trees_by_degree.delete(tree.children.size))
      tree = link_trees(tree, other)
    end
    @trees_by_degree[tree.children.size] = tree
  end

  def link_trees(a, b)
    a, b = b, a if b.item.key < a.item.key
    b.parent = a
    a.children << b
    a
  end

  def swap_items(a, b)
    a.item, b.item = b.item, a.item
    a.item.node = a
    b.item.node = b
  end
end

def format_item(item)
  item ? "#{item.key} #{item.id}" : "BRAK"
end

def main
  k, q = $stdin.gets.split.map(&:to_i)
  heaps = Array.new(k) { BinomialHeap.new }
  items = []
  q.times do
    command, *tokens = $stdin.gets.split
    heap_index, argument, new_key = tokens.map(&:to_i)
    heap = heaps[heap_index]
    case command
    when "push" then items << heap.push(argument, items.size)
    when "merge" then heap.merge!(heaps[argument])
    when "decrease" then heap.decrease_key(items[argument], new_key)
    when "remove" then heap.remove(items[argument])
    when "pop" then puts format_item(heap.pop)
    when "top" then puts format_item(heap.top)
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
