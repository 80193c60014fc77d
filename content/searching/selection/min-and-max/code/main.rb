# Minimum i maksimum: znajduje oba naraz, porównując liczby parami.
# Wejście: n >= 1, a potem n liczb.
# Wyjście: minimum i maksimum z pętli, a pod nimi z rekurencji.

def find_min_max(values)
  # Zaczynamy tak, żeby reszta tablicy dzieliła się na pełne pary.
  if values.size.even?
    min, max = order_pair(values[0], values[1])
    start = 2
  else
    min = max = values[0]
    start = 1
  end
  start.step(values.size - 2, 2) do |i|
    smaller, larger = order_pair(values[i], values[i + 1])
    # Jedna para może poprawić obie wartości naraz.
    min = smaller if smaller < min
    max = larger if larger > max
  end
  [min, max]
end

# Przeszukuje fragment od left do right włącznie.
def find_min_max_recursive(values, left, right)
  return [values[left], values[left]] if left == right
  # Tu powstaje oszczędność: para kosztuje jedno porównanie, nie dwa.
  return order_pair(values[left], values[right]) if left + 1 == right

  middle = (left + right) / 2
  left_min, left_max = find_min_max_recursive(values, left, middle)
  right_min, right_max = find_min_max_recursive(values, middle + 1, right)
  [[left_min, right_min].min, [left_max, right_max].max]
end

def order_pair(first, second)
  first < second ? [first, second] : [second, first]
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  values = numbers.first(count)
  puts find_min_max(values).join(" ")
  puts find_min_max_recursive(values, 0, count - 1).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
