# HyperLogLog: szacuje liczbę różnych słów za pomocą 2^p rejestrów.
# Wejście: p, długości dwóch strumieni, a potem ich słowa, po jednym w wierszu.
# Wyjście: oszacowania dla pierwszego strumienia, drugiego i obu razem.

class HyperLogLog
  HASH_BITS = 32
  HASH_MASK = 0xFFFFFFFF
  FNV_OFFSET = 2_166_136_261
  FNV_PRIME = 16_777_619
  MIX_MULTIPLIER = 0x45D9F3B

  def initialize(precision)
    @suffix_bits = HASH_BITS - precision
    # Każdy bajt napisu to jeden rejestr.
    @registers = "\0".b * (2**precision)
  end

  def add(word)
    index, suffix = hash_word(word).divmod(1 << @suffix_bits)
    # Ranga to liczba zer tuż za numerem rejestru powiększona o 1.
    update_register(index, @suffix_bits - suffix.bit_length + 1)
  end

  def merge!(other)
    if other.registers.bytesize != registers.bytesize
      raise ArgumentError, "other has a different precision"
    end

    other.registers.each_byte.with_index do |rank, index|
      update_register(index, rank)
    end
  end

  def estimate_count
    ranks = registers.bytes
    m = ranks.size.to_f
    alpha = 0.7213 / (1 + 1.079 / m)
    estimate = alpha * m * m / ranks.sum { |rank| 2.0**-rank }
    empty_count = ranks.count(0)
    return estimate if estimate > 2.5 * m || empty_count.zero?

    # Mały zbiór dokładniej opisuje liczba pustych rejestrów.
    m * Math.log(m / empty_count)
  end

  protected

  attr_reader :registers

  private

  def update_register(index, rank)
    registers.setbyte(index, rank) if rank > registers.getbyte(index)
  end

  def hash_word(word)
    value = FNV_OFFSET
    word.each_byte { |byte| value = ((value ^ byte) * FNV_PRIME) & HASH_MASK }
    # Bez mieszania podobne słowa miałyby podobne początki haszy.
    2.times { value = ((value ^ (value >> 16)) * MIX_MULTIPLIER) & HASH_MASK }
    value ^ (value >> 16)
  end
end

def read_sketch(precision, word_count)
  sketch = HyperLogLog.new(precision)
  word_count.times { sketch.add(gets.strip) }
  sketch
end

def main
  precision, first_count, second_count = gets.split.map(&:to_i)
  first = read_sketch(precision, first_count)
  second = read_sketch(precision, second_count)
  puts first.estimate_count.round, second.estimate_count.round
  first.merge!(second)
  puts first.estimate_count.round
end

main if __FILE__ == $PROGRAM_NAME
