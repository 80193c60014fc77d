# Algorytm rho Pollarda: rozkłada duże liczby na czynniki pierwsze.
# Wejście: q, a potem q liczb od 2 do 10^18.
# Wyjście: dla każdej liczby wiersz z jej czynnikami, niemalejąco.

# Z tymi podstawami test Millera-Rabina nie myli się do 10^18.
BASES = [2, 3, 5, 7, 11, 13, 17, 19, 23].freeze

def get_next_term(x, c, n)
  (x * x + c) % n
end

# Zwraca dzielnik liczby złożonej n różny od 1 i od n.
def pollard_rho(n)
  return 2 if n.even?

  (1..).each do |c|
    x = y = 2
    divisor = 1
    while divisor == 1
      x = get_next_term(x, c, n)
      y = get_next_term(get_next_term(y, c, n), c, n)
      divisor = n.gcd(x - y)
    end
    # Wynik n oznacza, że x = y. Próbujemy wtedy z następnym c.
    return divisor if divisor < n
  end
end

# Próba Millera-Rabina: czy podstawa a dowodzi złożoności n?
def witness?(a, n)
  exponent = n - 1
  exponent /= 2 while exponent.even?
  power = a.pow(exponent, n)
  return false if power == 1

  while exponent < n - 1
    return false if power == n - 1

    power = power * power % n
    exponent *= 2
  end
  true
end

def prime?(n)
  return BASES.include?(n) if BASES.any? { |a| n % a == 0 }

  n > 1 && BASES.none? { |a| witness?(a, n) }
end

# Zwraca czynniki w dowolnej kolejności.
def find_prime_factors(n)
  return [] if n == 1
  return [n] if prime?(n)

  divisor = pollard_rho(n)
  find_prime_factors(divisor) + find_prime_factors(n / divisor)
end

def main
  _query_count, *numbers = $stdin.read.split.map(&:to_i)
  numbers.each { |n| puts find_prime_factors(n).sort.join(' ') }
end

main if __FILE__ == $PROGRAM_NAME
