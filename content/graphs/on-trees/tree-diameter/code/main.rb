# Średnica i centrum drzewa: dwa przeszukiwania wszerz.
# Wejście: n, a potem n - 1 krawędzi u v.
# Wyjście: w trzech wierszach średnica, najdłuższa ścieżka i centrum.

# tree[u] to tablica sąsiadów wierzchołka u.
def find_diameter_path(tree)
  # Wierzchołek najdalszy od dowolnego startu kończy najdłuższą ścieżkę.
  endpoint = find_path_from_farthest(tree, 0).first
  find_path_from_farthest(tree, endpoint)
end

# Zwraca ścieżkę do source z najdalszego od niego wierzchołka.
def find_path_from_farthest(tree, source)
  previous = Array.new(tree.size)
  queue = [source]
  last = source
  until queue.empty?
    last = queue.shift
    tree[last].each do |v|
      # W drzewie jedynym odwiedzonym już sąsiadem jest poprzednik.
      next if v == previous[last]

      previous[v] = last
      queue << v
    end
  end
  # Kolejka wydaje wierzchołki według odległości: ostatni jest najdalszy.
  path = [last]
  path << previous[path.last] until path.last == source
  path
end

def find_center(diameter_path)
  length = diameter_path.size
  diameter_path[((length - 1) / 2)..(length / 2)]
end

def main
  n, *endpoints = $stdin.read.split.map(&:to_i)
  tree = Array.new(n) { [] }
  endpoints.each_slice(2) do |u, v|
    tree[u] << v
    tree[v] << u
  end

  path = find_diameter_path(tree)

  puts path.size - 1
  puts path.join(" ")
  puts find_center(path).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
