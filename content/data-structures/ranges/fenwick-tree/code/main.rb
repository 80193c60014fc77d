# Drzewo potęgowe: zmiana elementu i suma przedziału w czasie O(log n).
# Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
# Wyjście: dla każdego zapytania suma przedziału [l, r).

class FenwickTree
  def initialize(values)
    # Komórka i to suma ostatnich i & -i elementów przed indeksem i.
    @sums = [0] + values
    (1..values.size).each do |i|
      # Suma bloku i jest już gotowa, więc przekazujemy ją rodzicowi.
      parent = i + (i & -i)
      @sums[parent] += @sums[i] if parent < @sums.size
    end
  end

  def add_value(index, delta)
    # Elementy liczymy od 0, a komórki drzewa od 1.
    i = index + 1
    while i < @sums.size
      @sums[i] += delta
      i += i & -i
    end
  end

  def sum_prefix(length)
    total = 0
    i = length
    while i > 0
      total += @sums[i]
      i -= i & -i
    end
    total
  end

  def sum_range(left, right)
    sum_prefix(right) - sum_prefix(left)
  end
end

def main
  numbers = $stdin.read.split.map(&:to_i)
  n, q = numbers.shift(2)
  tree = FenwickTree.new(numbers.shift(n))
  q.times do
    case numbers.shift(3)
    in [0, index, delta] then tree.add_value(index, delta)
    in [1, left, right] then puts tree.sum_range(left, right)
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
