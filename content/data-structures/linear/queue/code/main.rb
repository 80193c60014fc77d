# Kolejka w buforze cyklicznym o stałej pojemności c.
# Wejście: c i q, a potem q poleceń: enqueue x, dequeue, front lub size.
# Wyjście: odpowiedzi; NIE przy pełnej kolejce, BRAK przy pustej.

class CircularQueue
  attr_reader :size, :capacity

  def initialize(capacity)
    @capacity = capacity
    # Kolejka zaczyna się w @head, a za ostatnią komórką wraca do pierwszej.
    @items = Array.new(capacity)
    @head = 0
    @size = 0
  end

  def empty?
    size.zero?
  end

  # Zwraca false, gdy kolejka jest pełna.
  def enqueue(value)
    return false if size == capacity

    @items[(@head + size) % capacity] = value
    @size += 1
    true
  end

  def front
    @items[@head] unless empty?
  end

  def dequeue
    return nil if empty?

    value = @items[@head]
    # Bufor nie powinien trzymać w pamięci wydanego obiektu.
    @items[@head] = nil
    @head = (@head + 1) % capacity
    @size -= 1
    value
  end
end

def main
  capacity, command_count = gets.split.map(&:to_i)
  queue = CircularQueue.new(capacity)
  command_count.times do
    command, value = gets.split
    case command
    when "enqueue" then puts "NIE" unless queue.enqueue(value.to_i)
    when "dequeue" then puts queue.dequeue || "BRAK"
    when "front" then puts queue.front || "BRAK"
    when "size" then puts queue.size
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
