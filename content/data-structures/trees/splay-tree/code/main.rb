# Drzewo splay: zbiór, który każdy użyty klucz wynosi do korzenia.
# Wejście: q, a potem q poleceń + x, - x albo ? x.
# Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.

class SplayTree
  class Node
    attr_reader :key
    attr_accessor :parent, :left, :right

    def initialize(key, parent = nil)
      @key = key
      @parent = parent
    end

    def left_child?
      equal?(parent.left)
    end
  end

  def initialize
    @root = nil
  end

  # Przebudowuje drzewo także wtedy, gdy klucza nie ma.
  def contains?(key)
    return false unless @root

    splay_node(find_last_visited(key))
    @root.key == key
  end

  def insert(key)
    @root ||= Node.new(key)
    node = find_last_visited(key)
    if key < node.key
      node.left = Node.new(key, node)
      node = node.left
    elsif key > node.key
      node.right = Node.new(key, node)
      node = node.right
    end
    splay_node(node)
  end

  def remove(key)
    return unless contains?(key)

    # Wyszukiwanie wyniosło usuwany klucz do korzenia.
    node = @root
    replace_node(node, node.left || node.right)
    return unless node.left

    # Szukanie usuniętego klucza kończy się w maksimum lewego drzewa.
    splay_node(find_last_visited(key))
    @root.right = node.right
    node.right&.parent = @root
  end

  # Używa stosu, bo drzewo może być za wysokie na rekurencję.
  def list_preorder
    keys = []
    stack = [@root]
    until stack.empty?
      node = stack.pop
      next unless node

      keys << node.key
      stack.push(node.right, node.left)
    end
    keys
  end

  private

  # Drzewo nie może być puste.
  def find_last_visited(key)
    node = @root
    until key == node.key
      child = key < node.key ? node.left : node.right
      break unless child

      node = child
    end
    node
  end

  def replace_node(node, replacement)
    if node.parent.nil?
      @root = replacement
    elsif node.left_child?
      node.parent.left = replacement
    else
      node.parent.right = replacement
    end
    replacement&.parent = node.parent
  end

  def rotate_up(node)
    parent = node.parent
    if node.left_child?
      replace_node(node, node.right)
      node.right = parent
    else
      replace_node(node, node.left)
      node.left = parent
    end
    replace_node(parent, node)
    parent.parent = node
  end

  def splay_node(node)
    while (parent = node.parent)
      if parent.parent
        # Zig-zig zaczyna od rodzica: to skraca ścieżkę o połowę.
        is_zig_zig = node.left_child? == parent.left_child?
        rotate_up(is_zig_zig ? parent : node)
      end
      rotate_up(node)
    end
  end
end

def main
  q, *tokens = $stdin.read.split
  tree = SplayTree.new
  tokens.each_slice(2).first(q.to_i).each do |command, argument|
    key = argument.to_i
    case command
    when "+" then tree.insert(key)
    when "-" then tree.remove(key)
    when "?" then puts tree.contains?(key) ? "TAK" : "NIE"
    end
  end
  puts tree.list_preorder.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
