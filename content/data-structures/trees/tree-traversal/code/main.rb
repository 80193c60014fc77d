# Przechodzenie drzewa binarnego w głąb i poziomami.
# Wejście: n, a potem n węzłów: etykieta i numery dzieci (-1 to brak).
# Wyjście: preorder, inorder, postorder, kolejność poziomami i wysokość.

Node = Struct.new(:label, :left, :right)

def traverse_preorder(node, &visit)
  return unless node

  yield node.label
  traverse_preorder(node.left, &visit)
  traverse_preorder(node.right, &visit)
end

def traverse_inorder(node, &visit)
  return unless node

  traverse_inorder(node.left, &visit)
  yield node.label
  traverse_inorder(node.right, &visit)
end

def traverse_postorder(node, &visit)
  return unless node

  traverse_postorder(node.left, &visit)
  traverse_postorder(node.right, &visit)
  yield node.label
end

def traverse_level_order(root)
  queue = [root].compact
  while (node = queue.shift)
    yield node.label
    queue << node.left if node.left
    queue << node.right if node.right
  end
end

# Liczymy krawędzie: liść ma wysokość 0, a puste drzewo -1.
def get_height(node)
  return -1 unless node

  1 + [get_height(node.left), get_height(node.right)].max
end

def read_tree
  nodes = Array.new($stdin.gets.to_i) { Node.new }
  nodes.each do |node|
    node.label, left, right = $stdin.gets.split
    node.left = nodes[left.to_i] unless left == "-1"
    node.right = nodes[right.to_i] unless right == "-1"
  end
  nodes.first
end

def main
  root = read_tree
  puts enum_for(:traverse_preorder, root).to_a.join(" ")
  puts enum_for(:traverse_inorder, root).to_a.join(" ")
  puts enum_for(:traverse_postorder, root).to_a.join(" ")
  puts enum_for(:traverse_level_order, root).to_a.join(" ")
  puts get_height(root)
end

main if __FILE__ == $PROGRAM_NAME
