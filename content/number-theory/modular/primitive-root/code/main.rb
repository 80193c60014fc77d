# Pierwiastek pierwotny: znajduje najmniejszy generator modulo p.
# Wejście: liczba zapytań, a potem liczby pierwsze p.
# Wyjście: dla każdego p najmniejszy pierwiastek pierwotny.

def primitive_root(p)
  factors = find_prime_factors(p - 1)
  # Jedynka przechodzi test tylko dla p = 2.
  (1...p).find { |g| primitive_root?(g, p, factors) }
end

def primitive_root?(g, p, factors)
  # Każdy rząd mniejszy od p - 1 dzieli któryś z badanych wykładników.
  factors.none? { |q| g.pow((p - 1) / q, p) == 1 }
end

# Zwraca dzielniki pierwsze bez powtórzeń.
def find_prime_factors(value)
  factors = []
  divisor = 2
  while divisor * divisor <= value
    if (value % divisor).zero?
      factors << divisor
      value /= divisor while (value % divisor).zero?
    end
    divisor += 1
  end
  factors << value if value > 1
  factors
end

def main
  query_count, *primes = $stdin.read.split.map(&:to_i)
  primes.first(query_count).each { |prime| puts primitive_root(prime) }
end

main if __FILE__ == $PROGRAM_NAME
