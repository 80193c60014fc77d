# Przeszukiwanie w głąb: obchodzi cały graf, notując czasy wejścia i wyjścia.
# Wejście: n i m, a potem m krawędzi skierowanych u v.
# Wyjście: kolejność wejść, czasy wejścia i czasy wyjścia w trzech wierszach.

# Konstruktor przeszukuje graf i zostawia wynik w trzech tablicach.
class Dfs
  attr_reader :order, :entry_times, :exit_times

  def initialize(graph)
    @graph = graph
    @order = []
    @entry_times = Array.new(graph.size)
    @exit_times = Array.new(graph.size)
    @time = 0
    graph.each_index { |u| visit_vertex(u) unless @entry_times[u] }
  end

  private

  def visit_vertex(u)
    # Oznaczamy u przed pętlą, żeby nie wejść do niego ponownie po cyklu.
    @time += 1
    @entry_times[u] = @time
    @order << u
    @graph[u].each { |v| visit_vertex(v) unless @entry_times[v] }
    @time += 1
    @exit_times[u] = @time
  end
end

def main
  n, m, *ends = $stdin.read.split.map(&:to_i)
  graph = Array.new(n) { [] }
  ends.each_slice(2).first(m).each { |u, v| graph[u] << v }

  search = Dfs.new(graph)

  puts search.order.join(" ")
  puts search.entry_times.join(" ")
  puts search.exit_times.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
