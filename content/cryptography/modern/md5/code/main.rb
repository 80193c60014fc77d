# MD5: oblicza 128-bitowy skrót wiadomości. Kod służy do nauki.
# Wejście: jeden wiersz, traktowany jako bajty UTF-8.
# Wyjście: skrót zapisany 32 cyframi szesnastkowymi.

BLOCK_SIZE = 64
WORD_MASK = 0xFFFFFFFF
SHIFTS = [
  [7, 12, 17, 22], [5, 9, 14, 20], [4, 11, 16, 23], [6, 10, 15, 21]
].freeze
CONSTANTS = Array.new(64) { |i| (Math.sin(i + 1).abs * (2**32)).floor }.freeze

def rotate_left(word, shift)
  ((word << shift) | (word >> (32 - shift))) & WORD_MASK
end

def pad_message(message)
  # Oprócz zer dochodzi 9 bajtów: znacznik końca i długość w bitach.
  zero_count = -(message.bytesize + 9) % BLOCK_SIZE
  bit_count = [8 * message.bytesize].pack('Q<')
  message.b + "\x80".b + ("\0" * zero_count) + bit_count
end

def compress_block(state, words)
  a, b, c, d = state
  CONSTANTS.each_with_index do |constant, i|
    f, g =
      case i / 16
      when 0 then [(b & c) | (~b & d), i]
      when 1 then [(d & b) | (~d & c), (5 * i) + 1]
      when 2 then [b ^ c ^ d, (3 * i) + 5]
      else [c ^ (b | ~d), 7 * i]
      end
    # Negacja daje liczbę ujemną, ale maska zostawia właściwe 32 bity.
    total = (a + f + constant + words[g % 16]) & WORD_MASK
    rotated = rotate_left(total, SHIFTS[i / 16][i % 4])
    a, b, c, d = d, (b + rotated) & WORD_MASK, b, c
  end
  state.zip([a, b, c, d]).map { |pair| pair.sum & WORD_MASK }
end

def compute_md5(message)
  state = [0x67452301, 0xEFCDAB89, 0x98BADCFE, 0x10325476]
  # Format V to słowo 32-bitowe zapisane od najmłodszego bajtu.
  pad_message(message).unpack('V*').each_slice(16) do |words|
    state = compress_block(state, words)
  end
  state.pack('V4')
end

def main
  message = $stdin.binmode.gets.to_s.chomp
  puts compute_md5(message).unpack1('H*')
end

main if __FILE__ == $PROGRAM_NAME
