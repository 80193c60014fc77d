# Eliminacja Gaussa: rozwiązuje układ n równań liniowych z n niewiadomymi.
# Wejście: n, potem n wierszy: współczynniki i wyraz wolny równania.
# Wyjście: niewiadome, BRAK (układ sprzeczny) albo INF (nieoznaczony).

# Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
EPSILON = 1e-11

# Próg zera każdej kolumny, proporcjonalny do jej największego modułu.
def compute_tolerances(a)
  a.transpose.map { |column| EPSILON * column.map(&:abs).max }
end

# Sprowadza macierz do postaci schodkowej i zwraca rząd jej lewej części.
def gaussian_elimination(a, tolerances)
  n = a.size
  rank = 0
  n.times do |k|
    # Największy element główny daje mnożniki o module najwyżej 1.
    pivot_row = (rank...n).max_by { |i| a[i][k].abs }
    next if a[pivot_row][k].abs <= tolerances[k]

    a[rank], a[pivot_row] = a[pivot_row], a[rank]
    a.drop(rank + 1).each do |row|
      multiplier = row[k].fdiv(a[rank][k])
      (k..n).each { |j| row[j] -= multiplier * a[rank][j] }
    end
    rank += 1
  end
  rank
end

# Wymaga postaci schodkowej o rzędzie n.
def substitute_back(a)
  n = a.size
  x = Array.new(n)
  (n - 1).downto(0) do |i|
    known_sum = (i + 1...n).sum { |j| a[i][j] * x[j] }
    x[i] = (a[i][n] - known_sum).fdiv(a[i][i])
  end
  x
end

# Wiersze bez elementu głównego to równania postaci 0 = c.
def consistent?(a, rank, tolerance)
  a.drop(rank).all? { |row| row.last.abs <= tolerance }
end

def main
  tokens = $stdin.read.split
  n = tokens.shift.to_i
  a = tokens.map(&:to_f).each_slice(n + 1).to_a
  tolerances = compute_tolerances(a)
  rank = gaussian_elimination(a, tolerances)
  if rank < n
    puts consistent?(a, rank, tolerances[n]) ? 'INF' : 'BRAK'
  else
    puts substitute_back(a).map { |value| format('%.6f', value) }.join(' ')
  end
end

main if __FILE__ == $PROGRAM_NAME
