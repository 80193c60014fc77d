# Lista z przeskokami: uporządkowany zbiór liczb z losowymi skrótami.
# Wejście: q, a potem q poleceń + x, - x albo ? x.
# Wyjście: TAK lub NIE dla każdego pytania, potem poziomy od najwyższego.

class SkipList
  MAX_HEIGHT = 32
  MULTIPLIER = 48_271
  MODULUS = (2**31) - 1

  Node = Struct.new(:key, :next)

  attr_reader :level_count

  # Ziarno musi być liczbą od 1 do MODULUS - 1.
  def initialize(seed:)
    # Klucza głowy nigdy nie odczytujemy.
    @head = Node.new(nil, Array.new(MAX_HEIGHT))
    @level_count = 0
    @random_state = seed
  end

  def contains?(key)
    find_predecessors(key)[0].next[0]&.key == key
  end

  def insert(key)
    predecessors = find_predecessors(key)
    return if predecessors[0].next[0]&.key == key

    height = generate_height
    node = Node.new(key, Array.new(height))
    height.times do |level|
      node.next[level] = predecessors[level].next[level]
      predecessors[level].next[level] = node
    end
    @level_count = [@level_count, height].max
  end

  def remove(key)
    predecessors = find_predecessors(key)
    node = predecessors[0].next[0]
    return unless node&.key == key

    node.next.each_with_index do |successor, level|
      predecessors[level].next[level] = successor
      @level_count -= 1 if @head.next[level].nil?
    end
  end

  def traverse_level(level)
    return to_enum(:traverse_level, level) unless block_given?

    node = @head.next[level]
    while node
      yield node.key
      node = node.next[level]
    end
  end

  private

  def find_predecessors(key)
    # Na pustych poziomach poprzednikiem pozostaje głowa.
    predecessors = Array.new(MAX_HEIGHT, @head)
    node = @head
    (@level_count - 1).downto(0) do |level|
      while (successor = node.next[level]) && successor.key < key
        node = successor
      end
      predecessors[level] = node
    end
    predecessors
  end

  # Każdy następny poziom węzeł osiąga z prawdopodobieństwem 1/2.
  def generate_height
    height = 1
    height += 1 while height < MAX_HEIGHT && generate_bit == 1
    height
  end

  def generate_bit
    @random_state = @random_state * MULTIPLIER % MODULUS
    @random_state % 2
  end
end

def main
  q, *tokens = $stdin.read.split
  list = SkipList.new(seed: 324)
  tokens.first(2 * q.to_i).each_slice(2) do |command, argument|
    key = argument.to_i
    case command
    when "+" then list.insert(key)
    when "-" then list.remove(key)
    when "?" then puts list.contains?(key) ? "TAK" : "NIE"
    end
  end
  (list.level_count - 1).downto(0) do |level|
    puts list.traverse_level(level).to_a.join(" ")
  end
end

main if __FILE__ == $PROGRAM_NAME
