# Algorytm Prima: minimalne drzewo rozpinające rosnące od wierzchołka 0.
# Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
# Wyjście: waga drzewa i wiersze „rodzic v waga” albo BRAK (graf niespójny).

Entry = Struct.new(:cost, :vertex)

# graph[u] to tablica par [sąsiad, waga].
# Zwraca rodziców i koszty dołączenia, nieskończone poza drzewem.
def prim(graph, root)
  parents = Array.new(graph.size)
  costs = Array.new(graph.size, Float::INFINITY)
  in_tree = Array.new(graph.size, false)
  queue = MinHeap.new
  costs[root] = 0
  queue.push(Entry.new(0, root))
  until queue.empty?
    u = queue.pop.vertex
    # Ten wierzchołek dołączyła już lżejsza krawędź.
    next if in_tree[u]

    in_tree[u] = true
    graph[u].each do |v, weight|
      # Liczy się sama waga krawędzi, a nie odległość od korzenia.
      next if in_tree[v] || weight >= costs[v]

      costs[v] = weight
      parents[v] = u
      queue.push(Entry.new(weight, v))
    end
  end
  [parents, costs]
end

# Kopiec binarny z najmniejszym kosztem w korzeniu.
class MinHeap
  def initialize
    @entries = []
  end

  def empty?
    @entries.empty?
  end

  def push(entry)
    i = @entries.size
    while i.positive? && @entries[(i - 1) / 2].cost > entry.cost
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
      child += 1 if sibling && sibling.cost < @entries[child].cost
      break if entry.cost <= @entries[child].cost

      @entries[i] = @entries[child]
      i = child
    end
    @entries[i] = entry
  end
end

def main
  n, m, *edge_data = $stdin.read.split.map(&:to_i)
  graph = Array.new(n) { [] }
  edge_data.first(3 * m).each_slice(3) do |u, v, weight|
    graph[u] << [v, weight]
    graph[v] << [u, weight]
  end

  parents, costs = prim(graph, 0)

  if costs.all?(&:finite?)
    puts costs.sum
    (1...n).each { |v| puts "#{parents[v]} #{v} #{costs[v]}" }
  else
    puts "BRAK"
  end
end

main if __FILE__ == $PROGRAM_NAME
