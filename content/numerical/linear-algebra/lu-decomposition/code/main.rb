# Rozkład LU: znajduje PA = LU i rozwiązuje wiele układów Ax = b.
# Wejście: n i q, potem n wierszy macierzy A oraz q wektorów b.
# Wyjście: permutacja, wspólna tablica L i U oraz q rozwiązań albo BRAK.

# Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
EPSILON = 1e-11

# Próg zera każdej kolumny, proporcjonalny do jej największego modułu.
def compute_tolerances(a)
  a.transpose.map { |column| EPSILON * column.map(&:abs).max }
end

# Zastępuje macierz czynnikami: L pod przekątną, U na niej i nad nią.
# Zwraca permutację wierszy albo `nil` dla macierzy osobliwej.
def decompose_lu(a)
  n = a.size
  permutation = (0...n).to_a
  tolerances = compute_tolerances(a)
  n.times do |k|
    r = (k...n).max_by { |i| a[i][k].abs }
    return nil if a[r][k].abs <= tolerances[k]

    # Zamieniamy całe wiersze, razem z zapisanymi mnożnikami.
    a[k], a[r] = a[r], a[k]
    permutation[k], permutation[r] = permutation[r], permutation[k]
    a.drop(k + 1).each do |row|
      row[k] = row[k].fdiv(a[k][k])
      (k + 1...n).each { |j| row[j] -= row[k] * a[k][j] }
    end
  end
  permutation
end

def solve_system(lu, permutation, b)
  n = lu.size
  x = b.values_at(*permutation)
  # W przód: Ly = Pb. Wektor y powstaje w tablicy x.
  n.times do |i|
    x[i] -= (0...i).sum { |j| lu[i][j] * x[j] }
  end
  # Wstecz: Ux = y.
  (n - 1).downto(0) do |i|
    known_sum = (i + 1...n).sum { |j| lu[i][j] * x[j] }
    x[i] = (x[i] - known_sum).fdiv(lu[i][i])
  end
  x
end

def print_vector(vector)
  puts vector.map { |value| format('%.6f', value) }.join(' ')
end

def main
  tokens = $stdin.read.split
  n, q = tokens.shift(2).map(&:to_i)
  rows = tokens.map(&:to_f).each_slice(n).to_a
  a = rows.first(n)
  permutation = decompose_lu(a)
  if permutation
    puts permutation.join(' ')
    a.each { |row| print_vector(row) }
    rows.last(q).each { |b| print_vector(solve_system(a, permutation, b)) }
  else
    puts 'BRAK'
  end
end

main if __FILE__ == $PROGRAM_NAME
