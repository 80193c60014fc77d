# Domknięcie przechodnie grafu skierowanego: algorytm Warshalla na bitach.
# Wejście: n i m, a potem m krawędzi skierowanych u v.
# Wyjście: macierz osiągalności, n wierszy po n zer i jedynek.

# Wiersz macierzy jest liczbą, której bit j odpowiada kolumnie j.
def transitive_closure(adjacency)
  reachable = adjacency.dup
  reachable.each_index do |k|
    reachable.each_index do |i|
      # Kto dochodzi do k, dojdzie wszędzie tam, dokąd dochodzi k.
      reachable[i] |= reachable[k] if reachable[i][k] == 1
    end
  end
  reachable
end

def main
  n, m, *edge_data = $stdin.read.split.map(&:to_i)
  adjacency = Array.new(n, 0)
  edge_data.each_slice(2).first(m).each { |u, v| adjacency[u] |= 1 << v }

  transitive_closure(adjacency).each do |row|
    puts Array.new(n) { |j| row[j] }.join(" ")
  end
end

main if __FILE__ == $PROGRAM_NAME
