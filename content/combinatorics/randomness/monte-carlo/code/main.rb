# Metoda Monte Carlo: przybliża liczbę pi, losując punkty w kwadracie.
# Wejście: liczba punktów n >= 1 i ziarno (od 1 do 2^31 - 2).
# Wyjście: przybliżenie z sześcioma cyframi po kropce.

class LehmerGenerator
  MULTIPLIER = 48_271
  MODULUS = 2_147_483_647

  def initialize(seed)
    @state = seed
  end

  # Zwraca liczbę z przedziału (0, 1).
  def generate_real
    @state = @state * MULTIPLIER % MODULUS
    @state.fdiv(MODULUS)
  end
end

def estimate_pi_monte_carlo(point_count, seed)
  generator = LehmerGenerator.new(seed)
  hit_count = point_count.times.count do
    x = generator.generate_real
    y = generator.generate_real
    (x * x) + (y * y) <= 1
  end
  # Ćwiartka koła zajmuje pi / 4 pola kwadratu.
  4.0 * hit_count / point_count
end

def main
  point_count, seed = $stdin.read.split.map(&:to_i)
  puts format('%.6f', estimate_pi_monte_carlo(point_count, seed))
end

main if __FILE__ == $PROGRAM_NAME
