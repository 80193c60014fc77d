# Funkcja Z: długość wspólnego prefiksu napisu i każdego jego sufiksu.
# Wejście: wiersz małych liter, być może pusty.
# Wyjście: tablica Z w jednym wierszu; Z[0] to długość napisu.

def compute_z_function(text)
  return [] if text.empty?

  symbols = text.codepoints
  n = symbols.size
  z = [n]
  # Okno [left, right) to kopia prefiksu, która sięga najdalej w prawo.
  left = right = 0
  (1...n).each do |i|
    # Wcześniejszemu wynikowi wolno ufać tylko do brzegu okna.
    length = i < right ? [z[i - left], right - i].min : 0
    length += 1 while i + length < n && symbols[length] == symbols[i + length]
    z << length
    if i + length > right
      left = i
      right = i + length
    end
  end
  z
end

def main
  puts compute_z_function($stdin.read.strip).join(' ')
end

main if __FILE__ == $PROGRAM_NAME
