# Filtr splotowy: zastępuje każdy piksel ważoną sumą jego otoczenia.
# Wejście: obraz PGM (P2), nieparzyste k i maska k na k.
# Wyjście: przefiltrowany obraz PGM.

def compute_weighted_sum(image, kernel, y, x)
  radius = kernel.size / 2
  sum = 0
  # Odejmowanie indeksów obraca maskę o 180 stopni, a ich przycinanie
  # powiela piksele z brzegu obrazu.
  kernel.each_with_index do |weights, i|
    row = image[(y + radius - i).clamp(0, image.size - 1)]
    weights.each_with_index do |weight, j|
      sum += weight * row[(x + radius - j).clamp(0, row.size - 1)]
    end
  end
  sum
end

def convolve_image(image, kernel, max_value)
  divisor = [kernel.sum(&:sum), 1].max
  Array.new(image.size) do |y|
    Array.new(image[y].size) do |x|
      sum = compute_weighted_sum(image, kernel, y, x)
      sum.fdiv(divisor).round.clamp(0, max_value)
    end
  end
end

def main
  # Komentarz w pliku PGM trwa od znaku # do końca wiersza.
  tokens = $stdin.binmode.read.gsub(/#.*/, '').split
  width, height, max_value, *numbers = tokens.drop(1).map(&:to_i)
  image = Array.new(height) { numbers.shift(width) }
  k = numbers.shift
  kernel = Array.new(k) { numbers.shift(k) }
  puts 'P2', "#{width} #{height}", max_value
  convolve_image(image, kernel, max_value).each { |row| puts row.join(' ') }
end

main if __FILE__ == $PROGRAM_NAME
