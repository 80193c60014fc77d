# Rozkład na czynniki pierwsze metodą dzielenia próbnego.
# Wejście: liczba całkowita n, co najmniej 2.
# Wyjście: czynniki pierwsze n, niemalejąco, w jednym wierszu.

def find_prime_factors(n)
  factors = []
  divisor = 2
  # Liczba n nie ma dzielników od 2 do divisor - 1, więc znaleziony
  # dzielnik jest zawsze pierwszy.
  while divisor * divisor <= n
    if n % divisor == 0
      factors << divisor
      n /= divisor
    else
      divisor += 1
    end
  end
  # Została liczba pierwsza, chyba że funkcję wywołano dla n = 1.
  factors << n if n > 1
  factors
end

def main
  n = $stdin.read.to_i
  puts find_prime_factors(n).join(' ')
end

main if __FILE__ == $PROGRAM_NAME
