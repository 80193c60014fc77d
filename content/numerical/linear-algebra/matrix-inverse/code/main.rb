# Macierz odwrotna: wyznacza ją metodą Gaussa-Jordana.
# Wejście: n, potem n wierszy po n liczb rzeczywistych.
# Wyjście: wiersze macierzy odwrotnej albo BRAK dla macierzy osobliwej.

# Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
EPSILON = 1e-11

# Próg zera każdej kolumny, proporcjonalny do jej największego modułu.
def compute_tolerances(a)
  a.transpose.map { |column| EPSILON * column.map(&:abs).max }
end

# Dla macierzy osobliwej zwraca `nil`.
def invert_matrix(matrix)
  n = matrix.size
  identity = Array.new(n) { |i| Array.new(n) { |j| i == j ? 1.0 : 0.0 } }
  a = matrix.zip(identity).map(&:flatten)
  tolerances = compute_tolerances(matrix)
  n.times do |k|
    pivot_row = (k...n).max_by { |i| a[i][k].abs }
    pivot = a[pivot_row][k]
    return nil if pivot.abs <= tolerances[k]

    a[k], a[pivot_row] = a[pivot_row], a[k]
    a[k].map! { |value| value.fdiv(pivot) }
    # Zerujemy kolumnę zarówno pod przekątną, jak i nad nią.
    a.each_with_index do |row, i|
      next if i == k

      multiplier = row[k]
      (k...row.size).each { |j| row[j] -= multiplier * a[k][j] }
    end
  end
  a.map { |row| row.drop(n) }
end

def main
  tokens = $stdin.read.split
  n = tokens.shift.to_i
  inverse = invert_matrix(tokens.map(&:to_f).each_slice(n).to_a)
  if inverse
    inverse.each do |row|
      puts row.map { |value| format('%.6f', value) }.join(' ')
    end
  else
    puts 'BRAK'
  end
end

main if __FILE__ == $PROGRAM_NAME
