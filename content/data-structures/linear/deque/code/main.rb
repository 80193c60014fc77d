# Kolejka dwustronna w buforze cyklicznym, który podwaja pojemność.
# Wejście: q, a potem q poleceń dodania, pobrania lub odczytu elementu.
# Wyjście: pobrane i odczytane wartości (lub BRAK), na końcu cała kolejka.

# Odczyt i pobrania zwracają nil, gdy elementu nie ma.
class Deque
  INITIAL_CAPACITY = 4

  attr_reader :size

  def initialize
    @items = Array.new(INITIAL_CAPACITY)
    @head = 0
    @size = 0
  end

  def [](index)
    @items[cell_index(index)] if index >= 0 && index < size
  end

  def front
    self[0]
  end

  def back
    self[size - 1]
  end

  def push_back(value)
    grow_if_full
    @items[cell_index(size)] = value
    @size += 1
    self
  end

  def push_front(value)
    grow_if_full
    # W Ruby reszta z dzielenia przez liczbę dodatnią nie bywa ujemna.
    @head = cell_index(-1)
    @items[@head] = value
    @size += 1
    self
  end

  def pop_back
    return nil if size.zero?

    value = back
    @size -= 1
    @items[cell_index(size)] = nil
    value
  end

  def pop_front
    return nil if size.zero?

    value = front
    @items[@head] = nil
    @head = cell_index(1)
    @size -= 1
    value
  end

  def to_a
    Array.new(size) { |i| self[i] }
  end

  private

  def cell_index(index)
    (@head + index) % @items.size
  end

  def grow_if_full
    return if size < @items.size

    # Kopiujemy według numerów, bo kolejka może być zawinięta.
    @items = to_a + Array.new(size)
    @head = 0
  end
end

def main
  deque = Deque.new
  gets.to_i.times do
    command, parameter = gets.split
    case command
    when "push_front" then deque.push_front(parameter.to_i)
    when "push_back" then deque.push_back(parameter.to_i)
    when "pop_front" then puts deque.pop_front || "BRAK"
    when "pop_back" then puts deque.pop_back || "BRAK"
    when "front" then puts deque.front || "BRAK"
    when "back" then puts deque.back || "BRAK"
    when "get" then puts deque[parameter.to_i] || "BRAK"
    end
  end
  puts deque.to_a.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
