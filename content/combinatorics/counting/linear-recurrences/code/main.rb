# Rekurencja liniowa: oblicza odległy wyraz ciągu, potęgując macierz.
# Wejście: k, n i moduł, potem k współczynników i k wyrazów początkowych.
# Wyjście: reszta z dzielenia wyrazu o indeksie n przez moduł.

def solve_linear_recurrence(coefficients, initial_terms, n, modulus)
  k = coefficients.size
  # Jedynki nad przekątną przesuwają stan, a ostatni wiersz daje nowy wyraz.
  power = Array.new(k - 1) { |i| Array.new(k) { |j| j == i + 1 ? 1 : 0 } }
  power << coefficients.reverse.map { |value| value % modulus }
  state = initial_terms.map { |term| [term % modulus] }
  # Bity n idą od najmłodszego, a każdy następny oznacza dwa razy dłuższy skok.
  n.digits(2).each do |bit|
    state = multiply_matrices(power, state, modulus) if bit == 1
    power = multiply_matrices(power, power, modulus)
  end
  state[0][0]
end

def multiply_matrices(left, right, modulus)
  columns = right.transpose
  left.map do |row|
    columns.map { |column| row.zip(column).sum { |a, b| a * b } % modulus }
  end
end

def main
  k, n, modulus, *values = $stdin.read.split.map(&:to_i)
  puts solve_linear_recurrence(values[0, k], values[k, k], n, modulus)
end

main if __FILE__ == $PROGRAM_NAME
