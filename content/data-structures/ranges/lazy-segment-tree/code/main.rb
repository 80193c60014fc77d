# Drzewo przedziałowe z leniwą propagacją: dodawanie i suma na przedziale.
# Wejście: n i q, n liczb, a potem q operacji: 0 l r x (dodaj) lub 1 l r.
# Wyjście: dla każdego zapytania suma przedziału [l, r).

class LazySegmentTree
  def initialize(values)
    @size = values.size
    @sums = Array.new(4 * @size, 0)
    # Przyrost wliczony do sumy węzła, ale jeszcze nie do sum jego dzieci.
    @pending = Array.new(4 * @size, 0)
    build_node(1, 0, @size, values) unless values.empty?
  end

  def add_to_range(left, right, delta)
    update_node(1, 0, @size, left, right, delta)
  end

  def sum_range(left, right)
    query_node(1, 0, @size, left, right)
  end

  private

  # W metodach pomocniczych węzeł v odpowiada za przedział [start, stop).
  def build_node(v, start, stop, values)
    if stop - start == 1
      @sums[v] = values[start]
    else
      middle = (start + stop) / 2
      build_node(2 * v, start, middle, values)
      build_node(2 * v + 1, middle, stop, values)
      @sums[v] = @sums[2 * v] + @sums[2 * v + 1]
    end
  end

  def apply_delta(v, length, delta)
    @sums[v] += delta * length
    @pending[v] += delta
  end

  def push_pending(v, start, middle, stop)
    apply_delta(2 * v, middle - start, @pending[v])
    apply_delta(2 * v + 1, stop - middle, @pending[v])
    @pending[v] = 0
  end

  def update_node(v, start, stop, left, right, delta)
    return if right <= start || stop <= left

    if left <= start && stop <= right
      apply_delta(v, stop - start, delta)
    else
      middle = (start + stop) / 2
      # Dzieci muszą być aktualne, bo zaraz obliczymy z nich sumę węzła.
      push_pending(v, start, middle, stop)
      update_node(2 * v, start, middle, left, right, delta)
      update_node(2 * v + 1, middle, stop, left, right, delta)
      @sums[v] = @sums[2 * v] + @sums[2 * v + 1]
    end
  end

  def query_node(v, start, stop, left, right)
    return 0 if right <= start || stop <= left
    return @sums[v] if left <= start && stop <= right

    middle = (start + stop) / 2
    push_pending(v, start, middle, stop)
    query_node(2 * v, start, middle, left, right) +
      query_node(2 * v + 1, middle, stop, left, right)
  end
end

def main
  numbers = $stdin.read.split.map(&:to_i)
  n, q = numbers.shift(2)
  tree = LazySegmentTree.new(numbers.shift(n))
  q.times do
    command, left, right = numbers.shift(3)
    if command.zero?
      tree.add_to_range(left, right, numbers.shift)
    else
      puts tree.sum_range(left, right)
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
