# Transformata kosinusowa: koduje i dekoduje bloki obrazu tak jak JPEG.
# Wejście: jakość od 1 do 100, a potem obraz PGM (P2) o jasnościach do 255.
# Wyjście: wiersz współczynników na każdy blok i odtworzony obraz PGM.

SIZE = 8
LEVEL_SHIFT = 128
BASE_STEPS = [
  [16, 11, 10, 16, 24, 40, 51, 61],
  [12, 12, 14, 19, 26, 58, 60, 55],
  [14, 13, 16, 24, 40, 57, 69, 56],
  [14, 17, 22, 29, 51, 87, 80, 62],
  [18, 22, 37, 56, 68, 109, 103, 77],
  [24, 35, 55, 64, 81, 104, 113, 92],
  [49, 64, 78, 87, 103, 121, 120, 101],
  [72, 92, 95, 98, 112, 100, 103, 99]
].freeze
INDEXES = (0...SIZE).to_a.freeze

BASIS = INDEXES.map do |k|
  scale = Math.sqrt((k.zero? ? 1.0 : 2.0) / SIZE)
  INDEXES.map do |j|
    scale * Math.cos(((2 * j) + 1) * k * Math::PI / (2 * SIZE))
  end
end.freeze

# Nieparzyste przekątne biegną w dół, a parzyste w górę.
ZIGZAG = INDEXES.product(INDEXES).sort_by do |u, v|
  [u + v, (u + v).odd? ? u : v]
end.freeze

# Wynik jest transponowany, więc drugie wywołanie przekształci kolumny.
def transform_rows(block, inverse)
  matrix = inverse ? BASIS.transpose : BASIS
  matrix.map do |weights|
    block.map { |row| INDEXES.sum { |j| weights[j] * row[j] } }
  end
end

def dct(block, inverse: false)
  transform_rows(transform_rows(block, inverse), inverse)
end

# Margines 1e-9 zaokrągla w górę także połówki obliczone z niedomiarem.
def round_half_up(value)
  (value + 0.5 + 1e-9).floor
end

def compute_step(u, v, quality)
  percent = quality < 50 ? 5000 / quality : 200 - (2 * quality)
  (((BASE_STEPS[u][v] * percent) + 50) / 100).clamp(1, 255)
end

def encode_block(image, top, left, quality)
  # Poza obrazem powtarzamy skrajne piksele.
  block = INDEXES.map do |y|
    row = image.fetch(top + y, image.last)
    INDEXES.map { |x| row.fetch(left + x, row.last) - LEVEL_SHIFT }
  end
  f = dct(block)
  code = ZIGZAG.map do |u, v|
    round_half_up(f[u][v] / compute_step(u, v, quality))
  end
  code.pop while code.size > 1 && code.last.zero?
  code
end

def decode_block(code, image, top, left, quality)
  f = Array.new(SIZE) { Array.new(SIZE, 0) }
  code.zip(ZIGZAG) do |value, (u, v)|
    f[u][v] = value * compute_step(u, v, quality)
  end
  image[top, SIZE].zip(dct(f, inverse: true)) do |row, values|
    values.take(row.size - left).each_with_index do |value, x|
      row[left + x] = round_half_up(value + LEVEL_SHIFT).clamp(0, 255)
    end
  end
end

def main
  # Komentarz w pliku PGM trwa od znaku # do końca wiersza.
  tokens = $stdin.binmode.read.gsub(/#.*/, '').split
  quality, width, height = tokens.values_at(0, 2, 3).map(&:to_i)
  image = tokens.drop(5).map(&:to_i).each_slice(width).to_a
  decoded = Array.new(height) { Array.new(width, 0) }
  0.step(height - 1, SIZE) do |top|
    0.step(width - 1, SIZE) do |left|
      code = encode_block(image, top, left, quality)
      puts code.join(' ')
      decode_block(code, decoded, top, left, quality)
    end
  end
  puts 'P2', "#{width} #{height}", 255
  decoded.each { |row| puts row.join(' ') }
end

main if __FILE__ == $PROGRAM_NAME
