# Algorytm Floyda-Steinberga: oddaje szarości czarnymi i białymi pikselami.
# Wejście: obraz w tekstowym formacie PGM (P2).
# Wyjście: czarno-biały obraz PGM po rozproszeniu błędu.

# Zmienia obraz w miejscu.
def apply_floyd_steinberg!(image, max_value)
  width = image.first.size
  # Kolumna x ma indeks x + 1, a skrajne pola leżą poza obrazem.
  errors = Array.new(width + 2, 0.0)
  image.each do |row|
    next_errors = Array.new(width + 2, 0.0)
    row.each_index do |x|
      value = row[x] + errors[x + 1]
      row[x] = value < max_value / 2.0 ? 0 : max_value
      # Błąd dostaje prawy sąsiad i trzej dolni, licząc od lewej.
      error = value - row[x]
      errors[x + 2] += error * 7 / 16
      next_errors[x] += error * 3 / 16
      next_errors[x + 1] += error * 5 / 16
      next_errors[x + 2] += error / 16
    end
    errors = next_errors
  end
end

def main
  # Komentarz w pliku PGM trwa od znaku # do końca wiersza.
  tokens = $stdin.binmode.read.gsub(/#.*/, '').split
  width, height, max_value, *pixels = tokens.drop(1).map(&:to_i)
  image = pixels.each_slice(width).to_a
  apply_floyd_steinberg!(image, max_value)
  puts 'P2', "#{width} #{height}", max_value
  image.each { |row| puts row.join(' ') }
end

main if __FILE__ == $PROGRAM_NAME
