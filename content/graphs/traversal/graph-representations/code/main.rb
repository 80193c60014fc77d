# Reprezentacje grafu: zamienia listę krawędzi na macierz i listy sąsiedztwa.
# Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
# Wyjście: n wierszy macierzy, a pod nimi n list w postaci „u: sąsiedzi”.

# Komórka [u][v] to liczba krawędzi z u do v.
def build_adjacency_matrix(n, edges, directed:)
  matrix = Array.new(n) { Array.new(n, 0) }
  edges.each do |u, v|
    matrix[u][v] += 1
    matrix[v][u] += 1 unless directed
  end
  matrix
end

# Pętla nieskierowana trafia na listę dwa razy, więc długość listy to stopień.
def build_adjacency_lists(n, edges, directed:)
  # Zapis `Array.new(n, [])` dałby wszystkim wierzchołkom tę samą tablicę.
  lists = Array.new(n) { [] }
  edges.each do |u, v|
    lists[u] << v
    lists[v] << u unless directed
  end
  lists
end

def main
  n, m, directed_flag, *ends = $stdin.read.split.map(&:to_i)
  directed = directed_flag == 1
  edges = ends.each_slice(2).first(m)

  matrix = build_adjacency_matrix(n, edges, directed: directed)
  lists = build_adjacency_lists(n, edges, directed: directed)

  matrix.each { |row| puts row.join(" ") }
  lists.each_with_index { |neighbors, u| puts ["#{u}:", *neighbors].join(" ") }
end

main if __FILE__ == $PROGRAM_NAME
