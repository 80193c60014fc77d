# Rekurencja: sumuje tablicę, skracając ją o element lub dzieląc na połowy.
# Wejście: n, a potem n liczb całkowitych.
# Wyjście: suma z pierwszej metody, a pod nią suma z drugiej.

# Sumuje count pierwszych elementów. Zajmuje count + 1 ramek stosu.
def sum_prefix(values, count)
  return 0 if count.zero?

  sum_prefix(values, count - 1) + values[count - 1]
end

# Sumuje fragment [left, right). Głębokość rekurencji jest logarytmiczna.
def sum_range(values, left, right)
  return 0 if left == right
  # Jednego elementu nie da się podzielić na dwa krótsze fragmenty.
  return values[left] if right - left == 1

  middle = (left + right) / 2
  sum_range(values, left, middle) + sum_range(values, middle, right)
end

def main
  count, *values = $stdin.read.split.map(&:to_i)
  puts sum_prefix(values, count)
  puts sum_range(values, 0, count)
end

main if __FILE__ == $PROGRAM_NAME
