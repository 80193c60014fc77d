# Sito liniowe: wyznacza liczby pierwsze i najmniejsze dzielniki pierwsze.
# Wejście: n i q, a potem q liczb od 2 do n.
# Wyjście: wiersz liczb pierwszych do n i po wierszu czynników każdej liczby.

def linear_sieve(n)
  primes = []
  smallest_factors = Array.new(n + 1, 0)
  (2..n).each do |i|
    if smallest_factors[i].zero?
      smallest_factors[i] = i
      primes << i
    end
    primes.each do |p|
      # Tworzymy tylko iloczyny, których najmniejszym czynnikiem jest p.
      break if p > smallest_factors[i] || p * i > n

      smallest_factors[p * i] = p
    end
  end
  [primes, smallest_factors]
end

def find_factors(value, smallest_factors)
  factors = []
  while value > 1
    factors << smallest_factors[value]
    value /= factors.last
  end
  factors
end

def main
  n, query_count, *values = $stdin.read.split.map(&:to_i)
  primes, smallest_factors = linear_sieve(n)
  puts primes.join(' ')
  values.first(query_count).each do |value|
    puts find_factors(value, smallest_factors).join(' ')
  end
end

main if __FILE__ == $PROGRAM_NAME
