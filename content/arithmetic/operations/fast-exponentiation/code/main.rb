# Szybkie potęgowanie: oblicza a^n przez podnoszenie do kwadratu.
# Wejście: q, a potem q par: podstawa a i nieujemny wykładnik n.
# Wyjście: dla każdej pary a^n z wersji iteracyjnej i z rekurencyjnej.

def fast_power(base, exponent)
  result = 1
  # Iloczyn result * base**exponent jest stale równy szukanej potędze.
  while exponent.positive?
    result *= base if exponent.odd?
    exponent /= 2
    # Ostatni kwadrat byłby zbędny, a kosztowałby najwięcej.
    base *= base if exponent.positive?
  end
  result
end

def fast_power_recursive(base, exponent)
  return 1 if exponent.zero?

  half = fast_power_recursive(base, exponent / 2)
  exponent.even? ? half * half : half * half * base
end

def main
  $stdin.read.split.drop(1).map(&:to_i).each_slice(2) do |a, n|
    puts "#{fast_power(a, n)} #{fast_power_recursive(a, n)}"
  end
end

main if __FILE__ == $PROGRAM_NAME
