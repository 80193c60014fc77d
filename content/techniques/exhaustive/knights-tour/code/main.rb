# Trasa skoczka: przeszukiwanie z nawrotami i regułą Warnsdorffa.
# Wejście: bok szachownicy n (do 30), wiersz i kolumna startu.
# Wyjście: plansza z numerami kolejnych pól trasy albo BRAK.

OFFSETS = [
  [-2, 1], [-1, 2], [1, 2], [2, 1], [2, -1], [1, -2], [-1, -2], [-2, -1]
].freeze

def list_exits(board, row, column)
  last = board.size - 1
  targets = OFFSETS.map { |dy, dx| [row + dy, column + dx] }
  targets.select do |y, x|
    y.between?(0, last) && x.between?(0, last) && board[y][x].zero?
  end
end

# Najpierw mniej wyjść, a przy remisie dalej od środka.
def list_moves(board, row, column)
  center = (board.size - 1) / 2.0
  list_exits(board, row, column).sort_by.with_index do |(y, x), index|
    squared_distance = (y - center)**2 + (x - center)**2
    # Indeks jest potrzebny, bo sort_by nie gwarantuje stabilności.
    [list_exits(board, y, x).size, -squared_distance, index]
  end
end

def extend_tour(board, row, column, step)
  board[row][column] = step
  return true if step == board.size**2

  list_moves(board, row, column).each do |move|
    return true if extend_tour(board, *move, step + 1)
    # Na pole bez wyjść nie da się wskoczyć później.
    break if list_exits(board, *move).empty?
  end
  board[row][column] = 0
  false
end

def find_knights_tour(n, row, column)
  # Przy nieparzystym boku trasa musi się zacząć na kolorze rogów.
  return if n.odd? && (row + column).odd?

  board = Array.new(n) { Array.new(n, 0) }
  board if extend_tour(board, row, column, 1)
end

def main
  n, row, column = $stdin.read.split.map(&:to_i)
  board = find_knights_tour(n, row, column)
  if board
    board.each { |numbers| puts numbers.join(' ') }
  else
    puts 'BRAK'
  end
end

main if __FILE__ == $PROGRAM_NAME
