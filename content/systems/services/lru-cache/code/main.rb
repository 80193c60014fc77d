# Pamięć podręczna LRU: przechowuje c ostatnio używanych kluczy.
# Wejście: c i q, a potem q poleceń: put k x (zapisz) lub get k (odczytaj).
# Wyjście: dla każdego odczytu wartość albo BRAK.

class LruCache
  class Node
    attr_reader :key
    attr_accessor :value, :previous, :next

    def initialize(key, value)
      @key = key
      @value = value
      @previous = self
      @next = self
    end
  end

  def initialize(capacity)
    @capacity = capacity
    @nodes = {}
    # Za wartownikiem stoi najnowszy wpis, a przed nim najstarszy.
    @sentinel = Node.new(nil, nil)
  end

  def get(key)
    node = @nodes[key]
    return nil unless node

    unlink_node(node)
    push_front(node)
    node.value
  end

  def put(key, value)
    if @nodes.key?(key)
      @nodes[key].value = value
      unlink_node(@nodes[key])
    else
      evict_oldest if @nodes.size == @capacity
      @nodes[key] = Node.new(key, value)
    end
    push_front(@nodes[key])
    value
  end

  private

  def evict_oldest
    oldest = @sentinel.previous
    unlink_node(oldest)
    # Tylko do tego węzeł potrzebuje własnego klucza.
    @nodes.delete(oldest.key)
  end

  def push_front(node)
    node.previous = @sentinel
    node.next = @sentinel.next
    node.next.previous = node
    @sentinel.next = node
  end

  def unlink_node(node)
    node.previous.next = node.next
    node.next.previous = node.previous
  end
end

def main
  capacity, command_count = gets.split.map(&:to_i)
  cache = LruCache.new(capacity)
  command_count.times do
    command, key, value = gets.split
    case command
    when "put" then cache.put(key.to_i, value.to_i)
    when "get" then puts cache.get(key.to_i) || "BRAK"
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
