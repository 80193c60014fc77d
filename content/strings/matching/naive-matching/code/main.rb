# Naiwne wyszukiwanie wzorca: sprawdza każde jego położenie w tekście.
# Wejście: wiersz z tekstem i wiersz z niepustym wzorcem.
# Wyjście: liczba wystąpień, a pod nią ich indeksy.

def find_naive_matches(text, pattern)
  (0..(text.size - pattern.size)).select do |i|
    # Pierwsze j znaków wzorca pasuje do tekstu od indeksu i.
    j = 0
    j += 1 while j < pattern.size && text[i + j] == pattern[j]
    j == pattern.size
  end
end

def main
  text, pattern = $stdin.readlines(chomp: true)
  positions = find_naive_matches(text, pattern)
  puts positions.size
  puts positions.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
