# Wykrywanie cyklu: znajduje jeden cykl za pomocą przeszukiwania w głąb.
# Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
# Wyjście: NIE albo TAK i w drugim wierszu kolejne wierzchołki cyklu.

# graph[u] to tablica par [sąsiad, numer krawędzi]. Oba wpisy krawędzi
# nieskierowanej mają ten sam numer. Dla grafu bez cykli wynikiem jest nil.
def find_cycle(graph)
  states = Array.new(graph.size, :unvisited)
  graph.each_index do |u|
    next unless states[u] == :unvisited

    cycle = visit_vertex(graph, u, nil, states, [])
    return cycle if cycle
  end
  nil
end

def visit_vertex(graph, u, entry_edge_id, states, path)
  states[u] = :active
  path.push(u)
  graph[u].each do |v, id|
    # Powrót tą samą krawędzią nie jest cyklem.
    next if id == entry_edge_id || states[v] == :finished
    return path.drop(path.index(v)) if states[v] == :active

    cycle = visit_vertex(graph, v, id, states, path)
    return cycle if cycle
  end
  path.pop
  states[u] = :finished
  nil
end

def main
  n, m, directed_flag, *ends = $stdin.read.split.map(&:to_i)
  graph = Array.new(n) { [] }
  ends.each_slice(2).first(m).each_with_index do |(u, v), id|
    graph[u] << [v, id]
    graph[v] << [u, id] if directed_flag.zero?
  end

  cycle = find_cycle(graph)

  puts cycle ? "TAK\n#{cycle.join(' ')}" : "NIE"
end

main if __FILE__ == $PROGRAM_NAME
