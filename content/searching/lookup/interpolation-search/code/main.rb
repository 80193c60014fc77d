# Wyszukiwanie interpolacyjne: szacuje indeks klucza z jego wartości.
# Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
# Wyjście: dla każdego klucza jego pierwszy indeks albo -1.

# Wymaga values[left] < key <= values[right], więc nie dzieli przez zero.
def estimate_index(values, left, right, key)
  # W serii kopii klucza wzór cofałby się tylko o jedną komórkę.
  return (left + right) / 2 if values[right - 1] == key && values[right] == key

  offset = key - values[left]
  span = values[right] - values[left]
  left + (offset * (right - left) / span)
end

def interpolation_search(values, key)
  left = 0
  right = values.size - 1
  found = -1
  while left <= right && key.between?(values[left], values[right])
    return left if values[left] == key

    probe = estimate_index(values, left, right, key)
    # Po trafieniu szukamy jeszcze wcześniejszej kopii klucza.
    found = probe if values[probe] == key
    if values[probe] < key
      left = probe + 1
    else
      right = probe - 1
    end
  end
  found
end

def main
  count, query_count, *numbers = $stdin.read.split.map(&:to_i)
  values = numbers.shift(count)
  numbers.first(query_count).each do |key|
    puts interpolation_search(values, key)
  end
end

main if __FILE__ == $PROGRAM_NAME
