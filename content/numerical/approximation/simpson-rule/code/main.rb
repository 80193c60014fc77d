# Metoda Simpsona: przybliża całkę z funkcji e^(-x^2) od a do b.
# Wejście: granice a i b oraz liczba par pasków m >= 1.
# Wyjście: przybliżenie z dziewięcioma cyframi po kropce.

# Całkowaną funkcję przekazujemy jako blok.
def integrate_simpson(a, b, pair_count)
  n = 2 * pair_count
  h = (b - a).fdiv(n)
  interior_sum = (1...n).sum do |i|
    # Środek pary ma wagę 4, a punkt wspólny dwóch par 1 + 1.
    weight = i.odd? ? 4 : 2
    weight * yield(a + (i * h))
  end
  (yield(a) + interior_sum + yield(b)) * h / 3
end

def main
  tokens = $stdin.read.split
  a, b = tokens.first(2).map(&:to_f)
  pair_count = tokens[2].to_i
  integral = integrate_simpson(a, b, pair_count) { |x| Math.exp(-x * x) }
  puts format('%.9f', integral)
end

main if __FILE__ == $PROGRAM_NAME
