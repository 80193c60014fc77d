# Kod U2: zapisuje liczbę całkowitą na n bitach i odczytuje ją z powrotem.
# Wejście: q, a potem q par: liczba bitów n (1–64) i liczba x.
# Wyjście: dla każdej pary kod i jego wartość albo BRAK (x poza zakresem).

# Bit o indeksie 0 jest najmłodszy, a ostatni to bit znaku.
def negate_code(bits)
  # Jedynka dodawana po negacji to początkowe przeniesienie.
  carry = 1
  bits.map do |bit|
    carry, result_bit = ((1 - bit) + carry).divmod(2)
    result_bit
  end
end

def encode_twos_complement(value, width)
  limit = 2**(width - 1)
  return nil unless value.between?(-limit, limit - 1)

  bits = value.abs.digits(2)
  bits << 0 while bits.size < width
  value.negative? ? negate_code(bits) : bits
end

def decode_twos_complement(bits)
  sign_bit, *lower_bits = bits.reverse
  lower_bits.reduce(-sign_bit) { |value, bit| (2 * value) + bit }
end

def main
  numbers = $stdin.read.split.drop(1).map(&:to_i)
  numbers.each_slice(2) do |width, value|
    bits = encode_twos_complement(value, width)
    puts bits ? "#{bits.reverse.join} #{decode_twos_complement(bits)}" : 'BRAK'
  end
end

main if __FILE__ == $PROGRAM_NAME
