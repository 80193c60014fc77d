# Lista jednokierunkowa ze wskaźnikami na głowę i ogon.
# Wejście: q, a potem q poleceń, każde w osobnym wierszu.
# Wyjście: odpowiedzi na polecenia, a na końcu lista od głowy do ogona.

class SinglyLinkedList
  include Enumerable

  Node = Struct.new(:value, :next)

  def initialize
    @head = nil
    @tail = nil
  end

  def push_front(value)
    @head = Node.new(value, @head)
    @tail = @head if @tail.nil?
  end

  def push_back(value)
    @tail ? insert_after(@tail, value) : push_front(value)
  end

  def insert_after(previous, value)
    previous.next = Node.new(value, previous.next)
    @tail = previous.next if @tail.equal?(previous)
  end

  # Zwraca pierwszy węzeł o podanej wartości albo nil.
  def find_node(value)
    node = @head
    node = node.next while node && node.value != value
    node
  end

  def pop_front
    return nil unless @head

    value = @head.value
    unlink_node(nil, @head)
    value
  end

  def remove(value)
    previous = nil
    node = @head
    while node && node.value != value
      previous = node
      node = node.next
    end
    return false unless node

    unlink_node(previous, node)
    true
  end

  def reverse!
    # Od previous zaczyna się część odwrócona, a od node nietknięta.
    previous = nil
    node = @head
    while node
      next_node = node.next
      node.next = previous
      previous = node
      node = next_node
    end
    @head, @tail = @tail, @head
    self
  end

  def each
    node = @head
    while node
      yield node.value
      node = node.next
    end
  end

  private

  # Głowa nie ma poprzednika, więc dla niej previous to nil.
  def unlink_node(previous, node)
    if previous
      previous.next = node.next
    else
      @head = node.next
    end
    @tail = previous if @tail.equal?(node)
  end
end

def main
  list = SinglyLinkedList.new
  gets.to_i.times do
    case gets.split
    in ["push_front", value] then list.push_front(value.to_i)
    in ["push_back", value] then list.push_back(value.to_i)
    in ["insert_after", key, value]
      previous = list.find_node(key.to_i)
      previous ? list.insert_after(previous, value.to_i) : puts("BRAK")
    in ["pop_front"] then puts list.pop_front || "BRAK"
    in ["remove", value] then puts "BRAK" unless list.remove(value.to_i)
    in ["find", value] then puts list.find_node(value.to_i) ? "TAK" : "NIE"
    in ["reverse"] then list.reverse!
    end
  end
  puts list.to_a.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
