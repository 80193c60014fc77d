# Algorytm Kruskala: minimalne drzewo rozpinające z posortowanych krawędzi.
# Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
# Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.

Edge = Struct.new(:u, :v, :weight)

# Dla grafu niespójnego zwraca las, czyli mniej niż n - 1 krawędzi.
def kruskal(n, edges)
  sets = UnionFind.new(n)
  tree = []
  edges.sort_by(&:weight).each do |edge|
    # Krawędź wewnątrz jednego zbioru zamknęłaby cykl.
    tree << edge if sets.unite_sets(edge.u, edge.v)
    break if tree.size == n - 1
  end
  tree
end

class UnionFind
  def initialize(n)
    @parents = (0...n).to_a
    @sizes = Array.new(n, 1)
  end

  # Łączenie według rozmiaru ogranicza głębokość rekurencji do log n.
  def find_root(v)
    return v if @parents[v] == v

    @parents[v] = find_root(@parents[v])
  end

  # Zwraca false, gdy u i v już były w jednym zbiorze.
  def unite_sets(u, v)
    a = find_root(u)
    b = find_root(v)
    return false if a == b

    a, b = b, a if @sizes[a] < @sizes[b]
    @parents[b] = a
    @sizes[a] += @sizes[b]
    true
  end
end

def main
  n, m, *edge_data = $stdin.read.split.map(&:to_i)
  edges = Array.new(m) { |i| Edge.new(*edge_data[3 * i, 3]) }

  tree = kruskal(n, edges)

  if tree.size < n - 1
    puts "BRAK"
  else
    puts tree.sum(&:weight)
    tree.each { |edge| puts "#{edge.u} #{edge.v} #{edge.weight}" }
  end
end

main if __FILE__ == $PROGRAM_NAME
