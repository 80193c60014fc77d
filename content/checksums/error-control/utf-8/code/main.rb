# UTF-8: koduje punkty kodowe i dekoduje bajty, sprawdzając ich poprawność.
# Wejście: q, a potem q poleceń, np. „K U+0142” (koduj), „D C582” (dekoduj).
# Wyjście: dla K bajty, dla D punkty kodowe; BRAK dla niepoprawnych danych.

# Prefiks bajtu początkowego dla każdej długości zapisu.
PREFIXES = { 1 => 0x00, 2 => 0xC0, 3 => 0xE0, 4 => 0xF0 }.freeze

def get_encoded_length(code_point)
  case code_point
  when 0x0..0x7F then 1
  when 0x80..0x7FF then 2
  when 0x800..0xD7FF, 0xE000..0xFFFF then 3
  when 0x10000..0x10FFFF then 4
  else raise EncodingError, "invalid code point #{code_point}"
  end
end

def get_declared_length(lead)
  case lead
  when 0x00..0x7F then 1
  when 0xC0..0xDF then 2
  when 0xE0..0xEF then 3
  when 0xF0..0xF7 then 4
  else raise EncodingError, "invalid lead byte #{lead}"
  end
end

def encode_utf8(code_point)
  length = get_encoded_length(code_point)
  bytes = []
  # Bajty kontynuacji biorą po sześć bitów, zaczynając od najmłodszych.
  (length - 1).times do
    bytes.unshift(0x80 | (code_point & 0x3F))
    code_point >>= 6
  end
  bytes.unshift(PREFIXES[length] | code_point)
end

def decode_utf8(bytes)
  code_points = []
  start = 0
  while start < bytes.size
    length = get_declared_length(bytes[start])
    code_point = bytes[start] - PREFIXES[length]
    (start + 1).upto(start + length - 1) do |i|
      unless (0x80..0xBF).cover?(bytes[i])
        raise EncodingError, "missing continuation byte at index #{i}"
      end

      code_point = (code_point << 6) | (bytes[i] & 0x3F)
    end
    # Poprawny jest tylko najkrótszy zapis danego numeru.
    if get_encoded_length(code_point) != length
      raise EncodingError, "overlong encoding at index #{start}"
    end

    code_points << code_point
    start += length
  end
  code_points
end

def answer_query(command, argument)
  if command == 'K'
    bytes = encode_utf8(argument.delete_prefix('U+').hex)
    bytes.map { |byte| format('%02X', byte) }.join
  else
    code_points = decode_utf8([argument].pack('H*').bytes)
    code_points.map { |code_point| format('U+%04X', code_point) }.join(' ')
  end
rescue EncodingError
  'BRAK'
end

def main
  $stdin.read.split.drop(1).each_slice(2) do |command, argument|
    puts answer_query(command, argument)
  end
end

main if __FILE__ == $PROGRAM_NAME
