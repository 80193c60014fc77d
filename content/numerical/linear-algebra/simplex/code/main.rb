# Algorytm sympleks: maksymalizuje cx przy warunkach Ax <= b oraz x >= 0.
# Wejście: n i m, potem n współczynników c oraz m wierszy macierzy [A | b].
# Wyjście: maksimum i wartości zmiennych albo BRAK, albo INF.

Solution = Struct.new(:status, :value, :x)

# Ostatni wiersz opisuje cel, a ostatnia kolumna prawe strony.
class Tableau
  EPSILON = 1e-9

  def initialize(a, b, c)
    @basis = Array.new(b.size) { |i| c.size + i }
    @rows = a.each_with_index.map do |row, i|
      slacks = Array.new(b.size) { |j| j == i ? 1.0 : 0.0 }
      [*row, *slacks, b[i]]
    end
    @rows << (c.map { |value| -value } + Array.new(b.size + 1, 0.0))
  end

  # Usuwa ujemne prawe strony, o ile warunki nie są sprzeczne.
  def make_feasible
    while (row = find_infeasible_row)
      column = find_negative_column(row)
      return false unless column

      apply_pivot(row, column)
    end
    true
  end

  # Dochodzi do optimum, o ile funkcja celu jest ograniczona.
  def maximize_objective
    while (column = find_negative_column(@rows.size - 1))
      row = find_leaving_row(column)
      return false unless row

      apply_pivot(row, column)
    end
    true
  end

  def objective_value
    @rows.last.last
  end

  def variable_value(variable)
    row = @basis.index(variable)
    row ? @rows[row].last : 0.0
  end

  private

  # Reguła Blanda: najmniejszy numer zmiennej chroni przed zapętleniem.
  def choose_by_bland(candidates)
    candidates.min_by { |i| @basis[i] }
  end

  def find_negative_column(row)
    @rows[row][...-1].index { |value| value < -EPSILON }
  end

  def find_infeasible_row
    choose_by_bland(@basis.each_index.select { |i| @rows[i].last < -EPSILON })
  end

  def find_leaving_row(column)
    candidates = @basis.each_index.select { |i| @rows[i][column] > EPSILON }
    ratios = candidates.to_h { |i| [i, @rows[i].last.fdiv(@rows[i][column])] }
    min_ratio = ratios.values.min
    choose_by_bland(candidates.select { |i| ratios[i] <= min_ratio + EPSILON })
  end

  def apply_pivot(row, column)
    pivot = @rows[row][column]
    pivot_row = @rows[row].map { |value| value.fdiv(pivot) }
    @rows.map! do |values|
      factor = values[column]
      Array.new(values.size) { |j| values[j] - (factor * pivot_row[j]) }
    end
    @rows[row] = pivot_row
    @basis[row] = column
  end
end

def simplex(a, b, c)
  tableau = Tableau.new(a, b, c)
  return Solution.new(:infeasible) unless tableau.make_feasible
  return Solution.new(:unbounded) unless tableau.maximize_objective

  x = Array.new(c.size) { |j| tableau.variable_value(j) }
  Solution.new(:optimal, tableau.objective_value, x)
end

def main
  tokens = $stdin.read.split
  n, m = tokens.shift(2).map(&:to_i)
  c = tokens.shift(n).map(&:to_f)
  rows = Array.new(m) { tokens.shift(n + 1).map(&:to_f) }
  solution = simplex(rows.map { |row| row.take(n) }, rows.map(&:last), c)
  case solution.status
  when :infeasible then puts 'BRAK'
  when :unbounded then puts 'INF'
  else
    puts format('%.6f', solution.value)
    puts solution.x.map { |value| format('%.6f', value) }.join(' ')
  end
end

main if __FILE__ == $PROGRAM_NAME
