# Bit parzystości: zabezpiecza i sprawdza wiersze oraz kolumny bloku bitów.
# Wejście: r, potem r słów danych i r + 1 wierszy odebranego bloku.
# Wyjście: blok do wysłania, potem nieparzyste wiersze i kolumny odebranego.

def compute_parity(bits)
  # Każda jedynka odwraca wynik, a zero go nie zmienia.
  bits.reduce(0, :^)
end

def encode_block(words)
  rows = words.map { |word| [*word, compute_parity(word)] }
  # Ostatni wiersz obejmuje też kolumnę dopisanych bitów.
  rows << rows.transpose.map { |column| compute_parity(column) }
end

def find_odd_indexes(words)
  words.each_index.select { |i| compute_parity(words[i]) == 1 }
end

def read_block(row_count)
  Array.new(row_count) { gets.strip.chars.map(&:to_i) }
end

def print_indexes(indexes)
  puts indexes.empty? ? 'BRAK' : indexes.join(' ')
end

def main
  word_count = gets.to_i
  puts encode_block(read_block(word_count)).map(&:join)
  received = read_block(word_count + 1)
  print_indexes(find_odd_indexes(received))
  print_indexes(find_odd_indexes(received.transpose))
end

main if __FILE__ == $PROGRAM_NAME
