# Tasowanie Fishera-Yatesa: ustawia liczby w losowej kolejności.
# Wejście: n i ziarno (od 1 do 2^31 - 2), a potem n liczb.
# Wyjście: potasowane liczby w jednym wierszu.

class LehmerGenerator
  MULTIPLIER = 48_271
  MODULUS = 2_147_483_647

  def initialize(seed)
    @state = seed
  end

  # Zwraca liczbę od 0 do bound - 1.
  def generate_index(bound)
    # Stany od 1 do limit dają każdą resztę tyle samo razy.
    limit = MODULUS - 1 - ((MODULUS - 1) % bound)
    loop do
      @state = @state * MULTIPLIER % MODULUS
      return (@state - 1) % bound if @state <= limit
    end
  end
end

def fisher_yates_shuffle!(values, generator)
  (values.size - 1).downto(1) do |i|
    # Pula obejmuje też indeks i: element może zostać na miejscu.
    j = generator.generate_index(i + 1)
    values[i], values[j] = values[j], values[i]
  end
  values
end

def main
  _count, seed, *values = $stdin.read.split.map(&:to_i)
  puts fisher_yates_shuffle!(values, LehmerGenerator.new(seed)).join(' ')
end

main if __FILE__ == $PROGRAM_NAME
