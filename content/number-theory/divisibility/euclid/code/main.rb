# Algorytm Euklidesa: oblicza największy wspólny dzielnik.
# Wejście: dwie liczby całkowite a i b.
# Wyjście: NWD(a, b) z wersji iteracyjnej, a pod nim z rekurencyjnej.

def euclid_gcd(a, b)
  # Przejście od pary (a, b) do (b, a mod b) nie zmienia NWD.
  a, b = b, a % b until b.zero?
  # Dla ujemnych danych w a może zostać NWD ze znakiem minus.
  a.abs
end

def euclid_gcd_recursive(a, b)
  b.zero? ? a.abs : euclid_gcd_recursive(b, a % b)
end

def main
  a, b = $stdin.read.split.map(&:to_i)
  puts euclid_gcd(a, b)
  puts euclid_gcd_recursive(a, b)
end

main if __FILE__ == $PROGRAM_NAME
