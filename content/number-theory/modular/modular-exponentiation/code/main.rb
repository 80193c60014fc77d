# Potęgowanie modularne: oblicza resztę z dzielenia potęgi.
# Wejście: podstawa a, wykładnik b >= 0 i moduł m >= 1.
# Wyjście: a^b mod m.

def modular_power(base, exponent, modulus)
  # Modulo 1 nawet zerowa potęga daje resztę 0.
  result = 1 % modulus
  base %= modulus
  # Reszta iloczynu result * base^exponent jest po każdym obrocie ta sama.
  while exponent.positive?
    result = result * base % modulus if exponent.odd?
    base = base * base % modulus
    exponent /= 2
  end
  result
end

def main
  base, exponent, modulus = $stdin.read.split.map(&:to_i)
  puts modular_power(base, exponent, modulus)
end

main if __FILE__ == $PROGRAM_NAME
