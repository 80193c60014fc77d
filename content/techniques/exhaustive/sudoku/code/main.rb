# Sudoku: nawroty z wyborem pola o najmniejszej liczbie kandydatów.
# Wejście: 81 znaków planszy; 0 albo kropka oznacza puste pole.
# Wyjście: dziewięć wierszy rozwiązania albo BRAK.

class SudokuSolver
  def solve_sudoku(givens)
    @board = Array.new(81, 0)
    # Bit numer x mówi, że cyfra x jest już użyta.
    @row_masks = Array.new(9, 0)
    @column_masks = Array.new(9, 0)
    @block_masks = Array.new(9, 0)
    @board if place_givens(givens) && fill_board
  end

  private

  # Zwraca wiersz, kolumnę i blok pola o numerze od 0 do 80.
  def get_units(cell)
    row, column = cell.divmod(9)
    [row, column, row / 3 * 3 + column / 3]
  end

  def list_candidates(cell)
    row, column, block = get_units(cell)
    used = @row_masks[row] | @column_masks[column] | @block_masks[block]
    (1..9).select { |digit| used[digit].zero? }
  end

  # Wpisuje cyfrę w puste pole, a wywołana ponownie ją wymazuje.
  def toggle_digit(cell, digit)
    row, column, block = get_units(cell)
    @board[cell] = @board[cell].zero? ? digit : 0
    @row_masks[row] ^= 1 << digit
    @column_masks[column] ^= 1 << digit
    @block_masks[block] ^= 1 << digit
  end

  # Podane cyfry też mogą być ze sobą sprzeczne.
  def place_givens(givens)
    givens.each_with_index do |digit, cell|
      next if digit.zero?
      return false unless list_candidates(cell).include?(digit)

      toggle_digit(cell, digit)
    end
    true
  end

  def fill_board
    empty_cells = @board.each_index.select { |i| @board[i].zero? }
    return true if empty_cells.empty?

    # Pole bez kandydatów wygrywa i od razu wymusza nawrót.
    cell = empty_cells.min_by { |i| list_candidates(i).size }
    list_candidates(cell).each do |digit|
      toggle_digit(cell, digit)
      return true if fill_board

      toggle_digit(cell, digit)
    end
    false
  end
end

def main
  givens = $stdin.read.tr('.', '0').scan(/\d/).map(&:to_i)
  solution = SudokuSolver.new.solve_sudoku(givens)
  puts solution ? solution.each_slice(9).map(&:join) : 'BRAK'
end

main if __FILE__ == $PROGRAM_NAME
