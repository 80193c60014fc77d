# Algorytm Brona-Kerboscha z wierzchołkiem osiowym: kliki maksymalne.
# Wejście: n (do 64) i m, a potem m krawędzi nieskierowanych u v.
# Wyjście: każda klika maksymalna w osobnym wierszu.

# Przekazuje do bloku każdą klikę maksymalną.
def bron_kerbosch(graph, &block)
  extend_clique(graph, [], graph.each_index.to_a, [], &block)
end

# Operatory &, | oraz - działają na tablicach jak na zbiorach.
def extend_clique(graph, clique, candidates, excluded, &block)
  if candidates.empty? && excluded.empty?
    yield clique
    return
  end

  # Przy remisie wygrywa mniejszy numer.
  pivot = (candidates | excluded).max_by do |u|
    [(candidates & graph[u]).size, -u]
  end
  # Dokładając samych sąsiadów osi, nie dostaniemy kliki maksymalnej.
  (candidates - graph[pivot]).each do |v|
    next_candidates = candidates & graph[v]
    next_excluded = excluded & graph[v]
    extend_clique(graph, [*clique, v], next_candidates, next_excluded, &block)
    candidates.delete(v)
    excluded << v
  end
end

def main
  n, m, *ends = $stdin.read.split.map(&:to_i)
  graph = Array.new(n) { [] }
  ends.each_slice(2).first(m).each do |u, v|
    # Algorytm wymaga grafu bez pętli.
    next if u == v

    graph[u] << v
    graph[v] << u
  end

  bron_kerbosch(graph) { |clique| puts clique.sort.join(" ") }
end

main if __FILE__ == $PROGRAM_NAME
