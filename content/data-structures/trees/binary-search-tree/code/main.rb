# Binarne drzewo poszukiwań: uporządkowany zbiór liczb całkowitych.
# Wejście: q, a potem q poleceń + x, - x, ? x, > x albo < x.
# Wyjście: odpowiedź na każde pytanie, na końcu klucze w preorder.

class BinarySearchTree
  Node = Struct.new(:key, :left, :right)

  def initialize
    @root = nil
  end

  def contains?(key)
    _, node = find_position(key)
    !node.nil?
  end

  def insert(key)
    parent, node = find_position(key)
    set_link(parent, key, Node.new(key)) unless node
  end

  def remove(key)
    parent, node = find_position(key)
    return unless node

    if node.left && node.right
      # Wytniemy węzeł następnika, bo ten nie ma lewego dziecka.
      parent = node
      successor = node.right
      while successor.left
        parent = successor
        successor = successor.left
      end
      set_link(parent, successor.key, successor.right)
      node.key = successor.key
    else
      set_link(parent, key, node.left || node.right)
    end
  end

  def find_successor(key)
    candidate = nil
    node = @root
    while node
      candidate = node.key if node.key > key
      node = node.key > key ? node.left : node.right
    end
    candidate
  end

  def find_predecessor(key)
    candidate = nil
    node = @root
    while node
      candidate = node.key if node.key < key
      node = node.key < key ? node.right : node.left
    end
    candidate
  end

  # Drzewo bywa ścieżką, więc zamiast rekurencji używamy stosu.
  def list_preorder
    keys = []
    stack = [@root].compact
    while (node = stack.pop)
      keys << node.key
      stack << node.right if node.right
      stack << node.left if node.left
    end
    keys
  end

  private

  # Zwraca rodzica i węzeł, na których kończy się szukanie klucza.
  def find_position(key)
    parent = nil
    node = @root
    while node && node.key != key
      parent = node
      node = key < node.key ? node.left : node.right
    end
    [parent, node]
  end

  # Podpina dziecko po tej stronie rodzica, po której leży klucz.
  def set_link(parent, key, child)
    if parent.nil?
      @root = child
    elsif key < parent.key
      parent.left = child
    else
      parent.right = child
    end
  end
end

def main
  q, *tokens = $stdin.read.split
  tree = BinarySearchTree.new
  tokens.each_slice(2).first(q.to_i).each do |command, argument|
    key = argument.to_i
    case command
    when "+" then tree.insert(key)
    when "-" then tree.remove(key)
    when "?" then puts tree.contains?(key) ? "TAK" : "NIE"
    when ">" then puts tree.find_successor(key) || "BRAK"
    when "<" then puts tree.find_predecessor(key) || "BRAK"
    end
  end
  puts tree.list_preorder.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
