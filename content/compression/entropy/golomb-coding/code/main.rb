# Kod Golomba: iloraz z dzielenia przez m unarnie, a reszta dwójkowo.
# Wejście: n i m, a potem n nieujemnych liczb całkowitych.
# Wyjście: bity, a pod nimi odczytane z nich liczby.
require 'stringio'

# Gdy m jest potęgą dwójki, jest to kod Rice'a.
class GolombCode
  def initialize(m)
    @m = m
    @k = m.bit_length - 1
    # Reszty poniżej progu zajmują k bitów, a pozostałe k + 1.
    @threshold = 2**(@k + 1) - m
  end

  def encode_values(values)
    values.map { |value| encode_value(value) }.join
  end

  def decode_bits(bits)
    reader = StringIO.new(bits)
    values = []
    values << decode_value(reader) until reader.eof?
    values
  end

  private

  def encode_value(value)
    quotient, remainder = value.divmod(@m)
    unary = "#{'1' * quotient}0"
    return unary + format_bits(remainder, @k) if remainder < @threshold

    unary + format_bits(remainder + @threshold, @k + 1)
  end

  def decode_value(reader)
    quotient = 0
    quotient += 1 while reader.getc == '1'
    remainder = reader.read(@k).to_i(2)
    if remainder >= @threshold
      remainder = 2 * remainder + reader.getc.to_i - @threshold
    end
    quotient * @m + remainder
  end

  def format_bits(value, width)
    width.zero? ? '' : value.to_s(2).rjust(width, '0')
  end
end

def main
  _n, m, *values = $stdin.read.split.map(&:to_i)
  code = GolombCode.new(m)
  bits = code.encode_values(values)
  puts bits, code.decode_bits(bits).join(' ')
end

main if __FILE__ == $PROGRAM_NAME
