# Dekompozycja pierwiastkowa: dodawanie na przedziale i suma przedziału.
# Wejście: n, q, n liczb i q operacji: 0 l r x (dodaj x) lub 1 l r (suma).
# Wyjście: dla każdego zapytania suma przedziału [l, r).

class SqrtDecomposition
  def initialize(values)
    @block_size = [1, Integer.sqrt(values.size)].max
    @values = values.dup
    @sums = values.each_slice(@block_size).map(&:sum)
    # Dodatki bloków są wliczone w sumy, ale nie w elementy.
    @pending = Array.new(@sums.size, 0)
  end

  def add_to_range(start, stop, delta)
    i = start
    while i < stop
      block = i / @block_size
      if full_block?(i, stop)
        @pending[block] += delta
        @sums[block] += @block_size * delta
        i += @block_size
      else
        @values[i] += delta
        @sums[block] += delta
        i += 1
      end
    end
  end

  def get_sum(start, stop)
    total = 0
    i = start
    while i < stop
      block = i / @block_size
      if full_block?(i, stop)
        total += @sums[block]
        i += @block_size
      else
        total += @values[i] + @pending[block]
        i += 1
      end
    end
    total
  end

  private

  # Krótszy ostatni blok zawsze obsługujemy element po elemencie.
  def full_block?(index, stop)
    (index % @block_size).zero? && index + @block_size <= stop
  end
end

def main
  n, q, *numbers = $stdin.read.split.map(&:to_i)
  blocks = SqrtDecomposition.new(numbers.shift(n))
  q.times do
    operation, start, stop = numbers.shift(3)
    if operation.zero?
      blocks.add_to_range(start, stop, numbers.shift)
    else
      puts blocks.get_sum(start, stop)
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
