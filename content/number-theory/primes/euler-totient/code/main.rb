# Funkcja Eulera: zlicza liczby od 1 do n względnie pierwsze z n.
# Wejście: q i m, a potem q liczb.
# Wyjście: wartości dla tych liczb, a pod nimi wartości dla 1, ..., m.

def compute_totient(n)
  totient = n
  p = 2
  while p * p <= n
    if n % p == 0
      # Czynnik p zmniejsza wynik raz, niezależnie od wykładnika.
      totient -= totient / p
      n /= p while n % p == 0
    end
    p += 1
  end
  # W n mógł zostać jeszcze jeden czynnik pierwszy.
  totient -= totient / n if n > 1
  totient
end

def sieve_totients(limit)
  totients = (0..limit).to_a
  (2..limit).each do |p|
    # Nietknięta komórka oznacza, że p jest liczbą pierwszą.
    next unless totients[p] == p

    p.step(limit, p) do |multiple|
      totients[multiple] -= totients[multiple] / p
    end
  end
  totients
end

def main
  _query_count, limit, *numbers = $stdin.read.split.map(&:to_i)
  puts numbers.map { |n| compute_totient(n) }.join(' ')
  puts sieve_totients(limit).drop(1).join(' ')
end

main if __FILE__ == $PROGRAM_NAME
