# Algorytm Kuhna: najliczniejsze skojarzenie w grafie dwudzielnym.
# Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
# Wyjście: liczba par, a pod nią para każdego prawego wierzchołka lub -1.

# graph[u] to prawi sąsiedzi u. Zwraca pary prawych wierzchołków (lub `nil`).
def find_maximum_matching(graph, right_count)
  partners = Array.new(right_count)
  graph.each_index { |u| try_augment(graph, u, partners, {}) }
  partners
end

def try_augment(graph, u, partners, visited)
  graph[u].each do |v|
    next if visited[v]

    visited[v] = true
    # Zajęte v dostaniemy, jeśli jego para znajdzie inne miejsce.
    if partners[v].nil? || try_augment(graph, partners[v], partners, visited)
      partners[v] = u
      return true
    end
  end
  false
end

def main
  left_count, right_count, m, *endpoints = $stdin.read.split.map(&:to_i)
  graph = Array.new(left_count) { [] }
  endpoints.each_slice(2).first(m).each { |u, v| graph[u] << v }

  partners = find_maximum_matching(graph, right_count)

  puts partners.compact.size
  puts partners.map { |u| u || -1 }.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
