# B-drzewo: zbiór liczb całkowitych z wieloma kluczami w węźle.
# Wejście: q, a potem q poleceń + x, - x albo ? x.
# Wyjście: TAK lub NIE dla każdego pytania, na końcu poziomy drzewa.

class BTree
  Node = Struct.new(:keys, :children) do
    def leaf?
      children.empty?
    end

    # Zwraca liczbę kluczy węzła mniejszych od key.
    def find_index(key)
      keys.bsearch_index { |other| other >= key } || keys.size
    end

    def find_minimum
      leaf? ? keys.first : children.first.find_minimum
    end

    def find_maximum
      leaf? ? keys.last : children.last.find_maximum
    end

    def split_child(index)
      child = children[index]
      half = child.keys.size / 2
      right = Node.new(child.keys.pop(half), child.children.pop(half + 1))
      keys.insert(index, child.keys.pop)
      children.insert(index + 1, right)
    end

    # Scala dzieci index i index + 1 z rozdzielającym je kluczem.
    def merge_children(index)
      left = children[index]
      right = children.delete_at(index + 1)
      left.keys.push(keys.delete_at(index), *right.keys)
      left.children.concat(right.children)
    end

    def borrow_from_left(index)
      sibling, child = children[index - 1, 2]
      child.keys.unshift(keys[index - 1])
      keys[index - 1] = sibling.keys.pop
      child.children.unshift(sibling.children.pop) unless sibling.leaf?
    end

    def borrow_from_right(index)
      child, sibling = children[index, 2]
      child.keys.push(keys[index])
      keys[index] = sibling.keys.shift
      child.children.push(sibling.children.shift) unless sibling.leaf?
    end
  end

  # Stopień minimalny musi wynosić co najmniej 2.
  def initialize(min_degree:)
    @min_degree = min_degree
    @root = Node.new([], [])
  end

  def contains?(key)
    node = @root
    while node
      index = node.find_index(key)
      return true if node.keys[index] == key

      node = node.children[index]
    end
    false
  end

  def insert(key)
    return if contains?(key)

    if full?(@root)
      @root = Node.new([], [@root])
      @root.split_child(0)
    end
    # Niezmiennik: node nie jest pełny.
    node = @root
    until node.leaf?
      index = node.find_index(key)
      if full?(node.children[index])
        node.split_child(index)
        index = node.find_index(key)
      end
      node = node.children[index]
    end
    node.keys.insert(node.find_index(key), key)
  end

  def remove(key)
    # Niezmiennik: node jest korzeniem albo może stracić klucz.
    node = @root
    until node.leaf?
      index = node.find_index(key)
      if node.keys[index] != key
        index = fill_child(node, index)
      elsif spare_key?(node.children[index])
        # Dalej usuwamy już klucz, który zajął miejsce szukanego.
        key = node.children[index].find_maximum
        node.keys[index] = key
      elsif spare_key?(node.children[index + 1])
        key = node.children[index + 1].find_minimum
        node.keys[index] = key
        index += 1
      else
        node.merge_children(index)
      end
      node = node.children[index]
    end
    node.keys.delete(key)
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

  def full?(node)
    node.keys.size == 2 * @min_degree - 1
  end

  def spare_key?(node)
    node.keys.size >= @min_degree
  end

  # Zapewnia dziecku zapasowy klucz i zwraca jego nowy indeks.
  def fill_child(parent, index)
    return index if spare_key?(parent.children[index])

    has_right = index < parent.keys.size
    if index.positive? && spare_key?(parent.children[index - 1])
      parent.borrow_from_left(index)
    elsif has_right && spare_key?(parent.children[index + 1])
      parent.borrow_from_right(index)
    else
      index -= 1 unless has_right
      parent.merge_children(index)
    end
    index
  end
end

def main
  q, *tokens = $stdin.read.split
  tree = BTree.new(min_degree: 2)
  tokens.each_slice(2).first(q.to_i).each do |command, argument|
    key = argument.to_i
    case command
    when "+" then tree.insert(key)
    when "-" then tree.remove(key)
    when "?" then puts tree.contains?(key) ? "TAK" : "NIE"
    end
  end
  tree.list_levels.each do |level|
    puts level.map { |keys| "[#{keys.join(' ')}]" }.join(" ")
  end
end

main if __FILE__ == $PROGRAM_NAME
