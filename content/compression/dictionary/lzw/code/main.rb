# Algorytm LZW z kodami 12-bitowymi: kompresja i dekompresja.
# Wejście: jeden wiersz znaków ASCII.
# Wyjście: kody fraz, a pod nimi zdekodowany tekst.

ALPHABET_SIZE = 256
MAX_CODE_COUNT = 4096

def encode_lzw(text)
  return [] if text.empty?

  # Kodowi frazy i znakowi przypisuje kod frazy o ten znak dłuższej.
  dictionary = {}
  codes = []
  current, *symbols = text.bytes
  symbols.each do |symbol|
    key = [current, symbol]
    if dictionary.key?(key)
      current = dictionary[key]
    else
      codes << current
      next_code = ALPHABET_SIZE + dictionary.size
      dictionary[key] = next_code if next_code < MAX_CODE_COUNT
      current = symbol
    end
  end
  codes << current
end

def decode_lzw(codes)
  phrases = Array.new(ALPHABET_SIZE, &:chr)
  previous = nil
  codes.each_with_object(+'') do |code, text|
    # Nieznany kod to poprzednia fraza i jej pierwszy znak.
    phrase = phrases.fetch(code) { previous + previous[0] }
    text << phrase
    if previous && phrases.size < MAX_CODE_COUNT
      phrases << (previous + phrase[0])
    end
    previous = phrase
  end
end

def main
  codes = encode_lzw($stdin.gets.to_s.chomp)
  puts codes.join(' ')
  puts decode_lzw(codes)
end

main if __FILE__ == $PROGRAM_NAME
