# Kopiec binarny: kolejka priorytetowa wydająca najmniejszy klucz.
# Wejście: n, n kluczy, q, a potem q poleceń: push x, pop lub top.
# Wyjście: minimum albo BRAK dla pop i top, na końcu tablica kopca.

# Na pustym kopcu top i pop zwracają nil.
class BinaryHeap
  # Buduje kopiec od dołu, w czasie O(n).
  def initialize(keys = [])
    @keys = keys.dup
    ((@keys.size / 2) - 1).downto(0) { |i| sift_down(i) }
  end

  def empty?
    @keys.empty?
  end

  def to_a
    @keys.dup
  end

  def top
    @keys.first
  end

  def push(key)
    @keys << key
    sift_up(@keys.size - 1)
    self
  end

  def pop
    return if empty?

    swap_keys(0, -1)
    minimum = @keys.pop
    sift_down(0)
    minimum
  end

  private

  def swap_keys(i, j)
    @keys[i], @keys[j] = @keys[j], @keys[i]
  end

  def sift_up(i)
    while i.positive?
      parent = (i - 1) / 2
      break if @keys[parent] <= @keys[i]

      swap_keys(i, parent)
      i = parent
    end
  end

  def sift_down(i)
    while (child = (2 * i) + 1) < @keys.size
      # Tylko mniejsze dziecko może stanąć nad swoim rodzeństwem.
      child += 1 if child + 1 < @keys.size && @keys[child + 1] < @keys[child]
      break if @keys[i] <= @keys[child]

      swap_keys(i, child)
      i = child
    end
  end
end

def main
  tokens = $stdin.read.split
  n = tokens.shift.to_i
  heap = BinaryHeap.new(tokens.shift(n).map(&:to_i))
  q = tokens.shift.to_i
  q.times do
    case tokens.shift
    when "push" then heap.push(tokens.shift.to_i)
    when "pop" then puts heap.pop || "BRAK"
    when "top" then puts heap.top || "BRAK"
    end
  end
  puts heap.to_a.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
