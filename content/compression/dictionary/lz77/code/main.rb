# Algorytm LZ77: kompresja z oknem przesuwnym i dekompresja.
# Wejście: rozmiar okna i limit długości dopasowania, niżej tekst (ASCII).
# Wyjście: trójki (odległość,długość,znak), a pod nimi zdekodowany tekst.

Token = Struct.new(:distance, :match_length, :symbol)

# Źródło może zachodzić na kodowany fragment.
def measure_match(text, source, target, limit)
  limit.times do |length|
    return length if text[source + length] != text[target + length]
  end
  limit
end

def encode_lz77(text, window_size, max_length)
  tokens = []
  i = 0
  while i < text.size
    # Ostatni znak tekstu zostawiamy na zamknięcie trójki.
    limit = [max_length, text.size - 1 - i].min
    best = Token.new(0, 0, text[i])
    1.upto([window_size, i].min) do |distance|
      length = measure_match(text, i - distance, i, limit)
      next if length <= best.match_length

      best = Token.new(distance, length, text[i + length])
    end
    tokens << best
    i += best.match_length + 1
  end
  tokens
end

def decode_lz77(tokens)
  symbols = []
  tokens.each do |token|
    # Po jednym znaku, bo kopia może czytać to, co sama dopisała.
    token.match_length.times { symbols << symbols[-token.distance] }
    symbols << token.symbol
  end
  symbols.join
end

def main
  window_size, max_length = $stdin.gets.split.map(&:to_i)
  tokens = encode_lz77($stdin.gets.to_s.chomp, window_size, max_length)
  puts tokens.map { |token| "(#{token.to_a.join(',')})" }.join(' ')
  puts decode_lz77(tokens)
end

main if __FILE__ == $PROGRAM_NAME
