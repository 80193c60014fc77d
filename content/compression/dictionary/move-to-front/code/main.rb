# Kodowanie Move-To-Front: zamienia znaki na indeksy i z powrotem.
# Wejście: wiersz z alfabetem (ASCII) i wiersz z tekstem nad tym alfabetem.
# Wyjście: indeksy liczone od 0, a pod nimi zdekodowany tekst.

# Pozostałe znaki zachowują wzajemną kolejność.
def move_to_front(symbols, index)
  symbols.unshift(symbols.delete_at(index))
end

def encode_mtf(alphabet, text)
  symbols = alphabet.chars
  text.each_char.map do |symbol|
    index = symbols.index(symbol)
    move_to_front(symbols, index)
    index
  end
end

def decode_mtf(alphabet, indexes)
  # Zaczynamy od tej samej listy co koder i powtarzamy jego ruchy.
  symbols = alphabet.chars
  indexes.each_with_object(+'') do |index, text|
    text << symbols[index]
    move_to_front(symbols, index)
  end
end

def main
  alphabet, text = $stdin.readlines(chomp: true)
  indexes = encode_mtf(alphabet, text.to_s)
  puts indexes.join(' ')
  puts decode_mtf(alphabet, indexes)
end

main if __FILE__ == $PROGRAM_NAME
