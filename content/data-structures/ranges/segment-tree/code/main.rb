# Drzewo przedziałowe dla dowolnego działania łącznego, tutaj dla sumy.
# Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
# Wyjście: dla każdego zapytania suma przedziału [l, r).

class SegmentTree
  # Działanie podane w bloku musi być łączne, a identity neutralne.
  def initialize(values, identity, &combine)
    @combine = combine
    @identity = identity
    @leaf_count = 1
    @leaf_count *= 2 while @leaf_count < values.size
    # Korzeń ma numer 1, a liście zajmują drugą połowę tablicy.
    @nodes = Array.new(2 * @leaf_count, identity)
    @nodes[@leaf_count, values.size] = values
    (@leaf_count - 1).downto(1) { |v| update_node(v) }
  end

  def [](index)
    @nodes[@leaf_count + index]
  end

  def []=(index, value)
    v = @leaf_count + index
    @nodes[v] = value
    while v > 1
      v /= 2
      update_node(v)
    end
  end

  def query_range(left, right)
    # Dwa wyniki częściowe zachowują kolejność argumentów działania.
    left_result = right_result = @identity
    i = @leaf_count + left
    j = @leaf_count + right
    # Do policzenia zostają węzły od i do j - 1.
    while i < j
      if i.odd?
        left_result = @combine.call(left_result, @nodes[i])
        i += 1
      end
      if j.odd?
        j -= 1
        right_result = @combine.call(@nodes[j], right_result)
      end
      i /= 2
      j /= 2
    end
    @combine.call(left_result, right_result)
  end

  private

  def update_node(v)
    @nodes[v] = @combine.call(@nodes[2 * v], @nodes[2 * v + 1])
  end
end

def main
  numbers = $stdin.read.split.map(&:to_i)
  n, q = numbers.shift(2)
  tree = SegmentTree.new(numbers.shift(n), 0) { |a, b| a + b }
  q.times do
    case numbers.shift(3)
    in [0, index, delta] then tree[index] += delta
    in [1, left, right] then puts tree.query_range(left, right)
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
