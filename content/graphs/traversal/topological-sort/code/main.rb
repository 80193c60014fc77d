# Sortowanie topologiczne algorytmem Kahna: każda krawędź ma biec naprzód.
# Wejście: n i m, a potem m krawędzi skierowanych u v.
# Wyjście: wierzchołki w porządku topologicznym albo BRAK, gdy jest cykl.

# graph[u] to tablica końców krawędzi z u. Dla grafu z cyklem zwraca `nil`.
def topological_sort(graph)
  in_degrees = Array.new(graph.size, 0)
  graph.each do |neighbors|
    neighbors.each { |v| in_degrees[v] += 1 }
  end
  queue = graph.each_index.select { |v| in_degrees[v].zero? }
  order = []
  until queue.empty?
    u = queue.shift
    order << u
    graph[u].each do |v|
      in_degrees[v] -= 1
      # Zero oznacza, że wszystkie poprzedniki v są już w wyniku.
      queue << v if in_degrees[v].zero?
    end
  end
  # Wierzchołki cyklu nigdy nie trafiają do kolejki.
  order if order.size == graph.size
end

def main
  n, m, *ends = $stdin.read.split.map(&:to_i)
  graph = Array.new(n) { [] }
  ends.each_slice(2).first(m).each { |u, v| graph[u] << v }

  order = topological_sort(graph)

  puts order ? order.join(" ") : "BRAK"
end

main if __FILE__ == $PROGRAM_NAME
