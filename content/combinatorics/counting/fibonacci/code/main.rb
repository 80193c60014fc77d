# Ciąg Fibonacciego: oblicza wyraz F(n), gdzie F(0) = 0 i F(1) = 1.
# Wejście: liczba n od 0 do 92.
# Wyjście: F(n) z pętli, a niżej z rekurencji ze spamiętywaniem.

def fibonacci(n)
  return 0 if n.zero?

  previous = 0
  current = 1
  # Każdy obrót przesuwa parę sąsiednich wyrazów o jedno miejsce.
  (n - 1).times { previous, current = current, previous + current }
  current
end

def fibonacci_memoized(n, memo = {})
  return n if n < 2

  # Prawa strona jest obliczana tylko wtedy, gdy w memo brak wyniku.
  memo[n] ||= fibonacci_memoized(n - 1, memo) + fibonacci_memoized(n - 2, memo)
end

def main
  n = $stdin.read.to_i
  puts fibonacci(n)
  puts fibonacci_memoized(n)
end

main if __FILE__ == $PROGRAM_NAME
