# Cykl Eulera: algorytm Hierholzera dla grafu nieskierowanego.
# Wejście: n i m, a potem m krawędzi u v.
# Wyjście: m + 1 kolejnych wierzchołków cyklu albo BRAK.

# Zwraca `nil`, gdy cyklu nie ma.
def find_euler_cycle(n, edges)
  # Oba wpisy krawędzi mają ten sam numer, a więc wspólny znacznik użycia.
  graph = Array.new(n) { [] }
  edges.each_with_index do |(u, v), edge_index|
    graph[u] << [v, edge_index]
    graph[v] << [u, edge_index]
  end
  return if edges.empty? || graph.any? { |entries| entries.size.odd? }

  used = Array.new(edges.size, false)
  stack = [edges[0][0]]
  cycle = []
  until stack.empty?
    # Przeczytany wpis usuwamy, żeby nie oglądać go przy następnej wizycie.
    v, edge_index = graph[stack.last].shift
    if v.nil?
      cycle << stack.pop
    elsif !used[edge_index]
      used[edge_index] = true
      stack << v
    end
  end
  # Krótszy wynik oznacza krawędzie w innej składowej.
  cycle if cycle.size == edges.size + 1
end

def main
  n, m, *ends = $stdin.read.split.map(&:to_i)

  cycle = find_euler_cycle(n, ends.each_slice(2).first(m))

  puts cycle ? cycle.join(" ") : "BRAK"
end

main if __FILE__ == $PROGRAM_NAME
