# Drzewo czerwono-czarne: uporządkowany zbiór liczb całkowitych.
# Wejście: q, a potem q poleceń + x, - x albo ? x.
# Wyjście: TAK lub NIE dla pytań, potem klucze w preorder (czerwone z *).

class RedBlackTree
  class Node
    attr_accessor :key, :color, :parent, :left, :right

    def initialize(key, parent)
      @key = key
      @color = :red
      @parent = parent
    end

    def red?
      color == :red
    end

    def left_child?
      equal?(parent.left)
    end

    def sibling
      left_child? ? parent.right : parent.left
    end
  end

  def initialize
    @root = nil
  end

  def contains?(key)
    !find_node(key).nil?
  end

  def insert(key)
    parent = nil
    node = @root
    while node
      return if key == node.key

      parent = node
      node = key < node.key ? node.left : node.right
    end
    leaf = Node.new(key, parent)
    if parent.nil?
      @root = leaf
    elsif key < parent.key
      parent.left = leaf
    else
      parent.right = leaf
    end
    fix_insertion(leaf)
  end

  def remove(key)
    node = find_node(key)
    return unless node

    if node.left && node.right
      successor = node.right
      successor = successor.left while successor.left
      node.key = successor.key
      node = successor
    end
    child = node.left || node.right
    if child
      child.color = :black
    else
      # Liść odcinamy po naprawie, aby mogła znaleźć jego brata.
      fix_removal(node)
    end
    replace_node(node, child)
  end

  # Zwraca pary [klucz, czy czerwony].
  def list_preorder
    collect_entries(@root)
  end

  private

  def find_node(key)
    node = @root
    node = key < node.key ? node.left : node.right while node && node.key != key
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

  # Rotacja, po której węzeł zajmuje miejsce rodzica.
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

  def fix_insertion(node)
    while node.parent&.red?
      parent = node.parent
      grandparent = parent.parent
      uncle = parent.sibling
      if uncle&.red?
        # W1: konflikt może się powtórzyć dwa poziomy wyżej.
        parent.color = uncle.color = :black
        grandparent.color = :red
        node = grandparent
      elsif node.left_child? != parent.left_child?
        # W2: prostujemy zygzak.
        rotate_up(node)
        node = parent
      else
        # W3: czarny rodzic zajmuje miejsce dziadka.
        parent.color = :black
        grandparent.color = :red
        rotate_up(parent)
      end
    end
    @root.color = :black
  end

  # Uzupełnia niedobór czerni na ścieżkach przez node.
  def fix_removal(node)
    while node.parent && !node.red?
      parent = node.parent
      sibling = node.sibling
      near = node.left_child? ? sibling.left : sibling.right
      far = node.left_child? ? sibling.right : sibling.left
      if sibling.red?
        # U1: nowy brat będzie czarny.
        sibling.color = :black
        parent.color = :red
        rotate_up(sibling)
      elsif !near&.red? && !far&.red?
        # U2: niedobór przechodzi na rodzica.
        sibling.color = :red
        node = parent
      elsif !far&.red?
        # U3: sprowadzamy układ do U4.
        near.color = :black
        sibling.color = :red
        rotate_up(near)
      else
        # U4: nad node przybywa czarny węzeł.
        sibling.color = parent.color
        parent.color = far.color = :black
        rotate_up(sibling)
        return
      end
    end
    node.color = :black
  end

  def collect_entries(node)
    return [] unless node

    entry = [node.key, node.red?]
    [entry] + collect_entries(node.left) + collect_entries(node.right)
  end
end

def main
  q, *tokens = $stdin.read.split
  tree = RedBlackTree.new
  tokens.each_slice(2).first(q.to_i).each do |command, argument|
    key = argument.to_i
    case command
    when "+" then tree.insert(key)
    when "-" then tree.remove(key)
    when "?" then puts tree.contains?(key) ? "TAK" : "NIE"
    end
  end
  puts tree.list_preorder.map { |key, red| red ? "#{key}*" : key }.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
