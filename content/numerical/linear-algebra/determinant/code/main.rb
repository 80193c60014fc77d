# Wyznacznik macierzy: oblicza go eliminacją Gaussa.
# Wejście: n, potem n wierszy po n liczb rzeczywistych.
# Wyjście: wyznacznik z sześcioma cyframi po kropce.

# Nadpisuje podaną macierz.
def compute_determinant(a)
  n = a.size
  determinant = 1.0
  n.times do |k|
    pivot_row = (k...n).max_by { |i| a[i][k].abs }
    # Progu nie stosujemy: mały czynnik nie oznacza małego iloczynu.
    return 0.0 if a[pivot_row][k].zero?

    if pivot_row != k
      a[k], a[pivot_row] = a[pivot_row], a[k]
      determinant = -determinant
    end
    determinant *= a[k][k]
    # Odejmowanie wielokrotności wiersza zachowuje wyznacznik.
    (k + 1...n).each do |i|
      multiplier = a[i][k].fdiv(a[k][k])
      (k...n).each { |j| a[i][j] -= multiplier * a[k][j] }
    end
  end
  determinant
end

def main
  tokens = $stdin.read.split
  n = tokens.shift.to_i
  a = tokens.map(&:to_f).each_slice(n).to_a
  puts format('%.6f', compute_determinant(a))
end

main if __FILE__ == $PROGRAM_NAME
