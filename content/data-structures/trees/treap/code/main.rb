# Drzewiec: drzewo poszukiwań, które jest kopcem losowych priorytetów.
# Wejście: q, a potem q poleceń + x, - x albo ? x.
# Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.

class Treap
  MULTIPLIER = 48_271
  MODULUS = 2**31 - 1

  Node = Struct.new(:key, :priority, :left, :right)

  # Ziarno musi być liczbą od 1 do MODULUS - 1.
  def initialize(seed:)
    @root = nil
    @random_state = seed
  end

  def contains?(key)
    node = @root
    node = key < node.key ? node.left : node.right while node && node.key != key
    !node.nil?
  end

  def insert(key)
    return if contains?(key)

    left, right = split_tree(@root, key)
    node = Node.new(key, generate_priority)
    @root = merge_trees(merge_trees(left, node), right)
  end

  def remove(key)
    @root = remove_key(@root, key)
  end

  def list_preorder
    collect_keys(@root)
  end

  private

  def generate_priority
    @random_state = @random_state * MULTIPLIER % MODULUS
  end

  # Zwraca drzewo kluczy mniejszych od key i drzewo pozostałych.
  def split_tree(node, key)
    return [nil, nil] unless node

    if node.key < key
      node.right, right = split_tree(node.right, key)
      [node, right]
    else
      left, node.left = split_tree(node.left, key)
      [left, node]
    end
  end

  # Każdy klucz z left musi być mniejszy od każdego klucza z right.
  def merge_trees(left, right)
    return left || right unless left && right

    if left.priority > right.priority
      left.right = merge_trees(left.right, right)
      left
    else
      right.left = merge_trees(left, right.left)
      right
    end
  end

  def remove_key(node, key)
    return unless node
    return merge_trees(node.left, node.right) if key == node.key

    if key < node.key
      node.left = remove_key(node.left, key)
    else
      node.right = remove_key(node.right, key)
    end
    node
  end

  def collect_keys(node)
    return [] unless node

    [node.key] + collect_keys(node.left) + collect_keys(node.right)
  end
end

def main
  q, *tokens = $stdin.read.split
  treap = Treap.new(seed: 123_456_789)
  tokens.each_slice(2).first(q.to_i).each do |command, argument|
    key = argument.to_i
    case command
    when "+" then treap.insert(key)
    when "-" then treap.remove(key)
    when "?" then puts treap.contains?(key) ? "TAK" : "NIE"
    end
  end
  puts treap.list_preorder.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
