# Liniowy generator kongruencyjny: wytwarza liczby pseudolosowe.
# Wejście: n, a potem mnożnik, przyrost, moduł (do 2^32) i ziarno.
# Wyjście: n kolejnych wyrazów ciągu w jednym wierszu.

class LinearCongruential
  def initialize(multiplier, increment, modulus, seed)
    @multiplier = multiplier
    @increment = increment
    @modulus = modulus
    @state = seed
  end

  # Wylosowana liczba jest zarazem nowym stanem.
  def generate_value
    @state = ((@multiplier * @state) + @increment) % @modulus
  end
end

def main
  count, a, c, m, seed = $stdin.read.split.map(&:to_i)
  generator = LinearCongruential.new(a, c, m, seed)
  puts Array.new(count) { generator.generate_value }.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
