# Metody Jacobiego i Gaussa-Seidla: iteracyjnie rozwiązują układ Ax = b.
# Wejście: n, dokładność, limit iteracji, a potem n wierszy macierzy [A | b].
# Wyjście: dla każdej z metod liczba iteracji i niewiadome albo BRAK.

# Większa zmiana oznacza rozbieżność: przerywamy przed przepełnieniem.
DIVERGENCE_LIMIT = 1e100

METHODS = %i[jacobi gauss_seidel].freeze

Solution = Struct.new(:x, :iteration_count)

def solve_iteratively(method, a, b, tolerance, max_iterations)
  indexes = b.each_index.to_a
  return nil if indexes.any? { |i| a[i][i].zero? }

  x = Array.new(b.size, 0.0)
  1.upto(max_iterations) do |iteration|
    # Jacobi czyta kopię sprzed iteracji, a Gauss-Seidel bieżące x.
    source = method == :jacobi ? x.dup : x
    max_change = 0.0
    a.each_with_index do |row, i|
      total = indexes.sum { |j| j == i ? 0.0 : row[j] * source[j] }
      value = (b[i] - total) / row[i]
      max_change = [max_change, (value - x[i]).abs].max
      return nil if max_change > DIVERGENCE_LIMIT

      x[i] = value
    end
    return Solution.new(x, iteration) if max_change < tolerance
  end
  nil
end

def format_solution(solution)
  values = solution.x.map { |value| format('%.6f', value) }
  [solution.iteration_count, *values].join(' ')
end

def main
  tokens = $stdin.read.split
  n = tokens.shift.to_i
  tolerance = tokens.shift.to_f
  max_iterations = tokens.shift.to_i
  rows = tokens.map(&:to_f).each_slice(n + 1)
  a = rows.map { |row| row.take(n) }
  b = rows.map(&:last)
  METHODS.each do |method|
    solution = solve_iteratively(method, a, b, tolerance, max_iterations)
    puts solution ? format_solution(solution) : 'BRAK'
  end
end

main if __FILE__ == $PROGRAM_NAME
