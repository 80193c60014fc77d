# Macierz rzadka w formacie CSR: budowa, odczyt, zapis i mnożenie przez wektor.
# Wejście: n, m, t, t trójek i j v, u, u przypisań, wektor x, q oraz q par i j.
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
    k = find_index(row, column)
    k < row_starts[row + 1] && columns[k] == column ? values[k] : 0
  end

  # Wpisanie zera usuwa element z tablic.
  def set_value(row, column, value)
    k = find_index(row, column)
    is_stored = get_value(row, column) != 0
    if is_stored && value != 0
      values[k] = value
    elsif is_stored
      columns.delete_at(k)
      values.delete_at(k)
      shift_rows_after(row, -1)
    elsif value != 0
      columns.insert(k, column)
      values.insert(k, value)
      shift_rows_after(row, 1)
    end
  end

  def multiply_vector(x)
    row_starts.each_cons(2).map do |start, finish|
      (start...finish).sum { |k| values[k] * x[columns[k]] }
    end
  end

  private

  # Zwraca indeks, pod którym element leży albo powinien zostać wstawiony.
  def find_index(row, column)
    indexes = row_starts[row]...row_starts[row + 1]
    indexes.bsearch { |k| columns[k] >= column } || indexes.end
  end

  def shift_rows_after(row, offset)
    ((row + 1)...row_starts.size).each { |i| row_starts[i] += offset }
  end
end

def main
  numbers = $stdin.read.split.map(&:to_i)
  row_count, column_count, entry_count = numbers.shift(3)
  entries = Array.new(entry_count) { Entry.new(*numbers.shift(3)) }
  matrix = SparseMatrix.new(row_count, entries)
  update_count = numbers.shift
  update_count.times { matrix.set_value(*numbers.shift(3)) }
  x = numbers.shift(column_count)
  puts matrix.row_starts.join(" ")
  puts matrix.columns.join(" ")
  puts matrix.values.join(" ")
  puts matrix.multiply_vector(x).join(" ")
  query_count = numbers.shift
  query_count.times { puts matrix.get_value(*numbers.shift(2)) }
end

main if __FILE__ == $PROGRAM_NAME
