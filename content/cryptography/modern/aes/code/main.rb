# AES: szyfruje i odszyfrowuje pojedyncze bloki. Kod służy do nauki.
# Wejście: klucz, q, a potem q poleceń `E blok` lub `D blok`.
# Wyjście: wynik każdego polecenia. Klucz i bloki są szesnastkowe.

# Klucz i bloki są tablicami liczb od 0 do 255.
class Aes
  BLOCK_SIZE = 16
  MIX = [2, 3, 1, 1].freeze
  INVERSE_MIX = [14, 11, 13, 9].freeze

  def initialize(key)
    @sbox = Array.new(256) { |value| compute_substitute(value) }
    @inverse_sbox = Array.new(256) { |value| @sbox.index(value) }
    @round_count = (key.size / 4) + 6
    @schedule = expand_key(key)
  end

  def encrypt_block(block)
    state = add_round_key(block, 0)
    1.upto(@round_count) do |round|
      state = shift_rows(@sbox.values_at(*state), 1)
      state = mix_columns(state, MIX) if round < @round_count
      state = add_round_key(state, round)
    end
    state
  end

  def decrypt_block(block)
    state = block
    @round_count.downto(1) do |round|
      state = add_round_key(state, round)
      state = mix_columns(state, INVERSE_MIX) if round < @round_count
      state = @inverse_sbox.values_at(*shift_rows(state, -1))
    end
    add_round_key(state, 0)
  end

  private

  def expand_key(key)
    schedule = key.dup
    round_constant = 1
    while schedule.size < BLOCK_SIZE * (@round_count + 1)
      word = schedule.last(4)
      if (schedule.size % key.size).zero?
        word = @sbox.values_at(*word.rotate)
        word[0] ^= round_constant
        round_constant = multiply_bytes(round_constant, 2)
      elsif key.size == 32 && schedule.size % 32 == 16
        # Tylko AES-256 podstawia także w połowie długości klucza.
        word = @sbox.values_at(*word)
      end
      schedule.concat(xor_bytes(schedule[-key.size, 4], word))
    end
    schedule
  end

  def add_round_key(state, round)
    xor_bytes(state, @schedule[BLOCK_SIZE * round, BLOCK_SIZE])
  end

  def xor_bytes(first, second)
    first.zip(second).map { |a, b| a ^ b }
  end

  # Stan leży kolumnami, więc wiersze daje dopiero transpozycja.
  def shift_rows(state, shift)
    rows = state.each_slice(4).to_a.transpose
    shifted = rows.map.with_index { |row, i| row.rotate(shift * i) }
    shifted.transpose.flatten
  end

  def mix_columns(state, coefficients)
    state.each_slice(4).flat_map do |column|
      Array.new(4) do |row|
        pairs = column.rotate(row).zip(coefficients)
        pairs.map { |a, b| multiply_bytes(a, b) }.reduce(:^)
      end
    end
  end

  # Mnoży w ciele GF(2^8): sumuje podwojenia a wskazane bitami b.
  def multiply_bytes(a, b)
    product = 0
    while b.positive?
      product ^= a if b.odd?
      a <<= 1
      a ^= 0x11B if a > 0xFF
      b >>= 1
    end
    product
  end

  def compute_substitute(value)
    # Zero nie ma odwrotności, więc w jej miejsce bierzemy zero.
    inverse = (1..255).find { |other| multiply_bytes(value, other) == 1 } || 0
    result = 0x63
    0.upto(4) do |shift|
      result ^= (inverse << shift) | (inverse >> (8 - shift))
    end
    result & 0xFF
  end
end

def parse_hex(digits)
  [digits].pack('H*').bytes
end

def main
  key, _command_count, *tokens = $stdin.read.split
  aes = Aes.new(parse_hex(key))
  tokens.each_slice(2) do |command, digits|
    block = parse_hex(digits)
    result =
      command == 'E' ? aes.encrypt_block(block) : aes.decrypt_block(block)
    puts result.pack('C*').unpack1('H*')
  end
end

main if __FILE__ == $PROGRAM_NAME
