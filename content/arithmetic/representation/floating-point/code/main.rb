# IEEE 754: koduje ułamek jako liczbę pojedynczej precyzji.
# Wejście: q, a potem q par: licznik i dodatni mianownik (moduły do 10^18).
# Wyjście: dla każdego ułamka bity znaku, cechy i mantysy.

MANTISSA_BITS = 23
EXPONENT_BIAS = 127

# Argument jest typu Rational, więc rachunek jest dokładny.
def encode_float(value)
  return [0, 0, 0] if value.zero?

  sign = value.negative? ? 1 : 0
  magnitude = value.abs

  # Normalizacja sprowadza ułamek do przedziału [1, 2).
  exponent = 0
  while magnitude >= 2
    magnitude /= 2
    exponent += 1
  end
  while magnitude < 1
    magnitude *= 2
    exponent -= 1
  end

  # Pomijamy jedynkę sprzed przecinka. Każde podwojenie daje jeden bit.
  remainder = magnitude - 1
  mantissa = 0
  MANTISSA_BITS.times do
    bit, remainder = (2 * remainder).divmod(1)
    mantissa = (2 * mantissa) + bit
  end

  # Wybieramy bliższą mantysę, a przy remisie parzystą.
  is_tie = 2 * remainder == 1
  mantissa += 1 if 2 * remainder > 1 || (is_tie && mantissa.odd?)
  # Zaokrąglenie w górę mogło dać następną potęgę dwójki.
  if mantissa == 2**MANTISSA_BITS
    mantissa = 0
    exponent += 1
  end
  [sign, exponent + EXPONENT_BIAS, mantissa]
end

def main
  numbers = $stdin.read.split.drop(1).map(&:to_i)
  numbers.each_slice(2) do |numerator, denominator|
    fields = encode_float(Rational(numerator, denominator))
    puts format('%d %08b %023b', *fields)
  end
end

main if __FILE__ == $PROGRAM_NAME
