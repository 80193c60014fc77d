# Przeszukiwanie wszerz: najkrótsze ścieżki ze źródła s w grafie bez wag.
# Wejście: n, m i s, a potem m krawędzi nieskierowanych u v.
# Wyjście: kolejność, odległości (lub INF) i ścieżka do n - 1 (lub BRAK).

# Zwraca kolejność, odległości (`nil` dla nieosiągalnych) i poprzedniki.
def bfs(graph, source)
  order = []
  distances = Array.new(graph.size)
  previous = Array.new(graph.size)
  distances[source] = 0
  queue = [source]
  until queue.empty?
    u = queue.shift
    order << u
    graph[u].each do |v|
      next if distances[v]

      # Oznaczamy v od razu, żeby trafił do kolejki tylko raz.
      distances[v] = distances[u] + 1
      previous[v] = u
      queue << v
    end
  end
  [order, distances, previous]
end

# Cel musi być osiągalny ze źródła.
def restore_path(previous, target)
  path = [target]
  path << previous[path.last] while previous[path.last]
  path.reverse
end

def main
  n, m, source, *ends = $stdin.read.split.map(&:to_i)
  graph = Array.new(n) { [] }
  ends.each_slice(2).first(m).each do |u, v|
    graph[u] << v
    graph[v] << u
  end

  order, distances, previous = bfs(graph, source)

  puts order.join(" ")
  puts distances.map { |d| d || "INF" }.join(" ")
  puts distances.last ? restore_path(previous, n - 1).join(" ") : "BRAK"
end

main if __FILE__ == $PROGRAM_NAME
