# Algorytm Tarjana: wyznacza silnie spójne składowe jednym przeszukiwaniem.
# Wejście: n i m, a potem m krawędzi skierowanych u v.
# Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.

# Konstruktor znajduje składowe i numeruje je w kolejności zamykania.
class TarjanScc
  attr_reader :count, :components

  def initialize(graph)
    @graph = graph
    @entry_times = Array.new(graph.size)
    @low = Array.new(graph.size)
    @components = Array.new(graph.size)
    @stack = []
    @time = 0
    @count = 0
    graph.each_index { |u| visit_vertex(u) unless @entry_times[u] }
  end

  private

  def visit_vertex(u)
    @time += 1
    @entry_times[u] = @low[u] = @time
    @stack << u
    @graph[u].each do |v|
      if @entry_times[v].nil?
        visit_vertex(v)
        @low[u] = [@low[u], @low[v]].min
      elsif @components[v].nil?
        # Odwiedzony wierzchołek bez składowej leży na stosie.
        @low[u] = [@low[u], @entry_times[v]].min
      end
    end
    close_component(u) if @low[u] == @entry_times[u]
  end

  # Składową tworzy korzeń i wszystko, co leży na stosie nad nim.
  def close_component(root)
    @components[@stack.pop] = @count until @components[root]
    @count += 1
  end
end

def main
  n, m, *ends = $stdin.read.split.map(&:to_i)
  graph = Array.new(n) { [] }
  ends.each_slice(2).first(m).each { |u, v| graph[u] << v }

  partition = TarjanScc.new(graph)

  puts partition.count
  puts partition.components.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
