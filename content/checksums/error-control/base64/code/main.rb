# Base64: zamienia dowolne bajty na drukowalny tekst i z powrotem.
# Wejście: wiersz do zakodowania, potem ewentualne wiersze do zdekodowania.
# Wyjście: zapis Base64, potem odzyskane bajty (szesnastkowo) albo BRAK.

ALPHABET = [*'A'..'Z', *'a'..'z', *'0'..'9', '+', '/'].freeze
DIGIT_VALUES = ALPHABET.each_with_index.to_h.freeze

def encode_base64(data)
  text = +''
  data.bytes.each_slice(3) do |chunk|
    k = chunk.size
    x = chunk.each_with_index.sum { |byte, j| byte << (16 - (8 * j)) }
    # Grupa k bajtów daje k + 1 znaków alfabetu; reszta to dopełnienie.
    digits = (0..k).map { |j| ALPHABET[(x >> (18 - (6 * j))) & 63] }
    text << digits.join.ljust(4, '=')
  end
  text
end

# Dla niepoprawnego napisu zwraca nil.
def decode_base64(text)
  values = text.sub(/={1,2}\z/, '').chars.map(&DIGIT_VALUES)
  return nil unless (text.size % 4).zero? && values.all?

  data = []
  buffer = 0
  bit_count = 0
  values.each do |value|
    # Na odczyt czeka najwyżej 12 bitów, więc starsze odrzucamy.
    buffer = ((buffer << 6) | value) & 0xFFF
    bit_count += 6
    next if bit_count < 8

    bit_count -= 8
    data << ((buffer >> bit_count) & 0xFF)
  end
  data.pack('C*')
end

def main
  puts encode_base64($stdin.binmode.gets.to_s.chomp)
  $stdin.readlines(chomp: true).reject(&:empty?).each do |text|
    data = decode_base64(text)
    puts data ? data.unpack1('H*') : 'BRAK'
  end
end

main if __FILE__ == $PROGRAM_NAME
