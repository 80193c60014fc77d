# Tablica rzadka: minimum przedziału niezmiennej tablicy w czasie stałym.
# Wejście: n i q, potem n liczb oraz q par l r, w których l < r.
# Wyjście: dla każdej pary minimum przedziału [l, r).

class SparseTable
  def initialize(values)
    # Poziom k zawiera minima wszystkich odcinków długości 2^k.
    @levels = [values.dup]
    half = 1
    while 2 * half <= values.size
      previous = @levels.last
      level = Array.new(previous.size - half) do |i|
        [previous[i], previous[i + half]].min
      end
      @levels << level
      half *= 2
    end
  end

  # Przedział [start, stop) nie może być pusty.
  def get_minimum(start, stop)
    k = (stop - start).bit_length - 1
    level = @levels[k]
    # Odcinki mogą na siebie zachodzić: to nie zmienia minimum.
    [level[start], level[stop - (1 << k)]].min
  end
end

def main
  n, q, *numbers = $stdin.read.split.map(&:to_i)
  table = SparseTable.new(numbers.shift(n))
  numbers.each_slice(2).first(q).each do |start, stop|
    puts table.get_minimum(start, stop)
  end
end

main if __FILE__ == $PROGRAM_NAME
