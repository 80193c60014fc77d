# Ciągły problem plecakowy: najcenniejszy ładunek z podzielnych towarów.
# Wejście: n i udźwig, a potem n par „waga wartość” (wagi dodatnie).
# Wyjście: wartość ładunku, a pod nią zabrane ilości kolejnych towarów.

Item = Struct.new(:weight, :value) do
  # Typ Rational porównuje ceny jednostkowe dokładnie, bez zaokrągleń.
  def unit_price
    Rational(value, weight)
  end
end

# Zwraca wartość ładunku i ilości towarów w kolejności z items.
def fill_fractional_knapsack(items, capacity)
  amounts = Array.new(items.size, 0)
  total_value = 0.0
  remaining = capacity
  order = items.each_index.sort_by { |i| -items[i].unit_price }
  order.each do |i|
    item = items[i]
    # Pierwszy za ciężki towar dopełnia plecak, a dalsze dostają zero.
    amounts[i] = [item.weight, remaining].min
    total_value += (item.value * amounts[i]).fdiv(item.weight)
    remaining -= amounts[i]
  end
  [total_value, amounts]
end

def main
  count, capacity, *numbers = $stdin.read.split.map(&:to_i)
  items = numbers.each_slice(2).first(count).map { |pair| Item.new(*pair) }
  total_value, amounts = fill_fractional_knapsack(items, capacity)
  puts format('%.4f', total_value)
  puts amounts.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
