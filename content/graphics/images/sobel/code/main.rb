# Operator Sobela: wyznacza siłę krawędzi w każdym pikselu obrazu.
# Wejście: obraz w tekstowym formacie PGM (P2).
# Wyjście: obraz PGM z długościami gradientu podzielonymi przez 4.

WEIGHTS_BY_OFFSET = { -1 => 1, 0 => 2, 1 => 1 }.freeze

# Powielamy skrajne piksele, żeby brzeg obrazu nie udawał krawędzi.
def get_pixel(image, y, x)
  row = image[y.clamp(0, image.size - 1)]
  row[x.clamp(0, row.size - 1)]
end

def compute_magnitude(image, y, x)
  gx = WEIGHTS_BY_OFFSET.sum do |i, weight|
    weight * (get_pixel(image, y + i, x + 1) - get_pixel(image, y + i, x - 1))
  end
  gy = WEIGHTS_BY_OFFSET.sum do |i, weight|
    weight * (get_pixel(image, y + 1, x + i) - get_pixel(image, y - 1, x + i))
  end
  Math.sqrt(gx * gx + gy * gy)
end

def apply_sobel(image, max_value)
  Array.new(image.size) do |y|
    Array.new(image[y].size) do |x|
      # Dzielimy przez sumę wag 1 + 2 + 1, by wrócić do skali jasności.
      strength = compute_magnitude(image, y, x) / 4
      [strength.round, max_value].min
    end
  end
end

def main
  # Komentarz w pliku PGM trwa od znaku # do końca wiersza.
  tokens = $stdin.binmode.read.gsub(/#.*/, '').split
  width, height, max_value, *pixels = tokens.drop(1).map(&:to_i)
  image = pixels.each_slice(width).to_a
  puts 'P2', "#{width} #{height}", max_value
  apply_sobel(image, max_value).each { |row| puts row.join(' ') }
end

main if __FILE__ == $PROGRAM_NAME
