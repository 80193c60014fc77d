# Kopiec lewicowy: kolejka priorytetowa ze scalaniem w czasie O(log n).
# Wejście: k, q, a potem q poleceń: push, push_all, pop, top, merge.
# Wyjście: minimum kopca albo BRAK dla każdego pop i top.

# Na pustym kopcu top i pop zwracają nil.
class LeftistHeap
  # Ranga to liczba węzłów na prawej ścieżce.
  Node = Struct.new(:key, :rank, :left, :right)

  def initialize
    @root = nil
  end

  def empty?
    @root.nil?
  end

  def top
    @root&.key
  end

  def push(key)
    @root = merge_trees(@root, Node.new(key, 1))
    self
  end

  def push_all(keys)
    @root = merge_trees(@root, build_tree(keys, 0, keys.size))
    self
  end

  def pop
    return if empty?

    minimum = top
    @root = merge_trees(@root.left, @root.right)
    minimum
  end

  # Przejmuje węzły drugiego kopca i zostawia go pustym.
  def merge!(other)
    return self if equal?(other)

    @root = merge_trees(@root, other.root)
    other.root = nil
    self
  end

  protected

  attr_accessor :root

  private

  # Buduje kopiec z kluczy o indeksach start...finish w czasie liniowym.
  def build_tree(keys, start, finish)
    return if start == finish
    return Node.new(keys[start], 1) if finish - start == 1

    middle = (start + finish) / 2
    a = build_tree(keys, start, middle)
    b = build_tree(keys, middle, finish)
    merge_trees(a, b)
  end

  def get_rank(node)
    node ? node.rank : 0
  end

  def merge_trees(a, b)
    return a || b unless a && b

    a, b = b, a if b.key < a.key
    a.right = merge_trees(a.right, b)
    # Krótsza droga do wolnego miejsca musi prowadzić w prawo.
    a.left, a.right = a.right, a.left if get_rank(a.left) < get_rank(a.right)
    a.rank = get_rank(a.right) + 1
    a
  end
end

def main
  k, q = $stdin.gets.split.map(&:to_i)
  heaps = Array.new(k) { LeftistHeap.new }
  q.times do
    command, heap_index, argument, *keys = $stdin.gets.split
    heap = heaps[heap_index.to_i]
    case command
    when "push" then heap.push(argument.to_i)
    when "push_all" then heap.push_all(keys.map(&:to_i))
    when "merge" then heap.merge!(heaps[argument.to_i])
    when "pop" then puts heap.pop || "BRAK"
    when "top" then puts heap.top || "BRAK"
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
