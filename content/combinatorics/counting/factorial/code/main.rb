# Silnia: oblicza iloczyn liczb od 1 do n.
# Wejście: liczba n od 0 do 20.
# Wyjście: n! z wersji iteracyjnej, a niżej z rekurencyjnej.

def factorial(n)
  # Dla n < 2 zakres jest pusty i zostaje początkowa jedynka.
  (2..n).reduce(1) { |product, i| product * i }
end

def factorial_recursive(n)
  n.zero? ? 1 : n * factorial_recursive(n - 1)
end

def main
  n = $stdin.read.to_i
  puts factorial(n)
  puts factorial_recursive(n)
end

main if __FILE__ == $PROGRAM_NAME
