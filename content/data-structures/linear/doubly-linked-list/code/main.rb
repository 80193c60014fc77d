# Lista dwukierunkowa, cykliczna, z wartownikiem.
# Wejście: n i q, a potem q poleceń wstawiania i usuwania numerów od 1 do n.
# Wyjście: usunięte numery (lub BRAK), potem lista od przodu i od tyłu.

class DoublyLinkedList
  include Enumerable

  Node = Struct.new(:value, :previous, :next)

  def initialize
    # W pustej liście wartownik jest swoim własnym sąsiadem.
    @sentinel = Node.new
    @sentinel.previous = @sentinel
    @sentinel.next = @sentinel
  end

  def empty?
    @sentinel.next.equal?(@sentinel)
  end

  def first_node
    @sentinel.next unless empty?
  end

  def last_node
    @sentinel.previous unless empty?
  end

  def insert_after(previous, value)
    node = Node.new(value, previous, previous.next)
    node.previous.next = node
    node.next.previous = node
    node
  end

  def insert_before(next_node, value)
    insert_after(next_node.previous, value)
  end

  def push_front(value)
    insert_after(@sentinel, value)
  end

  def push_back(value)
    insert_before(@sentinel, value)
  end

  # Węzeł musi należeć do listy.
  def remove(node)
    node.previous.next = node.next
    node.next.previous = node.previous
    node.value
  end

  # Zwraca pierwszy węzeł o podanej wartości albo nil.
  def find_node(value)
    node = @sentinel.next
    node = node.next until node.equal?(@sentinel) || node.value == value
    node unless node.equal?(@sentinel)
  end

  def each
    return to_enum unless block_given?

    node = @sentinel.next
    until node.equal?(@sentinel)
      yield node.value
      node = node.next
    end
  end

  def reverse_each
    return to_enum(:reverse_each) unless block_given?

    node = @sentinel.previous
    until node.equal?(@sentinel)
      yield node.value
      node = node.previous
    end
  end
end

def run_removal(list, nodes, node)
  if node
    nodes[node.value] = nil
    puts list.remove(node)
  else
    puts "BRAK"
  end
end

def main
  n, command_count = gets.split.map(&:to_i)
  list = DoublyLinkedList.new
  # nodes[x] to węzeł z numerem x, więc nie trzeba go szukać.
  nodes = Array.new(n + 1)
  command_count.times do
    command, *parameters = gets.split
    case [command, *parameters.map(&:to_i)]
    in ["push_front", x] then nodes[x] = list.push_front(x)
    in ["push_back", x] then nodes[x] = list.push_back(x)
    in ["insert_after", y, x] then nodes[x] = list.insert_after(nodes[y], x)
    in ["insert_before", y, x] then nodes[x] = list.insert_before(nodes[y], x)
    in ["find", x] then puts list.find_node(x) ? "TAK" : "NIE"
    in ["remove", x] then run_removal(list, nodes, nodes[x])
    in ["pop_front"] then run_removal(list, nodes, list.first_node)
    in ["pop_back"] then run_removal(list, nodes, list.last_node)
    end
  end
  puts list.to_a.join(" ")
  puts list.reverse_each.to_a.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
