# ChaCha20: szyfruje albo odszyfrowuje wiadomość. Kod służy do nauki.
# Wejście: wiersze z kluczem, liczbą jednorazową, licznikiem i wiadomością.
# Wyjście: szyfrogram. Wszystko poza licznikiem jest szesnastkowe.

BLOCK_SIZE = 64
DOUBLE_ROUND_COUNT = 10
WORD_MASK = 0xFFFFFFFF
COLUMNS = [
  [0, 4, 8, 12], [1, 5, 9, 13], [2, 6, 10, 14], [3, 7, 11, 15]
].freeze
DIAGONALS = [
  [0, 5, 10, 15], [1, 6, 11, 12], [2, 7, 8, 13], [3, 4, 9, 14]
].freeze

def rotate_left(word, shift)
  ((word << shift) | (word >> (32 - shift))) & WORD_MASK
end

def apply_quarter_round(x, a, b, c, d)
  x[a] = (x[a] + x[b]) & WORD_MASK
  x[d] = rotate_left(x[d] ^ x[a], 16)
  x[c] = (x[c] + x[d]) & WORD_MASK
  x[b] = rotate_left(x[b] ^ x[c], 12)
  x[a] = (x[a] + x[b]) & WORD_MASK
  x[d] = rotate_left(x[d] ^ x[a], 8)
  x[c] = (x[c] + x[d]) & WORD_MASK
  x[b] = rotate_left(x[b] ^ x[c], 7)
end

def generate_block(key, nonce, counter)
  # Format V to słowo 32-bitowe zapisane od najmłodszego bajtu.
  constants = 'expand 32-byte k'.unpack('V4')
  state = [*constants, *key.unpack('V8'), counter, *nonce.unpack('V3')]
  x = state.dup
  DOUBLE_ROUND_COUNT.times do
    COLUMNS.each { |indexes| apply_quarter_round(x, *indexes) }
    DIAGONALS.each { |indexes| apply_quarter_round(x, *indexes) }
  end
  # Bez dodania stanu dałoby się cofnąć rundy i odczytać klucz.
  words = x.zip(state).map { |pair| pair.sum & WORD_MASK }
  words.pack('V16').bytes
end

# Para (key, nonce) może posłużyć tylko do jednej wiadomości.
def apply_chacha20(key, nonce, counter, message)
  result = []
  message.bytes.each_slice(BLOCK_SIZE).with_index do |chunk, block_index|
    keystream = generate_block(key, nonce, counter + block_index)
    chunk.zip(keystream) { |a, b| result.push(a ^ b) }
  end
  result.pack('C*')
end

def read_hex
  [$stdin.gets.to_s.strip].pack('H*')
end

def main
  key = read_hex
  nonce = read_hex
  counter = $stdin.gets.to_i
  message = read_hex
  puts apply_chacha20(key, nonce, counter, message).unpack1('H*')
end

main if __FILE__ == $PROGRAM_NAME
