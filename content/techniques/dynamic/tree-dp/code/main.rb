# Programowanie dynamiczne na drzewie: zbiór niezależny o największej wadze.
# Wejście: n (co najmniej 1), wagi n wierzchołków i n - 1 krawędzi u v.
# Wyjście: największa suma wag, a pod nią wybrane wierzchołki, rosnąco.

ROOT = 0

# Zwraca wagę najcięższego zbioru niezależnego i jego wierzchołki.
def find_independent_set(neighbors, weights)
  order, parents = root_tree(neighbors)
  with_vertex = weights.dup
  without_vertex = Array.new(weights.size, 0)
  # Od liści: gdy u dolicza się do rodzica, ma już sumy swoich dzieci.
  order.drop(1).reverse_each do |u|
    with_vertex[parents[u]] += without_vertex[u]
    without_vertex[parents[u]] += [with_vertex[u], without_vertex[u]].max
  end

  # Od korzenia: wybór ma tylko dziecko pominiętego rodzica.
  selected = Array.new(weights.size, false)
  order.each do |u|
    next if u != ROOT && selected[parents[u]]

    selected[u] = with_vertex[u] > without_vertex[u]
  end
  weight = [with_vertex[ROOT], without_vertex[ROOT]].max
  [weight, selected.each_index.select { |v| selected[v] }]
end

# Zwraca kolejność przeszukiwania wszerz i rodziców wierzchołków.
def root_tree(neighbors)
  order = [ROOT]
  parents = Array.new(neighbors.size)
  neighbors.size.times do |i|
    v = order[i]
    neighbors[v].each do |u|
      next if u == parents[v]

      parents[u] = v
      order << u
    end
  end
  [order, parents]
end

def main
  n, *numbers = $stdin.read.split.map(&:to_i)
  weights = numbers.shift(n)
  neighbors = Array.new(n) { [] }
  numbers.each_slice(2) do |u, v|
    neighbors[u] << v
    neighbors[v] << u
  end

  weight, vertices = find_independent_set(neighbors, weights)

  puts weight
  puts vertices.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
