# Przepływ o minimalnym koszcie: najtaniej przesyła do k jednostek z s do t.
# Wejście: n, m, s, t i k, a potem m krawędzi u v c w (bez ujemnych cykli).
# Wyjście: wartość i koszt przepływu, a pod nimi przepływy na krawędziach.

class MinCostFlow
  Edge = Struct.new(:target, :residual, :cost)

  def initialize(vertex_count)
    @adjacency = Array.new(vertex_count) { [] }
    @edges = []
  end

  def add_edge(u, v, capacity, cost)
    @adjacency[u] << @edges.size
    @edges << Edge.new(v, capacity, cost)
    # Krawędź wsteczna do e ma numer e ^ 1 i zwraca poniesiony koszt.
    @adjacency[v] << @edges.size
    @edges << Edge.new(u, 0, -cost)
  end

  # Zwraca liczbę przesłanych jednostek i ich łączny koszt.
  def send_flow(source, sink, limit)
    value = total_cost = 0
    while value < limit
      path = find_path(source, sink)
      break if path.empty?

      amount = [limit - value, *path.map { |e| @edges[e].residual }].min
      path.each do |e|
        @edges[e].residual -= amount
        @edges[e ^ 1].residual += amount
        total_cost += amount * @edges[e].cost
      end
      value += amount
    end
    [value, total_cost]
  end

  def flows
    @edges.each_slice(2).map { |_forward, backward| backward.residual }
  end

  private

  # Najtańsza ścieżka, od końca: algorytm Bellmana-Forda z kolejką.
  def find_path(source, sink)
    distances = Array.new(@adjacency.size, Float::INFINITY)
    parent_edges = Array.new(@adjacency.size)
    is_queued = Array.new(@adjacency.size, false)
    distances[source] = 0
    queue = [source]
    while (u = queue.shift)
      is_queued[u] = false
      @adjacency[u].each do |e|
        edge = @edges[e]
        v = edge.target
        candidate = distances[u] + edge.cost
        next unless edge.residual.positive? && candidate < distances[v]

        distances[v] = candidate
        parent_edges[v] = e
        queue << v unless is_queued[v]
        is_queued[v] = true
      end
    end
    restore_path(parent_edges, sink)
  end

  def restore_path(parent_edges, sink)
    path = []
    v = sink
    while (e = parent_edges[v])
      path << e
      v = @edges[e ^ 1].target
    end
    path
  end
end

def main
  n, m, source, sink, limit, *edge_data = $stdin.read.split.map(&:to_i)
  network = MinCostFlow.new(n)
  edge_data.each_slice(4).first(m).each { |edge| network.add_edge(*edge) }

  puts network.send_flow(source, sink, limit).join(" ")
  puts network.flows.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
