# Mosty: znajduje krawędzie, których usunięcie rozdziela ich końce.
# Wejście: n i m, a potem m krawędzi nieskierowanych u v.
# Wyjście: liczba mostów i mosty w kolejności wczytania, po jednym w wierszu.

# Konstruktor przeszukuje graf i zostawia wynik w tablicy bridges.
class BridgeFinder
  attr_reader :bridges

  def initialize(n, edges)
    @graph = Array.new(n) { [] }
    edges.each_with_index do |(u, v), index|
      @graph[u] << [v, index]
      @graph[v] << [u, index]
    end
    @entry_times = Array.new(n)
    @low = Array.new(n)
    @is_bridge = Array.new(edges.size, false)
    @time = 0
    n.times { |u| visit_vertex(u, nil) unless @entry_times[u] }
    @bridges = edges.select.with_index { |_, index| @is_bridge[index] }
  end

  private

  def visit_vertex(u, parent_edge)
    @time += 1
    @entry_times[u] = @low[u] = @time
    @graph[u].each do |v, index|
      if @entry_times[v].nil?
        visit_vertex(v, index)
        @low[u] = [@low[u], @low[v]].min
        # Most: z poddrzewa v nie ma objazdu do u ani wyżej.
        @is_bridge[index] = @low[v] > @entry_times[u]
      elsif index != parent_edge
        # Druga krawędź do rodzica też jest objazdem.
        @low[u] = [@low[u], @entry_times[v]].min
      end
    end
  end
end

def main
  n, m, *ends = $stdin.read.split.map(&:to_i)
  edges = ends.each_slice(2).first(m)

  bridges = BridgeFinder.new(n, edges).bridges

  puts bridges.size
  bridges.each { |u, v| puts "#{u} #{v}" }
end

main if __FILE__ == $PROGRAM_NAME
