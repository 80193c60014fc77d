# Mersenne Twister (MT19937): wytwarza 32-bitowe liczby pseudolosowe.
# Wejście: n, liczba wyników do pominięcia i ziarno.
# Wyjście: n następnych wyników w jednym wierszu.

class MersenneTwister
  STATE_SIZE = 624
  MIDDLE_OFFSET = 397

  def initialize(seed)
    @state = [seed]
    (1...STATE_SIZE).each do |i|
      previous = @state.last
      word = (1_812_433_253 * (previous ^ (previous >> 30))) + i
      @state.push(word & 0xFFFFFFFF)
    end
    # Pierwsze losowanie zacznie od odświeżenia stanu.
    @index = STATE_SIZE
  end

  def generate_value
    if @index == STATE_SIZE
      twist_state
      @index = 0
    end
    value = @state[@index]
    @index += 1
    value ^= value >> 11
    value ^= (value << 7) & 0x9D2C5680
    value ^= (value << 15) & 0xEFC60000
    value ^ (value >> 18)
  end

  private

  # Działa w miejscu: dalsze słowa korzystają z już odświeżonych.
  def twist_state
    STATE_SIZE.times do |i|
      upper = @state[i] & 0x80000000
      lower = @state[(i + 1) % STATE_SIZE] & 0x7FFFFFFF
      combined = upper | lower
      @state[i] = @state[(i + MIDDLE_OFFSET) % STATE_SIZE] ^ (combined >> 1)
      @state[i] ^= 0x9908B0DF if combined.odd?
    end
  end
end

def main
  count, skip_count, seed = $stdin.read.split.map(&:to_i)
  generator = MersenneTwister.new(seed)
  skip_count.times { generator.generate_value }
  puts Array.new(count) { generator.generate_value }.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
