# Logarytm dyskretny: szuka najmniejszego x, dla którego a^x mod m = b.
# Wejście: liczba zapytań, a potem trójki a, b, m, gdzie 0 <= a, b < m.
# Wyjście: dla każdej trójki wykładnik x albo BRAK.

# Rozwiązuje start * a^x = b (mod m) dla względnie pierwszych a i m.
def baby_step_giant_step(start, a, b, m)
  return 0 if start % m == b % m

  n = Integer.sqrt(m) + 1
  baby_steps = {}
  multiplier = 1
  n.times do |j|
    # Większe j nadpisuje mniejsze, bo daje mniejszy wykładnik.
    baby_steps[b * multiplier % m] = j
    multiplier = multiplier * a % m
  end
  value = start
  1.upto(n) do |i|
    value = value * multiplier % m
    return i * n - baby_steps[value] if baby_steps.key?(value)
  end
  nil
end

def discrete_logarithm(a, b, m)
  power = 1 % m
  offset = 0
  coprime_part = m
  # Usuwamy z modułu czynniki wspólne z a i sprawdzamy początkowe potęgi.
  while (gcd = a.gcd(coprime_part)) > 1
    return offset if power == b

    coprime_part /= gcd
    power = power * a % m
    offset += 1
  end
  # Usunięta część modułu dzieli każdą dalszą potęgę, więc musi dzielić b.
  return nil unless (b % (m / coprime_part)).zero?

  exponent = baby_step_giant_step(power, a, b, coprime_part)
  offset + exponent if exponent
end

def main
  query_count, *numbers = $stdin.read.split.map(&:to_i)
  numbers.each_slice(3).first(query_count).each do |a, b, m|
    puts discrete_logarithm(a, b, m) || 'BRAK'
  end
end

main if __FILE__ == $PROGRAM_NAME
