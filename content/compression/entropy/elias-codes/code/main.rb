# Kody Eliasa: gamma, delta i omega zapisują liczby bez separatorów.
# Wejście: n, a potem n dodatnich liczb całkowitych.
# Wyjście: dla każdego kodu wiersz bitów i wiersz odczytanych z nich liczb.
require 'stringio'

def encode_gamma(x)
  '0' * (x.bit_length - 1) + x.to_s(2)
end

def encode_delta(x)
  encode_gamma(x.bit_length) + x.to_s(2).delete_prefix('1')
end

def encode_omega(x)
  # Słowo rośnie od końca: każda grupa zapowiada długość następnej.
  codeword = +'0'
  while x > 1
    codeword.prepend(x.to_s(2))
    x = x.bit_length - 1
  end
  codeword
end

# Dokleja bit_count kolejnych bitów do wiodącej jedynki.
def read_number(reader, bit_count)
  "1#{reader.read(bit_count)}".to_i(2)
end

def decode_gamma(reader)
  zero_count = 0
  zero_count += 1 while reader.getc == '0'
  read_number(reader, zero_count)
end

def decode_delta(reader)
  read_number(reader, decode_gamma(reader) - 1)
end

def decode_omega(reader)
  x = 1
  # Jedynka otwiera następną grupę, a zero kończy słowo.
  x = read_number(reader, x) while reader.getc == '1'
  x
end

def print_round_trip(values, encoder, decoder)
  bits = values.map(&encoder).join
  reader = StringIO.new(bits)
  decoded = []
  decoded << decoder.call(reader) until reader.eof?
  puts bits, decoded.join(' ')
end

def main
  _n, *values = $stdin.read.split.map(&:to_i)
  print_round_trip(values, method(:encode_gamma), method(:decode_gamma))
  print_round_trip(values, method(:encode_delta), method(:decode_delta))
  print_round_trip(values, method(:encode_omega), method(:decode_omega))
end

main if __FILE__ == $PROGRAM_NAME
