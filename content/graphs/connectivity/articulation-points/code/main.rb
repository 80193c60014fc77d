# Punkty artykulacji: znajduje wierzchołki, których usunięcie dzieli składową.
# Wejście: n i m, a potem m krawędzi nieskierowanych u v.
# Wyjście: liczba punktów artykulacji, a pod nią ich numery, rosnąco.

# Konstruktor przeszukuje graf i zostawia wynik w tablicy points.
class ArticulationPointFinder
  attr_reader :points

  def initialize(graph)
    @graph = graph
    @entry_times = Array.new(graph.size)
    @low = Array.new(graph.size)
    @is_articulation = Array.new(graph.size, false)
    @time = 0
    graph.each_index { |u| visit_vertex(u, nil) unless @entry_times[u] }
    @points = graph.each_index.select { |u| @is_articulation[u] }
  end

  private

  def visit_vertex(u, parent)
    @time += 1
    @entry_times[u] = @low[u] = @time
    child_count = 0
    @graph[u].each do |v|
      if @entry_times[v].nil?
        child_count += 1
        visit_vertex(v, u)
        @low[u] = [@low[u], @low[v]].min
        # Poddrzewo v odpada, gdy żadna jego krawędź nie sięga ponad u.
        @is_articulation[u] = true if @low[v] >= @entry_times[u]
      elsif v != parent
        @low[u] = [@low[u], @entry_times[v]].min
      end
    end
    # Ponad korzeń nie sięga nic, więc decyduje liczba dzieci.
    @is_articulation[u] = child_count >= 2 if parent.nil?
  end
end

def main
  n, m, *ends = $stdin.read.split.map(&:to_i)
  graph = Array.new(n) { [] }
  ends.each_slice(2).first(m).each do |u, v|
    graph[u] << v
    graph[v] << u
  end

  points = ArticulationPointFinder.new(graph).points

  puts points.size
  puts points.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
