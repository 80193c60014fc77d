# Mnożenie macierzy: oblicza iloczyn dwóch macierzy liczb całkowitych.
# Wejście: n, m, p, potem wierszami macierze A (n x m) i B (m x p).
# Wyjście: iloczyn AB, n wierszy po p liczb.

def multiply_matrices(a, b)
  # Kolumny B wyznaczamy raz, bo potrzebuje ich każdy wiersz A.
  columns = b.transpose
  a.map do |row|
    columns.map do |column|
      row.each_index.sum { |k| row[k] * column[k] }
    end
  end
end

def main
  n, m, p, *values = $stdin.read.split.map(&:to_i)
  a = values.take(n * m).each_slice(m).to_a
  b = values.drop(n * m).each_slice(p).to_a
  multiply_matrices(a, b).each { |row| puts row.join(' ') }
end

main if __FILE__ == $PROGRAM_NAME
