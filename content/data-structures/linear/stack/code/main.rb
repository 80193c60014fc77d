# Stos w tablicy, która po zapełnieniu podwaja długość.
# Wejście: q, a potem q poleceń: push x, pop, top lub size.
# Wyjście: odpowiedzi na pop, top i size; BRAK, gdy nie ma szczytu.

class Stack
  INITIAL_CAPACITY = 4

  attr_reader :size

  def initialize
    @items = Array.new(INITIAL_CAPACITY)
    @size = 0 # Zarazem indeks pierwszej wolnej komórki.
  end

  def empty?
    size.zero?
  end

  def push(value)
    @items += Array.new(size) if size == @items.size
    @items[size] = value
    @size += 1
    self
  end

  def top
    @items[size - 1] unless empty?
  end

  def pop
    return nil if empty?

    @size -= 1
    value = @items[size]
    # Pozostawiona referencja nie pozwoliłaby zwolnić obiektu.
    @items[size] = nil
    value
  end
end

def main
  stack = Stack.new
  gets.to_i.times do
    command, value = gets.split
    case command
    when "push" then stack.push(value.to_i)
    when "pop" then puts stack.pop || "BRAK"
    when "top" then puts stack.top || "BRAK"
    when "size" then puts stack.size
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
