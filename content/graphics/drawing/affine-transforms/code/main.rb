# Przekształcenia afiniczne: składa je w jedną macierz i przelicza punkty.
# Wejście: k i n, k przekształceń (T e f, S a d, H b, R stopnie), n par x y.
# Wyjście: dwa górne wiersze macierzy, a potem przekształcone punkty.

IDENTITY = [[1, 0, 0], [0, 1, 0], [0, 0, 1]].freeze

def create_translation(dx, dy)
  [[1, 0, dx], [0, 1, dy], [0, 0, 1]]
end

def create_scaling(scale_x, scale_y)
  [[scale_x, 0, 0], [0, scale_y, 0], [0, 0, 1]]
end

def create_shear(factor)
  [[1, factor, 0], [0, 1, 0], [0, 0, 1]]
end

def create_rotation(degrees)
  radians = degrees * Math::PI / 180
  sine = Math.sin(radians)
  cosine = Math.cos(radians)
  [[cosine, -sine, 0], [sine, cosine, 0], [0, 0, 1]]
end

# Punkt jest kolumną, więc późniejszy ruch stoi w iloczynie po lewej stronie.
def compose_transforms(first, second)
  columns = first.transpose
  second.map do |row|
    columns.map { |column| row.zip(column).sum { |a, b| a * b } }
  end
end

def transform_point(matrix, x, y)
  matrix.first(2).map { |a, b, offset| a * x + b * y + offset }
end

def read_transform(tokens)
  symbol = tokens.shift
  case symbol
  when 'T' then create_translation(tokens.shift.to_f, tokens.shift.to_f)
  when 'S' then create_scaling(tokens.shift.to_f, tokens.shift.to_f)
  when 'H' then create_shear(tokens.shift.to_f)
  when 'R' then create_rotation(tokens.shift.to_f)
  else raise ArgumentError, "Unknown transform symbol: #{symbol}"
  end
end

def print_row(values)
  puts values.map { |value| format('%.4f', value) }.join(' ')
end

def main
  tokens = $stdin.read.split
  transform_count, point_count = tokens.shift(2).map(&:to_i)
  matrix = IDENTITY
  transform_count.times do
    matrix = compose_transforms(matrix, read_transform(tokens))
  end
  matrix.first(2).each { |row| print_row(row) }
  point_count.times do
    x, y = tokens.shift(2).map(&:to_f)
    print_row(transform_point(matrix, x, y))
  end
end

main if __FILE__ == $PROGRAM_NAME
