# BFS 0-1: odległości od źródła s w grafie o wagach 0 i 1.
# Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
# Wyjście: odległości kolejnych wierzchołków (lub INF) w jednym wierszu.

# graph[u] to tablica par [sąsiad, waga].
def zero_one_bfs(graph, source)
  distances = Array.new(graph.size, Float::INFINITY)
  distances[source] = 0
  # Odległości w kolejce nie maleją i różnią się najwyżej o 1.
  # Tablica w Ruby wykonuje shift i unshift w zamortyzowanym czasie stałym.
  queue = [[0, source]]
  until queue.empty?
    distance, u = queue.shift
    # Ten wpis wyprzedziła już para z mniejszą odległością.
    next if distance > distances[u]

    graph[u].each do |v, weight|
      candidate = distance + weight
      next unless candidate < distances[v]

      distances[v] = candidate
      if weight.zero?
        queue.unshift([candidate, v])
      else
        queue.push([candidate, v])
      end
    end
  end
  distances
end

def main
  n, m, source, *edge_data = $stdin.read.split.map(&:to_i)
  graph = Array.new(n) { [] }
  edge_data.first(3 * m).each_slice(3) do |u, v, weight|
    graph[u] << [v, weight]
  end

  distances = zero_one_bfs(graph, source)

  puts distances.map { |d| d.finite? ? d : "INF" }.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
