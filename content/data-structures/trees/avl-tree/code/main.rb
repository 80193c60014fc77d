# Drzewo AVL: zbiór liczb całkowitych równoważony rotacjami.
# Wejście: q, a potem q poleceń + x, - x albo ? x.
# Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.

class AvlTree
  Node = Struct.new(:key, :height, :left, :right)

  def initialize
    @root = nil
  end

  def contains?(key)
    node = @root
    node = key < node.key ? node.left : node.right while node && node.key != key
    !node.nil?
  end

  def insert(key)
    @root = insert_key(@root, key)
  end

  def remove(key)
    @root = remove_key(@root, key)
  end

  def list_preorder
    collect_keys(@root)
  end

  private

  def get_height(node)
    node ? node.height : -1
  end

  def get_balance(node)
    get_height(node.left) - get_height(node.right)
  end

  def update_height(node)
    node.height = 1 + [get_height(node.left), get_height(node.right)].max
  end

  def rotate_left(node)
    child = node.right
    node.right = child.left
    child.left = node
    update_height(node)
    update_height(child)
    child
  end

  def rotate_right(node)
    child = node.left
    node.left = child.right
    child.right = node
    update_height(node)
    update_height(child)
    child
  end

  # Zwraca nowy korzeń poddrzewa.
  def rebalance_node(node)
    case get_balance(node)
    when 2
      # Nadmiar po wewnętrznej stronie wymaga rotacji podwójnej.
      node.left = rotate_left(node.left) if get_balance(node.left).negative?
      rotate_right(node)
    when -2
      node.right = rotate_right(node.right) if get_balance(node.right).positive?
      rotate_left(node)
    else
      update_height(node)
      node
    end
  end

  def insert_key(node, key)
    return Node.new(key, 0) unless node

    if key < node.key
      node.left = insert_key(node.left, key)
    elsif key > node.key
      node.right = insert_key(node.right, key)
    end
    rebalance_node(node)
  end

  def remove_key(node, key)
    return unless node

    if key < node.key
      node.left = remove_key(node.left, key)
    elsif key > node.key
      node.right = remove_key(node.right, key)
    elsif node.left && node.right
      # Klucz zastępujemy następnikiem, który nie ma lewego dziecka.
      successor = node.right
      successor = successor.left while successor.left
      node.key = successor.key
      node.right = remove_key(node.right, node.key)
    else
      return node.left || node.right
    end
    rebalance_node(node)
  end

  def collect_keys(node)
    return [] unless node

    [node.key] + collect_keys(node.left) + collect_keys(node.right)
  end
end

def main
  q, *tokens = $stdin.read.split
  tree = AvlTree.new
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
