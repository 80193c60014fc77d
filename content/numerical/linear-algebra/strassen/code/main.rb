# Algorytm Strassena: mnoży dwie macierze kwadratowe liczb całkowitych.
# Wejście: n, a potem n wierszy macierzy A i n wierszy macierzy B.
# Wyjście: n wierszy iloczynu AB.

# Bloki o takim lub mniejszym boku taniej jest mnożyć z definicji.
THRESHOLD = 16

def add_blocks(a, b)
  a.zip(b).map { |left, right| left.zip(right).map(&:sum) }
end

def subtract_blocks(a, b)
  a.zip(b).map { |left, right| left.zip(right).map { |x, y| x - y } }
end

def multiply_naive(a, b)
  indexes = (0...a.size).to_a
  a.map do |row|
    indexes.map { |j| indexes.sum { |k| row[k] * b[k][j] } }
  end
end

# Część bloku wystającą poza macierz wypełnia zerami.
def copy_block(matrix, top, left, size)
  Array.new(size) do |i|
    Array.new(size) { |j| matrix.dig(top + i, left + j) || 0 }
  end
end

def split_blocks(matrix)
  half = matrix.size / 2
  corners = [0, half].product([0, half])
  corners.map { |top, left| copy_block(matrix, top, left, half) }
end

def join_blocks(c11, c12, c21, c22)
  (c11.zip(c12) + c21.zip(c22)).map { |left, right| left + right }
end

# Bok obu macierzy musi być potęgą dwójki.
def multiply_blocks(a, b)
  return multiply_naive(a, b) if a.size <= THRESHOLD

  a11, a12, a21, a22 = split_blocks(a)
  b11, b12, b21, b22 = split_blocks(b)

  m1 = multiply_blocks(add_blocks(a11, a22), add_blocks(b11, b22))
  m2 = multiply_blocks(add_blocks(a21, a22), b11)
  m3 = multiply_blocks(a11, subtract_blocks(b12, b22))
  m4 = multiply_blocks(a22, subtract_blocks(b21, b11))
  m5 = multiply_blocks(add_blocks(a11, a12), b22)
  m6 = multiply_blocks(subtract_blocks(a21, a11), add_blocks(b11, b12))
  m7 = multiply_blocks(subtract_blocks(a12, a22), add_blocks(b21, b22))

  c11 = add_blocks(subtract_blocks(add_blocks(m1, m4), m5), m7)
  c12 = add_blocks(m3, m5)
  c21 = add_blocks(m2, m4)
  c22 = add_blocks(subtract_blocks(m1, m2), add_blocks(m3, m6))
  join_blocks(c11, c12, c21, c22)
end

def strassen(a, b)
  # Dopisane zera nie zmieniają lewego górnego rogu iloczynu.
  size = 1
  size *= 2 while size < a.size
  padded_a = copy_block(a, 0, 0, size)
  padded_b = copy_block(b, 0, 0, size)
  copy_block(multiply_blocks(padded_a, padded_b), 0, 0, a.size)
end

def main
  n, *values = $stdin.read.split.map(&:to_i)
  rows = values.each_slice(n).to_a
  strassen(rows.take(n), rows.drop(n)).each { |row| puts row.join(' ') }
end

main if __FILE__ == $PROGRAM_NAME
