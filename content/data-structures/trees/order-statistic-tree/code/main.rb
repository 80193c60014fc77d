# Drzewo statystyk pozycyjnych, równoważone według rozmiarów poddrzew.
# Wejście: q, a potem q poleceń: insert x, remove x, select k lub rank x.
# Wyjście: klucz o indeksie k (lub BRAK); liczba kluczy mniejszych od x.

class OrderStatisticTree
  # Dla tych stałych jedna rotacja, zwykła lub podwójna, naprawia węzeł.
  MAX_WEIGHT_RATIO = 3
  DOUBLE_ROTATION_RATIO = 2

  Node = Struct.new(:key, :subtree_size, :left, :right)

  def initialize
    @root = nil
  end

  def insert(key)
    @root = insert_key(@root, key)
  end

  # Usuwa jedno wystąpienie klucza, jeśli istnieje.
  def remove(key)
    @root = remove_key(@root, key)
  end

  # Najmniejszy klucz ma indeks 0.
  def select_key(index)
    node = @root
    while node
      left_size = get_size(node.left)
      return node.key if index == left_size

      if index < left_size
        node = node.left
      else
        index -= left_size + 1
        node = node.right
      end
    end
    nil
  end

  # Zwraca liczbę kluczy mniejszych od key.
  def get_rank(key)
    rank = 0
    node = @root
    while node
      if key <= node.key
        node = node.left
      else
        rank += get_size(node.left) + 1
        node = node.right
      end
    end
    rank
  end

  private

  def get_size(node)
    node ? node.subtree_size : 0
  end

  def get_weight(node)
    get_size(node) + 1
  end

  def update_size(node)
    node.subtree_size = get_size(node.left) + 1 + get_size(node.right)
  end

  def rotate_left(node)
    child = node.right
    node.right = child.left
    child.left = node
    # Rozmiar child zależy od rozmiaru node, stąd ta kolejność.
    update_size(node)
    update_size(child)
    child
  end

  def rotate_right(node)
    child = node.left
    node.left = child.right
    child.right = node
    update_size(node)
    update_size(child)
    child
  end

  def needs_double_rotation?(inner, outer)
    get_weight(inner) >= DOUBLE_ROTATION_RATIO * get_weight(outer)
  end

  # Przelicza rozmiar i zwraca nowy korzeń poddrzewa.
  def rebalance_node(node)
    left = node.left
    right = node.right
    if get_weight(left) > MAX_WEIGHT_RATIO * get_weight(right)
      is_double = needs_double_rotation?(left.right, left.left)
      node.left = rotate_left(left) if is_double
      rotate_right(node)
    elsif get_weight(right) > MAX_WEIGHT_RATIO * get_weight(left)
      is_double = needs_double_rotation?(right.left, right.right)
      node.right = rotate_right(right) if is_double
      rotate_left(node)
    else
      update_size(node)
      node
    end
  end

  def insert_key(node, key)
    return Node.new(key, 1) unless node

    if key < node.key
      node.left = insert_key(node.left, key)
    else
      node.right = insert_key(node.right, key)
    end
    rebalance_node(node)
  end

  # Zwraca usunięty klucz i resztę poddrzewa.
  def remove_minimum(node)
    return [node.key, node.right] unless node.left

    minimum, node.left = remove_minimum(node.left)
    [minimum, rebalance_node(node)]
  end

  def remove_key(node, key)
    return nil unless node

    if key < node.key
      node.left = remove_key(node.left, key)
    elsif key > node.key
      node.right = remove_key(node.right, key)
    else
      return node.left unless node.right

      # Miejsce usuwanego klucza zajmuje jego następnik.
      node.key, node.right = remove_minimum(node.right)
    end
    rebalance_node(node)
  end
end

def main
  tree = OrderStatisticTree.new
  gets.to_i.times do
    command, value = gets.split
    case command
    when "insert" then tree.insert(value.to_i)
    when "remove" then tree.remove(value.to_i)
    when "rank" then puts tree.get_rank(value.to_i)
    when "select" then puts tree.select_key(value.to_i) || "BRAK"
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
