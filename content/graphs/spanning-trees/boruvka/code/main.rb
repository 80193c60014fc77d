# Algorytm Borůvki: minimalne drzewo rozpinające budowane fazami.
# Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
# Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.

Edge = Struct.new(:u, :v, :weight)

# Dla grafu niespójnego zwraca las, czyli mniej niż n - 1 krawędzi.
def boruvka(n, edges)
  sets = UnionFind.new(n)
  tree = []
  loop do
    roots = Array.new(n) { |v| sets.find_root(v) }
    selected = select_lightest_edges(roots, edges)
    return tree if selected.empty?

    # Krawędź wybraną przez obie składowe dodajemy tylko raz.
    selected.each { |edge| tree << edge if sets.unite_sets(edge.u, edge.v) }
  end
end

# Wybiera najlżejszą krawędź wychodzącą z każdej składowej.
def select_lightest_edges(roots, edges)
  lightest = Array.new(roots.size)
  edges.each do |edge|
    next if roots[edge.u] == roots[edge.v]

    roots.values_at(edge.u, edge.v).each do |root|
      best = lightest[root]
      # Przy remisie zostaje krawędź wcześniejsza na liście.
      lightest[root] = edge if best.nil? || edge.weight < best.weight
    end
  end
  lightest.compact
end

# Zbiory rozłączne z kompresją ścieżki i łączeniem według rozmiaru.
class UnionFind
  def initialize(n)
    @parents = (0...n).to_a
    @sizes = Array.new(n, 1)
  end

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

  tree = boruvka(n, edges)

  if tree.size < n - 1
    puts "BRAK"
  else
    puts tree.sum(&:weight)
    tree.each { |edge| puts "#{edge.u} #{edge.v} #{edge.weight}" }
  end
end

main if __FILE__ == $PROGRAM_NAME
