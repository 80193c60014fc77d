# Gra w życie: oblicza kolejne pokolenia na planszy o sklejonych brzegach.
# Wejście: n, m, liczba pokoleń t, a potem n wierszy (# żywa, . martwa).
# Wyjście: plansza po t pokoleniach.

ALIVE = '#'.freeze
DEAD = '.'.freeze
OFFSETS = ([-1, 0, 1].product([-1, 0, 1]) - [[0, 0]]).freeze

def count_neighbors(board, row, column)
  n = board.size
  m = board[0].size
  # Wyrażenie -1 % n daje tu n - 1, więc sama reszta skleja brzegi.
  OFFSETS.count { |dr, dc| board[(row + dr) % n][(column + dc) % m] == ALIVE }
end

def compute_next_state(board, row, column)
  case count_neighbors(board, row, column)
  when 3 then ALIVE
  when 2 then board[row][column]
  else DEAD
  end
end

def simulate_life(board, generation_count)
  generation_count.times do
    # Nowa plansza zastępuje starą dopiero wtedy, gdy jest cała gotowa.
    board = board.map.with_index do |cells, row|
      cells.each_index.map { |column| compute_next_state(board, row, column) }
    end
  end
  board
end

def main
  _n, _m, generation_count, *rows = $stdin.read.split
  puts simulate_life(rows.map(&:chars), generation_count.to_i).map(&:join)
end

main if __FILE__ == $PROGRAM_NAME
