# Optymalne drzewo poszukiwań z przyspieszeniem Knutha.
# Wejście: n, a potem częstości kluczy 0, 1, ..., n - 1.
# Wyjście: najmniejszy koszt, a pod nim klucze drzewa w kolejności preorder.

# Zwraca koszt drzewa i jego klucze w kolejności preorder.
def find_optimal_bst(frequencies)
  n = frequencies.size
  prefix_sums = [0]
  # Pole [i][j] opisuje drzewo z kluczy od i do j - 1.
  costs = Array.new(n + 1) { Array.new(n + 1, 0) }
  roots = Array.new(n + 1) { Array.new(n + 1) }
  frequencies.each_with_index do |frequency, i|
    prefix_sums << (prefix_sums.last + frequency)
    costs[i][i + 1] = frequency
    roots[i][i + 1] = i
  end
  (2..n).each do |length|
    (0..n - length).each do |i|
      j = i + length
      weight = prefix_sums[j] - prefix_sums[i]
      # Korzeń leży między korzeniami przedziałów krótszych o klucz.
      candidates = roots[i][j - 1].upto(roots[i + 1][j])
      root = candidates.min_by { |k| costs[i][k] + costs[k + 1][j] }
      costs[i][j] = weight + costs[i][root] + costs[root + 1][j]
      roots[i][j] = root
    end
  end
  [costs[0][n], collect_preorder(roots, 0, n)]
end

def collect_preorder(roots, i, j)
  return [] if i == j

  root = roots[i][j]
  left = collect_preorder(roots, i, root)
  right = collect_preorder(roots, root + 1, j)
  [root, *left, *right]
end

def main
  n, *frequencies = $stdin.read.split.map(&:to_i)
  cost, preorder = find_optimal_bst(frequencies.first(n))
  puts cost
  puts preorder.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
