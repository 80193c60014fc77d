# SHA-256: oblicza 256-bitowy skrót wiadomości. Kod służy do nauki.
# Wejście: jeden wiersz, traktowany jako bajty UTF-8.
# Wyjście: skrót zapisany 64 cyframi szesnastkowymi.

BLOCK_SIZE = 64
ROUND_COUNT = 64
WORD_MASK = 0xFFFFFFFF

def find_primes(count)
  primes = (2..).lazy.select do |candidate|
    (2..Integer.sqrt(candidate)).none? { |divisor| (candidate % divisor).zero? }
  end
  primes.first(count)
end

# Zwraca pierwsze 32 bity po przecinku.
def extract_fraction(root)
  ((root % 1) * (2**32)).floor
end

PRIMES = find_primes(ROUND_COUNT).freeze
INITIAL_STATE =
  PRIMES.first(8).map { |prime| extract_fraction(Math.sqrt(prime)) }.freeze
CONSTANTS = PRIMES.map { |prime| extract_fraction(Math.cbrt(prime)) }.freeze

def rotate_right(word, shift)
  ((word >> shift) | (word << (32 - shift))) & WORD_MASK
end

def pad_message(message)
  # Oprócz zer dochodzi 9 bajtów: znacznik końca i długość w bitach.
  zero_count = -(message.bytesize + 9) % BLOCK_SIZE
  bit_count = [8 * message.bytesize].pack('Q>')
  message.b + "\x80".b + ("\0" * zero_count) + bit_count
end

def expand_block(block)
  w = block.dup
  while w.size < ROUND_COUNT
    x, y = w.values_at(-15, -2)
    s0 = rotate_right(x, 7) ^ rotate_right(x, 18) ^ (x >> 3)
    s1 = rotate_right(y, 17) ^ rotate_right(y, 19) ^ (y >> 10)
    w.push((w[-16] + w[-7] + s0 + s1) & WORD_MASK)
  end
  w
end

def compress_block(state, block)
  a, b, c, d, e, f, g, h = state
  CONSTANTS.zip(expand_block(block)) do |constant, word|
    s0 = rotate_right(a, 2) ^ rotate_right(a, 13) ^ rotate_right(a, 22)
    s1 = rotate_right(e, 6) ^ rotate_right(e, 11) ^ rotate_right(e, 25)
    choice = (e & f) ^ (~e & g)
    majority = (a & b) ^ (a & c) ^ (b & c)
    t1 = h + s1 + choice + constant + word
    t2 = s0 + majority
    e, f, g, h = (d + t1) & WORD_MASK, e, f, g
    a, b, c, d = (t1 + t2) & WORD_MASK, a, b, c
  end
  # Bez dodania starego stanu kompresję znanego bloku dałoby się cofnąć.
  state.zip([a, b, c, d, e, f, g, h]).map { |pair| pair.sum & WORD_MASK }
end

def compute_sha256(message)
  state = INITIAL_STATE
  # Format N to słowo 32-bitowe zapisane od najstarszego bajtu.
  pad_message(message).unpack('N*').each_slice(16) do |block|
    state = compress_block(state, block)
  end
  state.pack('N8')
end

def main
  message = $stdin.binmode.gets.to_s.chomp
  puts compute_sha256(message).unpack1('H*')
end

main if __FILE__ == $PROGRAM_NAME
