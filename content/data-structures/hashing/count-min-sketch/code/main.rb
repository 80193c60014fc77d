# Szkic Count-Min: szacuje z góry liczbę wystąpień klucza.
# Wejście: d, w i q, a potem q poleceń: + x c (dolicz), ? x (oszacuj).
# Wyjście: oszacowanie dla każdego pytania.

class CountMinSketch
  PRIME = 2**31 - 1
  RANDOM_MULTIPLIER = 48_271

  Row = Struct.new(:a, :b, :counters) do
    def get_column(key)
      (a * key + b) % PRIME % counters.size
    end
  end

  # Klucze to liczby od 0 do PRIME - 1, a ziarno od 1 do PRIME - 1.
  def initialize(depth, width, seed:)
    @rows = Array.new(depth) do
      # Współczynniki to kolejne stany generatora liniowego.
      a = seed * RANDOM_MULTIPLIER % PRIME
      b = a * RANDOM_MULTIPLIER % PRIME
      seed = b
      Row.new(a, b, Array.new(width, 0))
    end
  end

  def add(key, count = 1)
    @rows.each { |row| row.counters[row.get_column(key)] += count }
  end

  def estimate_count(key)
    # Kolizje tylko zawyżają liczniki, więc najmniejszy jest najlepszy.
    @rows.map { |row| row.counters[row.get_column(key)] }.min
  end
end

def main
  depth, width, command_count = gets.split.map(&:to_i)
  sketch = CountMinSketch.new(depth, width, seed: 123_456_789)
  command_count.times do
    command, key, count = gets.split
    if command == "+"
      sketch.add(key.to_i, count.to_i)
    else
      puts sketch.estimate_count(key.to_i)
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
