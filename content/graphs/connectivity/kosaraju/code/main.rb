# Algorytm Kosaraju: wyznacza silnie spójne składowe dwoma przeszukiwaniami.
# Wejście: n i m, a potem m krawędzi skierowanych u v.
# Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.

# Konstruktor znajduje składowe i numeruje je w porządku topologicznym.
class KosarajuScc
  attr_reader :count, :components

  def initialize(graph)
    @graph = graph
    @visited = Array.new(graph.size, false)
    @order = []
    graph.each_index { |u| visit_vertex(u) unless @visited[u] }

    @transposed = transpose_graph
    @components = Array.new(graph.size)
    # Przy tej kolejności startów odwrócona krawędź może wyprowadzić
    # ze składowej tylko do takiej, która ma już numer.
    @count = 0
    @order.reverse_each do |u|
      next if @components[u]

      assign_component(u, @count)
      @count += 1
    end
  end

  private

  def visit_vertex(u)
    @visited[u] = true
    @graph[u].each { |v| visit_vertex(v) unless @visited[v] }
    @order << u
  end

  def transpose_graph
    transposed = Array.new(@graph.size) { [] }
    @graph.each_with_index do |neighbors, u|
      neighbors.each { |v| transposed[v] << u }
    end
    transposed
  end

  def assign_component(u, label)
    @components[u] = label
    @transposed[u].each { |v| assign_component(v, label) unless @components[v] }
  end
end

def main
  n, m, *ends = $stdin.read.split.map(&:to_i)
  graph = Array.new(n) { [] }
  ends.each_slice(2).first(m).each { |u, v| graph[u] << v }

  partition = KosarajuScc.new(graph)

  puts partition.count
  puts partition.components.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
