# Metoda węgierska: najtańszy przydział różnych kolumn do wierszy tabeli.
# Wejście: n i m (n <= m), a potem n wierszy po m kosztów.
# Wyjście: najmniejszy koszt, a pod nim kolumny kolejnych wierszy.

class Hungarian
  attr_reader :column_of_row

  def initialize(costs)
    m = costs.empty? ? 0 : costs.first.size
    @costs = costs
    @u = Array.new(costs.size, 0)
    @v = Array.new(m, 0)
    @column_of_row = Array.new(costs.size)
    @row_of_column = Array.new(m)
    @previous_rows = Array.new(m)
    costs.each_index { |row| augment_matching(find_free_column(row)) }
  end

  private

  def find_free_column(start_row)
    # Zapas nieodwiedzonej kolumny: jej najmniejszy koszt zredukowany
    # w odwiedzonych wierszach.
    slack = @v.each_index.to_h { |j| [j, Float::INFINITY] }
    visited_columns = []
    row = start_row
    while row
      relax_row(row, slack)
      column = slack.keys.min_by { |j| slack[j] }
      delta = slack.delete(column)
      shift_potentials(start_row, visited_columns, delta)
      slack.transform_values! { |value| value - delta }
      visited_columns << column
      row = @row_of_column[column]
    end
    visited_columns.last
  end

  def relax_row(row, slack)
    slack.each do |j, value|
      reduced_cost = @costs[row][j] - @u[row] - @v[j]
      next unless reduced_cost < value

      slack[j] = reduced_cost
      @previous_rows[j] = row
    end
  end

  # Zmiana potencjałów tworzy nowe zero i zachowuje zera w parach.
  def shift_potentials(start_row, visited_columns, delta)
    @u[start_row] += delta
    visited_columns.each do |j|
      @u[@row_of_column[j]] += delta
      @v[j] -= delta
    end
  end

  # Wiersze ze ścieżki biorą nowe kolumny i zwalniają dotychczasowe.
  def augment_matching(column)
    while column
      row = @previous_rows[column]
      released_column = @column_of_row[row]
      @column_of_row[row] = column
      @row_of_column[column] = row
      column = released_column
    end
  end
end

def main
  n, m, *cells = $stdin.read.split.map(&:to_i)
  costs = Array.new(n) { cells.shift(m) }

  columns = Hungarian.new(costs).column_of_row

  total_cost = costs.zip(columns).sum { |row_costs, j| row_costs[j] }
  puts total_cost
  puts columns.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
