# Wyrównywanie histogramu: rozkłada jasności pikseli na całą skalę.
# Wejście: obraz w tekstowym formacie PGM (P2).
# Wyjście: obraz PGM o wyrównanym histogramie.

def equalize_histogram(pixels, max_value)
  histogram = pixels.tally
  darkest = pixels.min
  brighter_count = pixels.size - histogram[darkest]
  # W jednolitym obrazie nie ma czego rozsuwać.
  return pixels.dup if brighter_count.zero?

  table = Array.new(max_value + 1, 0)
  rank = 0
  (darkest + 1).upto(max_value) do |v|
    # Liczymy piksele o jasności najwyżej v, pomijając najciemniejsze.
    rank += histogram.fetch(v, 0)
    table[v] = Rational(max_value * rank, brighter_count).round
  end
  pixels.map { |value| table[value] }
end

def main
  # Komentarz w pliku PGM trwa od znaku # do końca wiersza.
  tokens = $stdin.binmode.read.gsub(/#.*/, '').split
  width, height, max_value, *pixels = tokens.drop(1).map(&:to_i)
  equalized = equalize_histogram(pixels, max_value)
  puts 'P2', "#{width} #{height}", max_value
  equalized.each_slice(width) { |row| puts row.join(' ') }
end

main if __FILE__ == $PROGRAM_NAME
