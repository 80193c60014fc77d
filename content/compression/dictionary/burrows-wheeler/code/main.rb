# Transformata Burrowsa-Wheelera i transformata odwrotna.
# Wejście: jeden wiersz znaków ASCII.
# Wyjście: ostatnia kolumna, numer wiersza z oryginałem, odtworzony tekst.

# Zwraca początki posortowanych przesunięć; przy remisie rosnąco.
def sort_rotations(text)
  rank = text.bytes
  h = 1
  while h < text.size
    # Klucz fragmentu długości 2h to rangi obu połówek, po 32 bity.
    keys = rank.zip(rank.rotate(h)).map { |left, right| (left << 32) | right }
    rank_by_key = keys.uniq.sort.each_with_index.to_h
    rank = keys.map { |key| rank_by_key[key] }
    h *= 2
  end
  rank.each_index.sort_by { |start| [rank[start], start] }
end

def encode_bwt(text)
  return ['', 0] if text.empty?

  order = sort_rotations(text)
  [order.map { |start| text[start - 1] }.join, order.index(0)]
end

def decode_bwt(last_column, primary_index)
  # Grupowanie zachowuje kolejność wierszy o równych znakach.
  buckets = (0...last_column.size).group_by { |j| last_column[j] }
  next_rows = buckets.keys.sort.flat_map { |symbol| buckets[symbol] }

  text = +''
  row = primary_index
  last_column.size.times do
    row = next_rows[row]
    text << last_column[row]
  end
  text
end

def main
  last_column, primary_index = encode_bwt($stdin.gets.to_s.chomp)
  puts last_column, primary_index, decode_bwt(last_column, primary_index)
end

main if __FILE__ == $PROGRAM_NAME
