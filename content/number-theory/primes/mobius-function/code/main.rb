# Funkcja Möbiusa: pojedyncze wartości, sito i pary względnie pierwsze.
# Wejście: q i m, a potem q liczb.
# Wyjście: wartości dla tych liczb, wartości dla 1, ..., m i liczba par.

def compute_mobius(n)
  sign = 1
  p = 2
  while p * p <= n
    if n % p == 0
      n /= p
      return 0 if n % p == 0

      sign = -sign
    end
    p += 1
  end
  # Czynnik pierwszy, który został w n, też zmienia znak.
  n > 1 ? -sign : sign
end

def sieve_mobius(limit)
  mobius = Array.new(limit + 1, 0)
  mobius[1] = 1
  # Wartości dla dzielników liczby większej od 1 sumują się do zera.
  1.upto(limit / 2) do |d|
    (2 * d).step(limit, d) { |multiple| mobius[multiple] -= mobius[d] }
  end
  mobius
end

def count_coprime_pairs(mobius, limit)
  # Każda para wielokrotności d wnosi do sumy mobius[d].
  (1..limit).sum { |d| mobius[d] * (limit / d)**2 }
end

def main
  _query_count, limit, *numbers = $stdin.read.split.map(&:to_i)
  mobius = sieve_mobius(limit)
  puts numbers.map { |n| compute_mobius(n) }.join(' ')
  puts mobius.drop(1).join(' ')
  puts count_coprime_pairs(mobius, limit)
end

main if __FILE__ == $PROGRAM_NAME
