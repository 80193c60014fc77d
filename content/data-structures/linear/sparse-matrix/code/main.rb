# Macierz rzadka w formacie CSR: budowa, odczyt i mnożenie przez wektor.
# Wejście: n, m, t, potem t trójek i j v, wektor x, q oraz q par i j.
# Wyjście: trzy tablice CSR, iloczyn Ax i odczytane elementy.

Entry = Struct.new(:row, :column, :value) do
  def position
    [row, column]
  end
end

class SparseMatrix
  # Wiersz i zajmuje indeksy row_starts[i]...row_starts[i + 1].
  attr_reader :row_starts, :columns, :values

  def initialize(row_count, entries)
    @row_starts = Array.new(row_count + 1, 0)
    @columns = []
    @values = []
    # Po sortowaniu wpisy dotyczące tej samej komórki sąsiadują ze sobą.
    entries.sort_by(&:position).chunk(&:position).each do |(row, column), group|
      value = group.sum(&:value)
      next if value.zero?

      @columns << column
      @values << value
      @row_starts[row + 1] += 1
    end
    # Sumy prefiksowe zamieniają długości wierszy na ich początki.
    row_count.times { |row| @row_starts[row + 1] += @row_starts[row] }
  end

  def get_value(row, column)
    indexes = row_starts[row]...row_starts[row + 1]
    found = indexes.bsearch { |k| column <=> columns[k] }
    found ? values[found] : 0
  end

  def multiply_vector(x)
    row_starts.each_cons(2).map do |start, finish|
      (start...finish).sum { |k| values[k] * x[columns[k]] }
    end
  end
end

def main
  numbers = $stdin.read.split.map(&:to_i)
  row_count, column_count, entry_count = numbers.shift(3)
  entries = Array.new(entry_count) { Entry.new(*numbers.shift(3)) }
  x = numbers.shift(column_count)
  matrix = SparseMatrix.new(row_count, entries)
  puts matrix.row_starts.join(" ")
  puts matrix.columns.join(" ")
  puts matrix.values.join(" ")
  puts matrix.multiply_vector(x).join(" ")
  query_count = numbers.shift
  query_count.times { puts matrix.get_value(*numbers.shift(2)) }
end

main if __FILE__ == $PROGRAM_NAME
