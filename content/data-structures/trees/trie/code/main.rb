# Drzewo trie: zbiór słów z wyszukiwaniem według prefiksu.
# Wejście: q i q poleceń: `insert s`, `remove s`, `contains s`, `complete s`.
# Wyjście: TAK lub NIE dla `contains`; liczba słów i słowa dla `complete`.

class Trie
  # Pole word_count to liczba słów, które kończą się w węźle lub pod nim.
  Node = Struct.new(:children, :is_word, :word_count)

  def initialize
    @root = create_node
  end

  def include?(word)
    node = find_node(word)
    !node.nil? && node.is_word
  end

  def insert(word)
    return if include?(word)

    node = @root
    node.word_count += 1
    word.each_char do |letter|
      node.children[letter] ||= create_node
      node = node.children[letter]
      node.word_count += 1
    end
    node.is_word = true
  end

  def remove(word)
    return unless include?(word)

    node = @root
    node.word_count -= 1
    word.each_char do |letter|
      child = node.children[letter]
      child.word_count -= 1
      # Z gałęzi o zerowym liczniku korzystało tylko usuwane słowo.
      node.children.delete(letter) if child.word_count.zero?
      node = child
    end
    node.is_word = false
  end

  def count_words(prefix)
    find_node(prefix)&.word_count || 0
  end

  # Zwraca słowa o danym prefiksie w kolejności alfabetycznej.
  def list_words(prefix)
    words = []
    node = find_node(prefix)
    collect_words(node, prefix.chars, words) if node
    words
  end

  private

  def create_node
    Node.new({}, false, 0)
  end

  def find_node(prefix)
    node = @root
    prefix.each_char do |letter|
      node = node.children[letter]
      break unless node
    end
    node
  end

  def collect_words(node, path, words)
    words << path.join if node.is_word
    node.children.keys.sort.each do |letter|
      path.push(letter)
      collect_words(node.children[letter], path, words)
      path.pop
    end
  end
end

def main
  trie = Trie.new
  gets.to_i.times do
    command, word = gets.split
    case command
    when "insert" then trie.insert(word)
    when "remove" then trie.remove(word)
    when "contains" then puts trie.include?(word) ? "TAK" : "NIE"
    when "complete"
      puts [trie.count_words(word), *trie.list_words(word)].join(" ")
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
