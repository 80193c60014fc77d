# B+ drzewo: zbiór liczb całkowitych trzymanych w połączonych liściach.
# Wejście: q, a potem q poleceń + x, - x, ? x albo P a b.
# Wyjście: TAK lub NIE dla ?, klucze z [a, b] dla P, na końcu poziomy drzewa.

class BPlusTree
  class Node
    attr_reader :keys, :children
    attr_accessor :next_leaf

    def initialize(keys, children = [])
      @keys = keys
      @children = children
    end

    def leaf?
      children.empty?
    end

    def key?(key)
      keys[find_index(key)] == key
    end

    # Zwraca liczbę kluczy węzła mniejszych od key.
    def find_index(key)
      keys.bsearch_index { |other| other >= key } || keys.size
    end

    # Liczy klucze nie większe od key, więc równość prowadzi w prawo.
    def find_upper_bound(key)
      keys.bsearch_index { |other| other > key } || keys.size
    end

    def split_child(index)
      child = children[index]
      middle = child.keys.size / 2
      right = Node.new(child.keys.slice!(middle..))
      keys.insert(index, right.keys.first)
      children.insert(index + 1, right)
      if child.leaf?
        right.next_leaf = child.next_leaf
        child.next_leaf = right
      else
        # Tylko liść zachowuje klucz, który trafił do rodzica.
        right.keys.shift
        right.children.concat(child.children.slice!((middle + 1)..))
      end
    end

    # Scala dzieci index i index + 1.
    def merge_children(index)
      left = children[index]
      right = children.delete_at(index + 1)
      separator = keys.delete_at(index)
      left.keys << separator unless left.leaf?
      left.keys.concat(right.keys)
      left.children.concat(right.children)
      left.next_leaf = right.next_leaf
    end
  end

  # Węzeł inny niż korzeń ma od order do 2 * order kluczy.
  def initialize(order:)
    @order = order
    @root = Node.new([])
  end

  def contains?(key)
    find_leaf(key).key?(key)
  end

  # Zwraca rosnąco klucze od low do high włącznie.
  def find_range(low, high)
    keys = []
    leaf = find_leaf(low)
    while leaf
      end_index = leaf.find_upper_bound(high)
      keys.concat(leaf.keys[leaf.find_index(low)...end_index])
      break if end_index < leaf.keys.size

      leaf = leaf.next_leaf
    end
    keys
  end

  def insert(key)
    insert_into_subtree(@root, key)
    return unless overfull?(@root)

    @root = Node.new([], [@root])
    @root.split_child(0)
  end

  def remove(key)
    remove_from_subtree(@root, key)
    @root = @root.children.first if @root.children.size == 1
  end

  def list_levels
    levels = []
    nodes = [@root]
    until nodes.empty?
      levels << nodes.map { |node| node.keys.dup }
      nodes = nodes.flat_map(&:children)
    end
    levels
  end

  private

  def overfull?(node)
    node.keys.size > 2 * @order
  end

  def find_leaf(key)
    node = @root
    node = node.children[node.find_upper_bound(key)] until node.leaf?
    node
  end

  def insert_into_subtree(node, key)
    index = node.find_upper_bound(key)
    if node.leaf?
      node.keys.insert(index, key) unless node.key?(key)
    else
      insert_into_subtree(node.children[index], key)
      node.split_child(index) if overfull?(node.children[index])
    end
  end

  def remove_from_subtree(node, key)
    return node.keys.delete(key) if node.leaf?

    index = node.find_upper_bound(key)
    remove_from_subtree(node.children[index], key)
    return if node.children[index].keys.size >= @order

    # Scalenie i ponowny podział wyrównują węzeł z bratem.
    left_index = [index - 1, 0].max
    node.merge_children(left_index)
    node.split_child(left_index) if overfull?(node.children[left_index])
  end
end

def format_keys(keys)
  "[#{keys.join(' ')}]"
end

def main
  q, *tokens = $stdin.read.split
  tree = BPlusTree.new(order: 2)
  q.to_i.times do
    command = tokens.shift
    key = tokens.shift.to_i
    case command
    when "+" then tree.insert(key)
    when "-" then tree.remove(key)
    when "?" then puts tree.contains?(key) ? "TAK" : "NIE"
    when "P" then puts format_keys(tree.find_range(key, tokens.shift.to_i))
    end
  end
  tree.list_levels.each do |level|
    puts level.map { |keys| format_keys(keys) }.join(" ")
  end
end

main if __FILE__ == $PROGRAM_NAME
