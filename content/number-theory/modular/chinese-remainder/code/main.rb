# Chińskie twierdzenie o resztach: rozwiązuje układ kongruencji.
# Wejście: n, a potem n par: reszta i moduł.
# Wyjście: najmniejsze nieujemne rozwiązanie i okres albo BRAK.

def chinese_remainder(congruences)
  x = 0
  period = 1
  # Rozwiązania dotychczasowych kongruencji to liczby x + k * period.
  congruences.each do |remainder, modulus|
    gcd, u = compute_extended_gcd(period, modulus)
    difference = (remainder - x) % modulus
    return nil unless (difference % gcd).zero?

    factor = modulus / gcd
    # Dzięki k < factor rozwiązanie jest mniejsze od nowego okresu.
    k = (difference / gcd * u) % factor
    x += k * period
    period *= factor
  end
  [x, period]
end

# Zwraca NWD(a, b) i takie u, że u * a przystaje do NWD modulo b.
def compute_extended_gcd(a, b)
  u = 1
  next_u = 0
  until b.zero?
    u, next_u = next_u, u - (a / b * next_u)
    a, b = b, a % b
  end
  [a, u]
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  solution = chinese_remainder(numbers.each_slice(2).first(count))
  puts solution ? solution.join(' ') : 'BRAK'
end

main if __FILE__ == $PROGRAM_NAME
