# Kolorowanie grafu: zachłannie, od największych stopni (algorytm LF).
# Wejście: n i m, a potem m krawędzi nieskierowanych u v.
# Wyjście: liczba kolorów i kolory wierzchołków; BRAK, gdy graf ma pętlę.
require "set"

def color_graph(graph)
  # Wierzchołek z pętlą musiałby różnić się kolorem od samego siebie.
  return if graph.each_index.any? { |u| graph[u].include?(u) }

  # sort_by nie jest stabilne, więc remisy rozstrzygamy jawnie numerem.
  order = graph.each_index.sort_by { |u| [-graph[u].size, u] }
  colors = Array.new(graph.size)
  order.each do |u|
    neighbor_colors = graph[u].to_set { |v| colors[v] }
    colors[u] = (1..).find { |color| !neighbor_colors.include?(color) }
  end
  colors
end

def main
  n, m, *ends = $stdin.read.split.map(&:to_i)
  graph = Array.new(n) { [] }
  ends.each_slice(2).first(m).each do |u, v|
    graph[u] << v
    graph[v] << u
  end

  colors = color_graph(graph)

  if colors
    puts colors.max
    puts colors.join(" ")
  else
    puts "BRAK"
  end
end

main if __FILE__ == $PROGRAM_NAME
