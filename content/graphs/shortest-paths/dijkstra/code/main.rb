# Algorytm Dijkstry: najkrótsze ścieżki ze źródła s przy nieujemnych wagach.
# Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
# Wyjście: odległości od s (lub INF), a pod nimi ścieżka do n - 1 (lub BRAK).

Entry = Struct.new(:distance, :vertex)

# graph[u] to tablica par [sąsiad, waga].
def dijkstra(graph, source)
  distances = Array.new(graph.size, Float::INFINITY)
  previous = Array.new(graph.size)
  queue = MinHeap.new
  distances[source] = 0
  queue.push(Entry.new(0, source))
  until queue.empty?
    distance, u = queue.pop.to_a
    # Nieaktualny wpis: do u znaleźliśmy już krótszą ścieżkę.
    next if distance > distances[u]

    graph[u].each do |v, weight|
      candidate = distance + weight
      next unless candidate < distances[v]

      distances[v] = candidate
      previous[v] = u
      queue.push(Entry.new(candidate, v))
    end
  end
  [distances, previous]
end

# Cel musi być osiągalny ze źródła.
def restore_path(previous, target)
  path = [target]
  path << previous[path.last] while previous[path.last]
  path.reverse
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
  n, m, source, *edge_data = $stdin.read.split.map(&:to_i)
  graph = Array.new(n) { [] }
  edge_data.each_slice(3).first(m).each do |u, v, weight|
    graph[u] << [v, weight]
  end

  distances, previous = dijkstra(graph, source)

  puts distances.map { |d| d.finite? ? d : "INF" }.join(" ")
  puts distances.last.finite? ? restore_path(previous, n - 1).join(" ") : "BRAK"
end

main if __FILE__ == $PROGRAM_NAME
