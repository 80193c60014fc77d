# Metoda podziału i ograniczeń: dyskretny problem plecakowy.
# Wejście: n i udźwig, a potem n par: waga i wartość.
# Wyjście: największa wartość, a pod nią numery wziętych przedmiotów.

Item = Struct.new(:id, :weight, :value)

class BranchAndBound
  def initialize(items)
    # Ograniczenie jest poprawne tylko dla tej kolejności.
    @items = items.sort_by { |item| -Rational(item.value, item.weight) }
  end

  def find_best_items(max_weight)
    @taken = []
    @best_items = []
    @best_value = 0
    visit_node(0, max_weight, 0)
    @best_items
  end

  private

  def visit_node(i, capacity, value)
    if value > @best_value
      @best_value = value
      @best_items = @taken.dup
    end
    # Ten warunek kończy też rekurencję po ostatnim przedmiocie.
    return if compute_bound(i, capacity, value) <= @best_value

    item = @items[i]
    if item.weight <= capacity
      @taken.push(item)
      visit_node(i + 1, capacity - item.weight, value + item.value)
      @taken.pop
    end
    visit_node(i + 1, capacity, value)
  end

  # Dopełnia plecak zachłannie, pozwalając przeciąć ostatni przedmiot.
  def compute_bound(start, capacity, value)
    @items.drop(start).each do |item|
      if item.weight > capacity
        return value + (capacity * item.value / item.weight)
      end

      capacity -= item.weight
      value += item.value
    end
    value
  end
end

def main
  n, max_weight, *numbers = $stdin.read.split.map(&:to_i)
  items = Array.new(n) { |id| Item.new(id, *numbers.shift(2)) }

  best_items = BranchAndBound.new(items).find_best_items(max_weight)

  puts best_items.sum(&:value)
  puts best_items.map(&:id).sort.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
