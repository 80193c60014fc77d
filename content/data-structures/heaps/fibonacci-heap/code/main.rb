# Kopiec Fibonacciego: kolejka priorytetowa z tanim zmniejszaniem klucza.
# Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
# Wyjście: klucz i numer węzła albo BRAK dla każdego pop i top.

class Node
  attr_reader :id
  attr_accessor :key, :degree, :marked, :parent, :child
  # Sąsiedzi na cyklicznej liście korzeni albo rodzeństwa.
  attr_accessor :previous, :next

  def initialize(key, id)
    @key = key
    @id = id
    @degree = 0
    @marked = false
    @previous = @next = self
  end

  # Wyjmuje węzeł z listy i zwraca jej resztę.
  def unlink
    return if @next.equal?(self)

    rest = @next
    @previous.next = @next
    @next.previous = @previous
    @previous = @next = self
    rest
  end
end

# Na pustym kopcu top i pop zwracają nil.
class FibonacciHeap
  def initialize
    @minimum = nil
  end

  def empty?
    @minimum.nil?
  end

  def top
    @minimum
  end

  def push(key, id)
    node = Node.new(key, id)
    add_roots(node)
    node
  end

  def pop
    remove(@minimum) unless empty?
  end

  # Przejmuje korzenie drugiego kopca i zostawia go pustym.
  def merge!(other)
    return self if equal?(other) || other.empty?

    add_roots(other.top)
    other.minimum = nil
    self
  end

  # Klucz większy od obecnego niczego nie zmienia.
  def decrease_key(node, key)
    return if key >= node.key

    node.key = key
    cut_node(node) if node.parent && key < node.parent.key
    @minimum = node if key < @minimum.key
  end

  def remove(node)
    cut_node(node)
    consolidate_roots(join_lists(node.unlink, node.child))
    node
  end

  protected

  attr_writer :minimum

  private

  def join_lists(a, b)
    return a || b unless a && b

    a.previous, b.previous = b.previous, a.previous
    a.previous.next = a
    b.previous.next = b
    a
  end

  def link_trees(a, b)
    a, b = b, a if b.key < a.key
    b.parent = a
    a.child = join_lists(a.child, b)
    a.degree += 1
    a
  end

  # Dołącza listę korzeni, wskazaną przez najmniejszy z nich.
  def add_roots(root)
    @minimum = join_lists(@minimum, root)
    @minimum = root if root.key < @minimum.key
  end

  def consolidate_roots(roots)
    trees_by_degree = {}
    while (tree = roots)
      roots = tree.unlink
      tree.parent = nil
      tree.marked = false
      while (other = trees_by_degree.delete(tree.degree))
        tree = link_trees(tree, other)
      end
      trees_by_degree[tree.degree] = tree
    end
    @minimum = nil
    trees_by_degree.each_value { |root| add_roots(root) }
  end

  # Odcina węzeł oraz kolejnych zaznaczonych przodków.
  def cut_node(node)
    while (parent = node.parent)
      parent.child = node.unlink
      parent.degree -= 1
      node.parent = nil
      node.marked = false
      add_roots(node)
      unless parent.marked
        # Korzeni nie zaznaczamy.
        parent.marked = !parent.parent.nil?
        break
      end
      node = parent
    end
  end
end

def format_node(node)
  node ? "#{node.key} #{node.id}" : "BRAK"
end

def main
  k, q = $stdin.gets.split.map(&:to_i)
  heaps = Array.new(k) { FibonacciHeap.new }
  nodes = []
  q.times do
    command, *tokens = $stdin.gets.split
    heap_index, argument, new_key = tokens.map(&:to_i)
    heap = heaps[heap_index]
    case command
    when "push" then nodes << heap.push(argument, nodes.size)
    when "merge" then heap.merge!(heaps[argument])
    when "decrease" then heap.decrease_key(nodes[argument], new_key)
    when "remove" then heap.remove(nodes[argument])
    when "pop" then puts format_node(heap.pop)
    when "top" then puts format_node(heap.top)
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
