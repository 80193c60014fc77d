# Sprawdzanie dwudzielności: koloruje graf dwoma kolorami, idąc wszerz.
# Wejście: n i m, a potem m krawędzi nieskierowanych u v.
# Wyjście: TAK i kolory wierzchołków albo NIE i cykl nieparzysty.

def restore_cycle(parents, u, v)
  # Oba końce są tak samo daleko od startu, więc cofamy się równym krokiem.
  left = []
  right = []
  until u == v
    left << u
    right << v
    u = parents[u]
    v = parents[v]
  end
  left + [u] + right.reverse
end

# Zwraca parę: kolory i cykl nieparzysty. Jeden z jej elementów to nil.
def check_bipartite(graph)
  colors = Array.new(graph.size)
  parents = Array.new(graph.size)
  graph.each_index do |source|
    next if colors[source]

    # Pierwszy kolor w składowej jest dowolny, pozostałe są wymuszone.
    colors[source] = 0
    queue = [source]
    until queue.empty?
      u = queue.shift
      graph[u].each do |v|
        return [nil, restore_cycle(parents, u, v)] if colors[v] == colors[u]
        next if colors[v]

        colors[v] = 1 - colors[u]
        parents[v] = u
        queue << v
      end
    end
  end
  [colors, nil]
end

def main
  n, m, *ends = $stdin.read.split.map(&:to_i)
  graph = Array.new(n) { [] }
  ends.each_slice(2).first(m).each do |u, v|
    graph[u] << v
    graph[v] << u
  end

  colors, odd_cycle = check_bipartite(graph)

  puts colors ? "TAK" : "NIE"
  puts((colors || odd_cycle).join(" "))
end

main if __FILE__ == $PROGRAM_NAME
