# Test pierwszości: szuka dzielnika nie większego od pierwiastka z liczby.
# Wejście: q, a potem q liczb całkowitych.
# Wyjście: dla każdej liczby wiersz TAK (pierwsza) albo NIE.

def prime?(n)
  return false if n < 2
  return n == 2 if n.even?

  # Liczba nieparzysta ma tylko nieparzyste dzielniki.
  3.step(Integer.sqrt(n), 2).none? { |divisor| (n % divisor).zero? }
end

def main
  query_count, *values = $stdin.read.split.map(&:to_i)
  values.first(query_count).each { |n| puts prime?(n) ? 'TAK' : 'NIE' }
end

main if __FILE__ == $PROGRAM_NAME
