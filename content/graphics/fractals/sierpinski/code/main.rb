# Trójkąt i dywan Sierpińskiego: maluje fraktal na kwadratowej planszy.
# Wejście: litera T (trójkąt) albo D (dywan) i stopień n.
# Wyjście: plansza, na której # to kratka zamalowana, a kropka to pusta.

# Bok musi być potęgą dwójki. Prawa górna ćwiartka zostaje pusta.
def fill_triangle(board, row, column, size)
  if size == 1
    board[row][column] = '#'
  else
    half = size / 2
    fill_triangle(board, row, column, half)
    fill_triangle(board, row + half, column, half)
    fill_triangle(board, row + half, column + half, half)
  end
end

# Bok musi być potęgą trójki. Środkowy z dziewięciu kwadratów zostaje pusty.
def fill_carpet(board, row, column, size)
  if size == 1
    board[row][column] = '#'
  else
    third = size / 3
    [0, 1, 2].repeated_permutation(2) do |i, j|
      next if i == 1 && j == 1

      fill_carpet(board, row + i * third, column + j * third, third)
    end
  end
end

def main
  shape, level = $stdin.read.split
  size = (shape == 'T' ? 2 : 3)**level.to_i
  board = Array.new(size) { '.' * size }
  if shape == 'T'
    fill_triangle(board, 0, 0, size)
  else
    fill_carpet(board, 0, 0, size)
  end
  puts board
end

main if __FILE__ == $PROGRAM_NAME
