# Sortowanie introspektywne: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.

INSERTION_THRESHOLD = 16

def introsort!(values)
  return values if values.size < 2

  # Liczba bitów bez jednego to logarytm zaokrąglony w dół.
  depth_limit = 2 * (values.size.bit_length - 1)
  sort_range!(values, 0, values.size - 1, depth_limit)
  values
end

# Sortuje fragment od left do right włącznie.
def sort_range!(values, left, right, depth_limit)
  if right - left + 1 <= INSERTION_THRESHOLD
    insertion_sort!(values, left, right)
  elsif depth_limit.zero?
    # Dalsze podziały groziłyby czasem kwadratowym.
    heap_sort!(values, left, right)
  else
    split = partition_range!(values, left, right)
    sort_range!(values, left, split, depth_limit - 1)
    sort_range!(values, split + 1, right, depth_limit - 1)
  end
end

# Podział Hoare'a. Zwraca ostatni indeks lewej części.
def partition_range!(values, left, right)
  middle = (left + right) / 2
  # Po tych trzech krokach mediana z trzech leży pośrodku.
  order_pair!(values, left, middle)
  order_pair!(values, middle, right)
  order_pair!(values, left, middle)
  pivot = values[middle]
  i = left
  j = right
  loop do
    i += 1 while values[i] < pivot
    j -= 1 while values[j] > pivot
    return j if i >= j

    values[i], values[j] = values[j], values[i]
    i += 1
    j -= 1
  end
end

def order_pair!(values, i, j)
  values[i], values[j] = values[j], values[i] if values[i] > values[j]
end

def heap_sort!(values, left, right)
  count = right - left + 1
  (left + count / 2 - 1).downto(left) do |parent|
    sift_down!(values, parent, left, right)
  end
  right.downto(left + 1) do |last|
    values[left], values[last] = values[last], values[left]
    sift_down!(values, left, left, last - 1)
  end
end

def sift_down!(values, parent, left, right)
  loop do
    # Korzeń kopca ma indeks left, więc od niego liczymy pozycje.
    child = left + 2 * (parent - left) + 1
    child += 1 if child < right && values[child + 1] > values[child]
    break if child > right || values[parent] >= values[child]

    values[parent], values[child] = values[child], values[parent]
    parent = child
  end
end

def insertion_sort!(values, left, right)
  (left + 1).upto(right) do |i|
    key = values[i]
    j = i
    while j > left && values[j - 1] > key
      values[j] = values[j - 1]
      j -= 1
    end
    values[j] = key
  end
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts introsort!(numbers.first(count)).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
