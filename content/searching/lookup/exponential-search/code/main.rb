# Wyszukiwanie wykładnicze: podwaja skoki, a potem połowi ostatni z nich.
# Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
# Wyjście: dla każdego klucza jego pierwszy indeks albo -1.

def exponential_search(values, key)
  left = 0
  right = 0
  # Sprawdzamy indeksy 0, 1, 3, 7, ... Elementy przed left są za małe.
  while right < values.size && values[right] < key
    left = right + 1
    right = (2 * right) + 1
  end
  # Ostatni skok mógł wyjść poza tablicę.
  right = [right, values.size].min
  index = (left...right).bsearch { |i| values[i] >= key } || right
  index < values.size && values[index] == key ? index : -1
end

def main
  count, query_count, *numbers = $stdin.read.split.map(&:to_i)
  values = numbers.shift(count)
  numbers.first(query_count).each { |key| puts exponential_search(values, key) }
end

main if __FILE__ == $PROGRAM_NAME
