# Test Millera-Rabina: rozstrzyga, czy liczba jest pierwsza.
# Wejście: q, a potem q liczb od 1 do 10^18.
# Wyjście: dla każdej liczby TAK (pierwsza) albo NIE.

# Te podstawy wykrywają każdą liczbę złożoną do 10^18.
BASES = [2, 3, 5, 7, 11, 13, 17, 19, 23].freeze

def witness?(a, n)
  # Zapisujemy n - 1 jako 2^s * d, gdzie d jest nieparzyste.
  d = n - 1
  s = 0
  while d.even?
    d /= 2
    s += 1
  end
  x = a.pow(d, n)
  return false if x == 1

  # Dla liczby pierwszej kolejne kwadraty dochodzą do 1 przez n - 1.
  s.times do
    return false if x == n - 1

    x = x * x % n
  end
  true
end

def miller_rabin?(n)
  return false if n < 2
  return BASES.include?(n) if BASES.any? { |a| n % a == 0 }

  BASES.none? { |a| witness?(a, n) }
end

def main
  _query_count, *numbers = $stdin.read.split.map(&:to_i)
  numbers.each { |n| puts miller_rabin?(n) ? 'TAK' : 'NIE' }
end

main if __FILE__ == $PROGRAM_NAME
