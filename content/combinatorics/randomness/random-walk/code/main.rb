# Błądzenie losowe: symuluje ruchy Browna krokami długości 1.
# Wejście: liczba kroków n i ziarno (od 1 do 2^31 - 2).
# Wyjście: x i y po każdym kroku, a na końcu odległość od startu.

Point = Struct.new(:x, :y)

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

def advance_random_walk(position, generator)
  # Kąt jest w radianach i obejmuje pełny obrót.
  angle = 2 * Math::PI * generator.generate_real
  Point.new(position.x + Math.cos(angle), position.y + Math.sin(angle))
end

def main
  step_count, seed = $stdin.read.split.map(&:to_i)
  generator = LehmerGenerator.new(seed)
  position = Point.new(0.0, 0.0)
  step_count.times do
    position = advance_random_walk(position, generator)
    puts format('%.4f %.4f', position.x, position.y)
  end
  puts format('%.4f', Math.hypot(position.x, position.y))
end

main if __FILE__ == $PROGRAM_NAME
