# Metoda Otsu: dobiera próg i zamienia obraz na czarno-biały.
# Wejście: obraz w tekstowym formacie PGM (P2).
# Wyjście: czarno-biały obraz PGM z progiem t w komentarzu.

def find_otsu_threshold(pixels, max_value)
  histogram = Array.new(max_value + 1, 0)
  pixels.each { |value| histogram[value] += 1 }
  total_sum = pixels.sum
  dark_count = dark_sum = 0
  scores = histogram.each_with_index.map do |count, t|
    # Klasa ciemna obejmuje jasności od 0 do t włącznie.
    dark_count += count
    dark_sum += t * count
    light_count = pixels.size - dark_count
    light_sum = total_sum - dark_sum
    next 0 if dark_count.zero? || light_count.zero?

    difference = dark_count * light_sum - light_count * dark_sum
    Rational(difference**2, dark_count * light_count)
  end
  # Z równie dobrych progów wybieramy najmniejszy.
  scores.index(scores.max)
end

def main
  # Komentarz w pliku PGM trwa od znaku # do końca wiersza.
  tokens = $stdin.binmode.read.gsub(/#.*/, '').split
  width, height, max_value, *pixels = tokens.drop(1).map(&:to_i)
  threshold = find_otsu_threshold(pixels, max_value)
  binary = pixels.map { |value| value <= threshold ? 0 : max_value }
  puts 'P2', "# t = #{threshold}", "#{width} #{height}", max_value
  binary.each_slice(width) { |row| puts row.join(' ') }
end

main if __FILE__ == $PROGRAM_NAME
