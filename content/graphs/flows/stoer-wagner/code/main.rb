# Algorytm Stoera-Wagnera: minimalny przekrój grafu nieskierowanego.
# Wejście: n >= 2 i m, a potem m krawędzi u v w o nieujemnych wagach.
# Wyjście: waga przekroju, a pod nią wierzchołki jednej z jego stron.

Cut = Struct.new(:weight, :side)

# graph to symetryczna macierz wag.
def stoer_wagner(graph)
  weights = graph.map(&:dup)
  # Pierwotne wierzchołki zawarte w każdym z tych, które pozostały.
  groups = graph.each_index.to_h { |v| [v, [v]] }
  cuts = []
  while groups.size > 1
    s, t, cut_weight = run_phase(weights, groups.keys)
    cuts << Cut.new(cut_weight, groups[t].sort)
    # Lżejszy przekrój nie rozdziela s i t, więc wolno je skleić.
    groups[s].concat(groups.delete(t))
    groups.each_key do |v|
      weights[s][v] += weights[t][v]
      weights[v][s] = weights[s][v]
    end
  end
  cuts.min_by(&:weight)
end

# Zwraca dwa ostatnio wybrane wierzchołki i wagę przekroju fazy.
def run_phase(weights, vertices)
  attachments = Array.new(weights.size, 0)
  remaining = vertices.dup
  order = []
  until remaining.empty?
    u = remaining.max_by { |v| attachments[v] }
    order << remaining.delete(u)
    remaining.each { |v| attachments[v] += weights[u][v] }
  end
  s, t = order.last(2)
  [s, t, attachments[t]]
end

def main
  n, m, *edge_data = $stdin.read.split.map(&:to_i)
  graph = Array.new(n) { Array.new(n, 0) }
  edge_data.each_slice(3).first(m).each do |u, v, weight|
    graph[u][v] += weight
    graph[v][u] += weight
  end

  cut = stoer_wagner(graph)

  puts cut.weight
  puts cut.side.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
