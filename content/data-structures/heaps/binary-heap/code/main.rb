# Kopiec binarny: kolejka priorytetowa wydająca najmniejszy klucz.
# Wejście: n, n kluczy, q, a potem q poleceń: push, pop, top, remove, change.
# Wyjście: minima dla pop i top, BRAK przy braku klucza, na końcu tablica.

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

  # Szuka klucza w czasie O(n); gdy go nie ma, zwraca nil.
  def find_index(key)
    @keys.index(key)
  end

  # Zmiana i usunięcie wymagają indeksu istniejącego elementu.
  def change_key(i, key)
    @keys[i] = key
    # Najwyżej jedno z dwóch przesiewań coś przestawi.
    sift_up(i)
    sift_down(i)
  end

  def remove_at(i)
    last_key = @keys.pop
    change_key(i, last_key) if i < @keys.size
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
    when "remove"
      index = heap.find_index(tokens.shift.to_i)
      index ? heap.remove_at(index) : puts("BRAK")
    when "change"
      key, new_key = tokens.shift(2).map(&:to_i)
      index = heap.find_index(key)
      index ? heap.change_key(index, new_key) : puts("BRAK")
    end
  end
  puts heap.to_a.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
