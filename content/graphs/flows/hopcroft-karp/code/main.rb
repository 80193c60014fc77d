# Algorytm Hopcrofta-Karpa: najliczniejsze skojarzenie w grafie dwudzielnym.
# Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
# Wyjście: liczba par, a potem pary u v, każda w osobnym wierszu.

class HopcroftKarp
  # graph[u] to prawi sąsiedzi lewego wierzchołka u.
  def initialize(graph, right_count)
    @graph = graph
    @partners = Array.new(right_count)
    @levels = Array.new(graph.size)
    # Lewe wierzchołki, które są jeszcze wolne.
    @roots = graph.each_index.to_a
  end

  # Zwraca pary prawych wierzchołków (`nil` dla wolnych).
  def find_matching
    while (last_level = assign_levels)
      @roots.reject! { |u| try_augment(u, last_level) }
    end
    @partners.dup
  end

  private

  # Zwraca pierwszą warstwę, która ma wolnego sąsiada.
  def assign_levels
    @levels.fill(nil)
    @roots.each { |root| @levels[root] = 0 }
    queue = @roots.dup
    while (u = queue.shift)
      @graph[u].each do |v|
        partner = @partners[v]
        return @levels[u] if partner.nil?
        next if @levels[partner]

        @levels[partner] = @levels[u] + 1
        queue << partner
      end
    end
    nil
  end

  def try_augment(u, last_level)
    level = @levels[u]
    # Do każdego wierzchołka wchodzimy najwyżej raz na fazę.
    @levels[u] = nil
    @graph[u].each do |v|
      if (partner = @partners[v])
        next unless level < last_level && @levels[partner] == level + 1
        next unless try_augment(partner, last_level)
      end
      @partners[v] = u
      return true
    end
    false
  end
end

def main
  left_count, right_count, m, *endpoints = $stdin.read.split.map(&:to_i)
  graph = Array.new(left_count) { [] }
  endpoints.each_slice(2).first(m).each { |u, v| graph[u] << v }

  partners = HopcroftKarp.new(graph, right_count).find_matching

  pairs = partners.each_with_index.filter_map { |u, v| "#{u} #{v}" if u }
  puts pairs.size, pairs
end

main if __FILE__ == $PROGRAM_NAME
