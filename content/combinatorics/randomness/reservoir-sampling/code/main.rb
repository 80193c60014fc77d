# Próbkowanie rezerwuarowe: losuje k liczb ze strumienia.
# Wejście: wiersz z k i ziarnem (od 1 do 2^31 - 2), a potem strumień liczb.
# Wyjście: wylosowana próbka w jednym wierszu.

class Reservoir
  MULTIPLIER = 48_271
  MODULUS = 2_147_483_647

  attr_reader :sample

  def initialize(capacity, seed)
    @sample = []
    @capacity = capacity
    @seen_count = 0
    @random_state = seed
  end

  def add_item(item)
    @seen_count += 1
    if @seen_count <= @capacity
      @sample << item
    else
      # Element wchodzi z prawdopodobieństwem capacity / seen_count.
      index = generate_index(@seen_count)
      @sample[index] = item if index < @capacity
    end
  end

  private

  # Generator Lehmera: zwraca liczbę od 0 do bound - 1.
  def generate_index(bound)
    # Stany powyżej limit odrzucamy, bo faworyzowałyby małe indeksy.
    limit = MODULUS - 1 - ((MODULUS - 1) % bound)
    loop do
      @random_state = @random_state * MULTIPLIER % MODULUS
      return (@random_state - 1) % bound if @random_state <= limit
    end
  end
end

def main
  capacity, seed = $stdin.gets.split.map(&:to_i)
  reservoir = Reservoir.new(capacity, seed)
  $stdin.each_line do |line|
    line.split.each { |token| reservoir.add_item(token.to_i) }
  end
  puts reservoir.sample.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
