# Problem n hetmanów: zlicza ustawienia, przeszukując z nawrotami.
# Wejście: n (co najmniej 1).
# Wyjście: liczba rozwiązań, a pod nią pierwsze z nich albo BRAK.

class QueensSolver
  def initialize(n)
    @n = n
    @queens = Array.new(n, 0)
    @used_columns = Array.new(n, false)
    # Przekątną wyznacza suma albo różnica współrzędnych pola.
    @used_sums = Array.new(2 * n - 1, false)
    @used_differences = Array.new(2 * n - 1, false)
  end

  # Zwraca liczbę rozwiązań i pierwsze z nich.
  def solve_queens
    @solution_count = 0
    @first_solution = nil
    place_queens(0)
    [@solution_count, @first_solution]
  end

  private

  def place_queens(row)
    if row == @n
      @first_solution ||= @queens.dup
      @solution_count += 1
      return
    end
    @n.times do |column|
      s = row + column
      d = row - column + @n - 1
      next if @used_columns[column] || @used_sums[s] || @used_differences[d]

      @queens[row] = column
      @used_columns[column] = @used_sums[s] = @used_differences[d] = true
      place_queens(row + 1)
      # Nawrót: zwalniamy kolumnę i obie przekątne.
      @used_columns[column] = @used_sums[s] = @used_differences[d] = false
    end
  end
end

def main
  count, columns = QueensSolver.new($stdin.read.to_i).solve_queens
  puts count
  puts columns ? columns.join(' ') : 'BRAK'
end

main if __FILE__ == $PROGRAM_NAME
