# Izomorfizm drzew: sprawdza, czy dwa drzewa bez korzeni mają ten sam kształt.
# Wejście: q, a potem q par drzew; każde drzewo to n oraz n - 1 krawędzi.
# Wyjście: TAK albo NIE dla każdej pary.

# Oba drzewa są zapisane jako listy sąsiedztwa.
def isomorphic?(first, second)
  # Słownik jest wspólny dla obu drzew, a nowej liście sam nadaje wolny numer.
  shapes = Hash.new { |hash, child_labels| hash[child_labels] = hash.size }
  label_tree(first, shapes) == label_tree(second, shapes)
end

def label_tree(tree, shapes)
  degrees = tree.map(&:size)
  labels = {}
  leaves = tree.each_index.select { |v| degrees[v] <= 1 }
  while tree.size - labels.size > 2
    next_leaves = []
    leaves.each do |leaf|
      labels[leaf] = label_subtree(tree[leaf], labels, shapes)
      tree[leaf].each do |v|
        degrees[v] -= 1
        next_leaves << v if degrees[v] == 1
      end
    end
    leaves = next_leaves
  end
  # Zostało centrum. Jego wierzchołki są dziećmi sztucznego korzenia.
  center_labels = leaves.map { |v| label_subtree(tree[v], labels, shapes) }
  shapes[center_labels.sort]
end

def label_subtree(neighbors, labels, shapes)
  # Dzieci to sąsiedzi usunięci wcześniej: tylko oni mają etykiety.
  child_labels = neighbors.filter_map { |v| labels[v] }
  shapes[child_labels.sort]
end

def read_tree(numbers)
  n = numbers.shift
  tree = Array.new(n) { [] }
  (n - 1).times do
    u, v = numbers.shift(2)
    tree[u] << v
    tree[v] << u
  end
  tree
end

def main
  q, *numbers = $stdin.read.split.map(&:to_i)
  q.times do
    first = read_tree(numbers)
    second = read_tree(numbers)
    puts isomorphic?(first, second) ? "TAK" : "NIE"
  end
end

main if __FILE__ == $PROGRAM_NAME
