# Algorytm Floyda-Warshalla: najkrótsze ścieżki między wszystkimi parami.
# Wejście: n i m, a potem m krawędzi skierowanych u v w.
# Wyjście: UJEMNY CYKL albo macierz odległości i ścieżka z 0 do n - 1.

# Zwraca odległości i następniki albo nil, gdy graf ma ujemny cykl.
def floyd_warshall(weights)
  n = weights.size
  distances = weights.map(&:dup)
  # Na ścieżce o jednej krawędzi następnikiem jest sam cel.
  successors = Array.new(n) { (0...n).to_a }
  n.times do |k|
    # Znamy już najlepsze ścieżki przez wierzchołki mniejsze niż k.
    return nil if distances[k][k].negative?

    n.times do |i|
      n.times do |j|
        candidate = distances[i][k] + distances[k][j]
        next unless candidate < distances[i][j]

        distances[i][j] = candidate
        successors[i][j] = successors[i][k]
      end
    end
  end
  [distances, successors]
end

# Cel musi być osiągalny ze źródła.
def restore_path(successors, source, target)
  path = [source]
  path << successors[path.last][target] until path.last == target
  path
end

def read_weights
  n, m, *edge_data = $stdin.read.split.map(&:to_i)
  weights = Array.new(n) { Array.new(n, Float::INFINITY) }
  n.times { |v| weights[v][v] = 0 }
  edge_data.each_slice(3).first(m).each do |u, v, weight|
    weights[u][v] = [weights[u][v], weight].min
  end
  weights
end

def main
  paths = floyd_warshall(read_weights)

  if paths.nil?
    puts "UJEMNY CYKL"
    return
  end
  distances, successors = paths
  distances.each do |row|
    puts row.map { |d| d.finite? ? d : "INF" }.join(" ")
  end
  target = distances.size - 1
  if distances[0][target].finite?
    puts restore_path(successors, 0, target).join(" ")
  else
    puts "BRAK"
  end
end

main if __FILE__ == $PROGRAM_NAME
