# Problem 2-SAT: wartości zmiennych z silnie spójnych składowych grafu.
# Wejście: n i m, a potem m klauzul a b (liczba ujemna oznacza negację).
# Wyjście: NIE albo TAK, a pod nim wartości zmiennych (0 lub 1).
require "set"

# Zwraca nil, gdy formuła jest niespełnialna.
def solve_two_sat(n, clauses)
  # Kluczami są same literały, więc negacją wierzchołka v jest -v.
  literals = (1..n).flat_map { |x| [x, -x] }
  graph = literals.to_h { |literal| [literal, []] }
  clauses.each do |a, b|
    graph[-a] << b
    graph[-b] << a
  end
  components = find_components(graph)
  return nil if (1..n).any? { |x| components[x] == components[-x] }

  (1..n).map { |x| components[x] > components[-x] }
end

# Algorytm Kosaraju: numeruje składowe w porządku topologicznym.
def find_components(graph)
  visited = Set.new
  order = []
  graph.each_key { |u| visit_vertex(graph, u, visited, order) }
  components = {}
  component_count = 0
  order.reverse_each do |u|
    next if components.key?(u)

    assign_component(graph, u, component_count, components)
    component_count += 1
  end
  components
end

def visit_vertex(graph, u, visited, order)
  return unless visited.add?(u)

  graph[u].each { |v| visit_vertex(graph, v, visited, order) }
  order << u
end

def assign_component(graph, u, component, components)
  components[u] = component
  # Graf odwrócony: poprzedniki u to negacje sąsiadów negacji u.
  graph[-u].each do |v|
    next if components.key?(-v)

    assign_component(graph, -v, component, components)
  end
end

def main
  n, m, *literals = $stdin.read.split.map(&:to_i)

  values = solve_two_sat(n, literals.each_slice(2).first(m))

  if values
    puts "TAK"
    puts values.map { |value| value ? 1 : 0 }.join(" ")
  else
    puts "NIE"
  end
end

main if __FILE__ == $PROGRAM_NAME
