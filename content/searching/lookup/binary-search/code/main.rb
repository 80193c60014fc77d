# Wyszukiwanie binarne: znajduje klucz w posortowanej tablicy.
# Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
# Wyjście: dla każdego klucza jego pierwszy indeks albo -1.

def binary_search(values, key)
  left = 0
  right = values.size
  # Elementy przed left są mniejsze od klucza, a od right wzwyż nie są.
  while left < right
    middle = (left + right) / 2
    if values[middle] < key
      left = middle + 1
    else
      right = middle
    end
  end
  left < values.size && values[left] == key ? left : -1
end

# Niezbadany przedział to [left, right), na początku cała tablica.
def binary_search_recursive(values, key, left = 0, right = values.size)
  if left == right
    return left < values.size && values[left] == key ? left : -1
  end

  middle = (left + right) / 2
  if values[middle] < key
    binary_search_recursive(values, key, middle + 1, right)
  else
    binary_search_recursive(values, key, left, middle)
  end
end

def main
  count, query_count, *numbers = $stdin.read.split.map(&:to_i)
  values = numbers.shift(count)
  numbers.first(query_count).each do |key|
    index = binary_search(values, key)
    # Obie wersje muszą wskazać ten sam indeks.
    if index != binary_search_recursive(values, key)
      raise "Index mismatch for key #{key}"
    end

    puts index
  end
end

main if __FILE__ == $PROGRAM_NAME
