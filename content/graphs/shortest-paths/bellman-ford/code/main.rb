# Algorytm Bellmana-Forda: najkrótsze ścieżki z s przy dowolnych wagach.
# Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
# Wyjście: UJEMNY CYKL albo odległości (lub INF) i ścieżka do n - 1 (lub BRAK).

# Zwraca odległości i poprzedniki albo nil, gdy wykryje ujemny cykl.
def bellman_ford(n, edges, source)
  distances = Array.new(n, Float::INFINITY)
  previous = Array.new(n)
  distances[source] = 0
  n.times do
    has_changed = false
    edges.each do |u, v, weight|
      # Prawdziwa nieskończoność nie maleje po dodaniu ujemnej wagi.
      candidate = distances[u] + weight
      next unless candidate < distances[v]

      distances[v] = candidate
      previous[v] = u
      has_changed = true
    end
    return [distances, previous] unless has_changed
  end
  # Bez ujemnego cyklu przebieg numer n niczego by nie poprawił.
  nil
end

# Cel musi być osiągalny ze źródła.
def restore_path(previous, target)
  path = [target]
  path << previous[path.last] while previous[path.last]
  path.reverse
end

def main
  n, m, source, *edge_data = $stdin.read.split.map(&:to_i)

  paths = bellman_ford(n, edge_data.each_slice(3).first(m), source)

  if paths.nil?
    puts "UJEMNY CYKL"
    return
  end
  distances, previous = paths
  puts distances.map { |d| d.finite? ? d : "INF" }.join(" ")
  puts distances.last.finite? ? restore_path(previous, n - 1).join(" ") : "BRAK"
end

main if __FILE__ == $PROGRAM_NAME
