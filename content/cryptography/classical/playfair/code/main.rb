# Szyfr Playfaira: zamienia pary liter według kwadratu. Kod służy do nauki.
# Wejście: hasło, q, a potem q poleceń `E tekst` lub `D szyfrogram`.
# Wyjście: dla każdego polecenia pary liter rozdzielone spacjami.

ALPHABET = 'ABCDEFGHIKLMNOPQRSTUVWXYZ'.freeze
SIDE = 5
ENCRYPT_STEP = 1
DECRYPT_STEP = SIDE - 1

def normalize_text(text)
  text.delete('^A-Za-z').upcase.tr('J', 'I')
end

# Zwraca 25 liter kwadratu, wiersz po wierszu.
def build_square(key)
  (normalize_text(key) + ALPHABET).chars.uniq.join
end

def split_pairs(letters)
  remaining = letters.chars
  pairs = []
  until remaining.empty?
    first = remaining.shift
    filler = first == 'X' ? 'Q' : 'X'
    # Wypełniacz nie zużywa litery tekstu.
    needs_filler = remaining.empty? || remaining.first == first
    second = needs_filler ? filler : remaining.shift
    pairs << (first + second)
  end
  pairs
end

def substitute_pair(square, pair, step)
  row1, column1 = square.index(pair[0]).divmod(SIDE)
  row2, column2 = square.index(pair[1]).divmod(SIDE)
  if row1 == row2
    column1 = (column1 + step) % SIDE
    column2 = (column2 + step) % SIDE
  elsif column1 == column2
    row1 = (row1 + step) % SIDE
    row2 = (row2 + step) % SIDE
  else
    column1, column2 = column2, column1
  end
  square[(row1 * SIDE) + column1] + square[(row2 * SIDE) + column2]
end

def apply_playfair(text, square, step)
  pairs = split_pairs(normalize_text(text))
  pairs.map { |pair| substitute_pair(square, pair, step) }
end

def main
  $stdin.set_encoding(Encoding::UTF_8)
  square = build_square($stdin.gets)
  query_count = $stdin.gets.to_i
  query_count.times do
    line = $stdin.gets
    step = line.start_with?('E') ? ENCRYPT_STEP : DECRYPT_STEP
    puts apply_playfair(line[1..], square, step).join(' ')
  end
end

main if __FILE__ == $PROGRAM_NAME
