# Nawiasowanie iloczynu macierzy: wybiera najtańszą kolejność mnożeń.
# Wejście: liczba macierzy n (co najmniej 1), a potem n + 1 wymiarów.
# Wyjście: najmniejsza liczba mnożeń, a pod nią iloczyn z nawiasami.

# Zwraca najmniejszy koszt i tabelę najlepszych cięć.
def find_matrix_chain_order(dimensions)
  n = dimensions.size - 1
  costs = Array.new(n) { Array.new(n, 0) }
  splits = Array.new(n) { Array.new(n) }
  # Przedział korzysta tylko z krótszych, więc te liczymy wcześniej.
  (2..n).each do |length|
    (0..n - length).each do |i|
      j = i + length - 1
      result_size = dimensions[i] * dimensions[j + 1]
      candidates = (i...j).map do |k|
        costs[i][k] + costs[k + 1][j] + (result_size * dimensions[k + 1])
      end
      costs[i][j] = candidates.min
      splits[i][j] = i + candidates.index(costs[i][j])
    end
  end
  [costs[0][n - 1], splits]
end

# Lewy czynnik iloczynu i..j kończy się na macierzy splits[i][j].
def format_product(splits, i, j)
  return "A#{i}" if i == j

  left = format_product(splits, i, splits[i][j])
  right = format_product(splits, splits[i][j] + 1, j)
  "(#{left} #{right})"
end

def main
  n, *dimensions = $stdin.read.split.map(&:to_i)
  cost, splits = find_matrix_chain_order(dimensions.first(n + 1))
  puts cost
  puts format_product(splits, 0, n - 1)
end

main if __FILE__ == $PROGRAM_NAME
