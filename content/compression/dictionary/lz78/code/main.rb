# Algorytm LZ78: dzieli tekst na frazy i odtwarza go z ich opisów.
# Wejście: jeden wiersz znaków ASCII.
# Wyjście: pary (numer frazy,znak), a pod nimi zdekodowany tekst.

def encode_lz78(text)
  dictionary = {}
  tokens = []
  # Numer dopasowanej frazy; 0 to fraza pusta.
  prefix = 0
  text.each_char.with_index do |symbol, i|
    token = [prefix, symbol]
    # Ostatni znak zamyka parę nawet wtedy, gdy fraza jest znana.
    if dictionary.key?(token) && i < text.size - 1
      prefix = dictionary[token]
    else
      tokens << token
      dictionary[token] = tokens.size
      prefix = 0
    end
  end
  tokens
end

def decode_lz78(tokens)
  # Frazę pamiętamy jako początek i długość w odtworzonym tekście.
  phrases = [[0, 0]]
  tokens.each_with_object(+'') do |(prefix, symbol), text|
    start, length = phrases[prefix]
    phrases << [text.size, length + 1]
    text << text[start, length] << symbol
  end
end

def main
  tokens = encode_lz78($stdin.gets.to_s.chomp)
  puts tokens.map { |prefix, symbol| "(#{prefix},#{symbol})" }.join(' ')
  puts decode_lz78(tokens)
end

main if __FILE__ == $PROGRAM_NAME
