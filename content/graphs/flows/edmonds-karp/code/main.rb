# Algorytm Edmondsa-Karpa: maksymalny przepływ i minimalny przekrój sieci.
# Wejście: n, m, źródło s i ujście t, a potem m krawędzi skierowanych u v c.
# Wyjście: wartość przepływu, a pod nią strona przekroju zawierająca źródło.

class EdmondsKarp
  def initialize(vertex_count)
    @adjacency = Array.new(vertex_count) { [] }
    # Krawędzie leżą parami: przeciwna do e ma numer e ^ 1.
    @targets = []
    @residuals = []
  end

  def add_edge(u, v, capacity)
    @adjacency[u] << @targets.size
    @adjacency[v] << (@targets.size + 1)
    @targets.push(v, u)
    @residuals.push(capacity, 0)
  end

  def find_max_flow(source, sink)
    value = 0
    until (path = find_path(source, sink)).empty?
      amount = path.map { |e| @residuals[e] }.min
      path.each do |e|
        @residuals[e] -= amount
        @residuals[e ^ 1] += amount
      end
      value += amount
    end
    value
  end

  # Wywołana po find_max_flow wyznacza minimalny przekrój.
  def find_source_side(source)
    [source, *find_parent_edges(source).keys].sort
  end

  private

  # BFS: którą krawędzią dotarliśmy do każdego wierzchołka.
  def find_parent_edges(source)
    parent_edges = {}
    queue = [source]
    while (u = queue.shift)
      @adjacency[u].each do |e|
        v = @targets[e]
        next if parent_edges.key?(v) || v == source || @residuals[e].zero?

        parent_edges[v] = e
        queue << v
      end
    end
    parent_edges
  end

  # Krawędzie ścieżki, od końca. Pusta tablica oznacza brak ścieżki.
  def find_path(source, sink)
    parent_edges = find_parent_edges(source)
    path = []
    v = sink
    while (e = parent_edges[v])
      path << e
      v = @targets[e ^ 1]
    end
    path
  end
end

def main
  n, m, source, sink, *edge_data = $stdin.read.split.map(&:to_i)
  network = EdmondsKarp.new(n)
  edge_data.each_slice(3).first(m).each { |edge| network.add_edge(*edge) }

  puts network.find_max_flow(source, sink)
  puts network.find_source_side(source).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
