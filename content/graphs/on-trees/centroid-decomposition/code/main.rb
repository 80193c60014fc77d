# Dekompozycja centroidowa: odległość do najbliższego zaznaczonego wierzchołka.
# Wejście: n i q, n - 1 krawędzi, potem operacje 0 v (zaznacz), 1 v (zapytaj).
# Wyjście: rodzice w drzewie centroidów, a pod nimi odległości (lub INF).

class CentroidDecomposition
  NONE = -1
  Visit = Struct.new(:vertex, :parent, :distance, :subtree_size)

  attr_reader :parents

  # tree[u] to tablica sąsiadów wierzchołka u.
  def initialize(tree)
    @tree = tree
    @parents = Array.new(tree.size)
    @removed = Array.new(tree.size, false)
    # Pary [centroid, odległość] dla obszarów, w których leży wierzchołek.
    @ancestors = Array.new(tree.size) { [] }
    # Odległość centroidu od najbliższego zaznaczenia w jego obszarze.
    @nearest = Array.new(tree.size, Float::INFINITY)
    decompose_component(0, NONE)
  end

  def mark_vertex(vertex)
    @ancestors[vertex].each do |centroid, distance|
      @nearest[centroid] = distance if distance < @nearest[centroid]
    end
  end

  def find_nearest_distance(vertex)
    @ancestors[vertex].map { |c, distance| distance + @nearest[c] }.min
  end

  private

  def decompose_component(start, parent)
    centroid = find_centroid(start)
    @parents[centroid] = parent
    traverse_component(centroid).each do |visit|
      @ancestors[visit.vertex] << [centroid, visit.distance]
    end
    @removed[centroid] = true
    @tree[centroid].each do |v|
      decompose_component(v, centroid) unless @removed[v]
    end
  end

  # Idąc od liści, szukamy pierwszego poddrzewa większego niż pół obszaru.
  def find_centroid(start)
    visits = traverse_component(start)
    visits.reverse_each do |visit|
      return visit.vertex if 2 * visit.subtree_size > visits.size

      visit.parent.subtree_size += visit.subtree_size
    end
  end

  # Przeszukuje obszar wszerz: pętla obejmuje też wpisy dodane w jej trakcie.
  def traverse_component(start)
    visits = [Visit.new(start, nil, 0, 1)]
    visits.each do |visit|
      @tree[visit.vertex].each do |v|
        next if @removed[v] || v == visit.parent&.vertex

        visits << Visit.new(v, visit, visit.distance + 1, 1)
      end
    end
    visits
  end
end

MARK = 0

def main
  numbers = $stdin.read.split.map(&:to_i)
  n, q = numbers.shift(2)
  tree = Array.new(n) { [] }
  (n - 1).times do
    u, v = numbers.shift(2)
    tree[u] << v
    tree[v] << u
  end

  decomposition = CentroidDecomposition.new(tree)

  puts decomposition.parents.join(" ")
  q.times do
    operation, v = numbers.shift(2)
    if operation == MARK
      decomposition.mark_vertex(v)
    else
      distance = decomposition.find_nearest_distance(v)
      puts distance.finite? ? distance : "INF"
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
