# Tablica haszująca z łańcuchami: zbiór liczb całkowitych.
# Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
# Wyjście: TAK lub NIE dla każdego wyszukiwania.

class ChainedHashSet
  Node = Struct.new(:key, :next)
  INITIAL_BUCKET_COUNT = 5

  def initialize
    @buckets = Array.new(INITIAL_BUCKET_COUNT)
    @size = 0
  end

  def include?(key)
    node = @buckets[hash_key(key)]
    node = node.next while node && node.key != key
    !node.nil?
  end

  def insert(key)
    return if include?(key)

    link_node(Node.new(key))
    @size += 1
    grow_table if @size > @buckets.size
  end

  def remove(key)
    index = hash_key(key)
    previous = nil
    node = @buckets[index]
    while node && node.key != key
      previous = node
      node = node.next
    end
    return unless node

    if previous
      previous.next = node.next
    else
      @buckets[index] = node.next
    end
    @size -= 1
  end

  private

  def hash_key(key)
    # Ta reszta jest nieujemna także dla ujemnego klucza.
    key % @buckets.size
  end

  def link_node(node)
    index = hash_key(node.key)
    node.next = @buckets[index]
    @buckets[index] = node
  end

  def grow_table
    old_buckets = @buckets
    bucket_count = 2 * old_buckets.size + 1
    bucket_count += 1 until prime?(bucket_count)
    @buckets = Array.new(bucket_count)
    old_buckets.each do |node|
      while node
        # Dołączenie do nowego łańcucha nadpisze pole next.
        next_node = node.next
        link_node(node)
        node = next_node
      end
    end
  end

  def prime?(number)
    divisors = 2..Integer.sqrt(number)
    number >= 2 && divisors.none? { |divisor| (number % divisor).zero? }
  end
end

def main
  q, *tokens = $stdin.read.split
  keys = ChainedHashSet.new
  tokens.first(2 * q.to_i).each_slice(2) do |command, key|
    case command
    when "+" then keys.insert(key.to_i)
    when "-" then keys.remove(key.to_i)
    when "?" then puts keys.include?(key.to_i) ? "TAK" : "NIE"
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
