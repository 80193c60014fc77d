# Algorytm Dinica: maksymalny przepływ ze źródła s do ujścia t.
# Wejście: n, m, s i t, a potem m krawędzi skierowanych u v c.
# Wyjście: wartość przepływu, a pod nią przepływy na kolejnych krawędziach.

class Dinic
  def initialize(vertex_count)
    @adjacency = Array.new(vertex_count) { [] }
    # Krawędź e i przeciwna do niej e ^ 1 zajmują sąsiednie pozycje.
    @targets = []
    @residuals = []
    @levels = Array.new(vertex_count)
    @current = Array.new(vertex_count)
  end

  def add_edge(u, v, capacity)
    @adjacency[u] << @targets.size
    @adjacency[v] << (@targets.size + 1)
    @targets.push(v, u)
    @residuals.push(capacity, 0)
  end

  def find_max_flow(source, sink)
    value = 0
    while assign_levels(source, sink)
      @current.fill(0)
      while (amount = push_flow(source, sink, Float::INFINITY)).positive?
        value += amount
      end
    end
    value
  end

  # Przepływ na krawędzi to zapas jej krawędzi wstecznej.
  def flows
    @residuals.each_slice(2).map(&:last)
  end

  private

  def assign_levels(source, sink)
    @levels.fill(nil)
    @levels[source] = 0
    queue = [source]
    while (u = queue.shift)
      @adjacency[u].each do |e|
        v = @targets[e]
        next if @levels[v] || @residuals[e].zero?

        @levels[v] = @levels[u] + 1
        queue << v
      end
    end
    @levels[sink]&.positive?
  end

  # Zapełnia jedną ścieżkę sieci warstwowej. Zwraca 0, gdy jej nie ma.
  def push_flow(u, sink, limit)
    return limit if u == sink

    while (e = @adjacency[u][@current[u]])
      v = @targets[e]
      if @residuals[e].positive? && @levels[v] == @levels[u] + 1
        amount = push_flow(v, sink, [limit, @residuals[e]].min)
        if amount.positive?
          @residuals[e] -= amount
          @residuals[e ^ 1] += amount
          return amount
        end
      end
      # Ta krawędź nie przyda się już do końca fazy.
      @current[u] += 1
    end
    0
  end
end

def main
  n, m, source, sink, *edge_data = $stdin.read.split.map(&:to_i)
  network = Dinic.new(n)
  edge_data.each_slice(3).first(m).each { |edge| network.add_edge(*edge) }

  puts network.find_max_flow(source, sink)
  puts network.flows.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
