# Algorytm Johnsona: odległości między wszystkimi parami przy dowolnych wagach.
# Wejście: n i m, a potem m krawędzi skierowanych u v w.
# Wyjście: macierz odległości (INF to brak ścieżki) albo UJEMNY CYKL.

Entry = Struct.new(:distance, :vertex)

# graph[u] to tablica par [sąsiad, waga]. Zwraca nil, gdy graf ma ujemny cykl.
def johnson(graph)
  h = find_potentials(graph)
  return nil if h.nil?

  reweighted = graph.map.with_index do |edges, u|
    edges.map { |v, weight| [v, weight + h[u] - h[v]] }
  end
  Array.new(graph.size) do |u|
    # Każda ścieżka z u do v zmieniła długość o h[u] - h[v].
    dijkstra(reweighted, u).map.with_index { |d, v| d - h[u] + h[v] }
  end
end

# Algorytm Bellmana-Forda. Początkowe zera zastępują dodatkowe źródło.
def find_potentials(graph)
  h = Array.new(graph.size, 0)
  graph.size.times do
    has_changed = false
    graph.each_with_index do |edges, u|
      edges.each do |v, weight|
        next unless h[u] + weight < h[v]

        h[v] = h[u] + weight
        has_changed = true
      end
    end
    return h unless has_changed
  end
  nil
end

def dijkstra(graph, source)
  distances = Array.new(graph.size, Float::INFINITY)
  queue = MinHeap.new
  distances[source] = 0
  queue.push(Entry.new(0, source))
  until queue.empty?
    distance, u = queue.pop.to_a
    next if distance > distances[u]

    graph[u].each do |v, weight|
      next unless distance + weight < distances[v]

      distances[v] = distance + weight
      queue.push(Entry.new(distances[v], v))
    end
  end
  distances
end

# Kopiec binarny z najmniejszą odległością w korzeniu.
class MinHeap
  def initialize
    @entries = []
  end

  def empty?
    @entries.empty?
  end

  def push(entry)
    i = @entries.size
    while i.positive? && @entries[(i - 1) / 2].distance > entry.distance
      @entries[i] = @entries[(i - 1) / 2]
      i = (i - 1) / 2
    end
    @entries[i] = entry
  end

  def pop
    top = @entries.first
    last = @entries.pop
    replace_root(last) unless empty?
    top
  end

  private

  def replace_root(entry)
    i = 0
    while (child = 2 * i + 1) < @entries.size
      sibling = @entries[child + 1]
      child += 1 if sibling && sibling.distance < @entries[child].distance
      break if entry.distance <= @entries[child].distance

      @entries[i] = @entries[child]
      i = child
    end
    @entries[i] = entry
  end
end

def main
  n, m, *edge_data = $stdin.read.split.map(&:to_i)
  graph = Array.new(n) { [] }
  edge_data.each_slice(3).first(m).each do |u, v, weight|
    graph[u] << [v, weight]
  end

  matrix = johnson(graph)

  if matrix.nil?
    puts "UJEMNY CYKL"
    return
  end
  matrix.each do |row|
    puts row.map { |d| d.finite? ? d : "INF" }.join(" ")
  end
end

main if __FILE__ == $PROGRAM_NAME
