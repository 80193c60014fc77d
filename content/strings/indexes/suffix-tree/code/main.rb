# Drzewo sufiksowe (algorytm Ukkonena): powtórzenia i wystąpienia wzorców.
# Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
# Wyjście: długość najdłuższego powtórzenia; liczby i pozycje wystąpień.

class SuffixTree
  # Ścieżka od korzenia do węzła to depth znaków tekstu od pozycji start.
  Node = Struct.new(:start, :depth, :children, :link)

  attr_reader :longest_repeat

  def initialize(text)
    @text = "#{text}$".bytes
    @root = Node.new(0, 0, {})
    @longest_repeat = 0
    node = @root
    # Pozycja pierwszego sufiksu, który nie ma jeszcze liścia.
    j = 0
    @text.each_with_index do |letter, i|
      previous = nil
      while j <= i
        node = skip_edges(node, j, i - j)
        child = node.children[@text[j + node.depth]]
        is_present = child && @text[child.start + i - j] == letter
        parent = child && !is_present ? split_edge(node, child, i - j) : node
        previous.link = parent if previous
        # Krótsze sufiksy też już są w drzewie.
        break if is_present

        attach_child(parent, Node.new(j, @text.size - j, {}))
        previous = parent
        node = node.link || @root
        j += 1
      end
    end
  end

  # Zwraca nieposortowane pozycje wystąpień.
  def find_occurrences(pattern)
    positions = []
    stack = [find_node(pattern)].compact
    until stack.empty?
      node = stack.pop
      positions << node.start if node.children.empty?
      stack.concat(node.children.values)
    end
    positions
  end

  private

  def attach_child(parent, child)
    parent.children[@text[child.start + parent.depth]] = child
  end

  # Schodzi wzdłuż sufiksu j całymi krawędziami, najdalej na głębokość depth.
  def skip_edges(node, j, depth)
    child = node.children[@text[j + node.depth]]
    while child && child.depth <= depth
      node = child
      child = node.children[@text[j + node.depth]]
    end
    node
  end

  def split_edge(parent, child, depth)
    middle = Node.new(child.start, depth, {})
    attach_child(parent, middle)
    attach_child(middle, child)
    @longest_repeat = [@longest_repeat, depth].max
    middle
  end

  def find_node(pattern)
    node = @root
    pattern.each_byte.with_index do |letter, h|
      node = node.children[letter] if h == node.depth
      return nil if node.nil? || @text[node.start + h] != letter
    end
    node
  end
end

def main
  tree = SuffixTree.new(gets.chomp)
  puts tree.longest_repeat
  gets.to_i.times do
    positions = tree.find_occurrences(gets.chomp).sort
    puts [positions.size, *positions].join(" ")
  end
end

main if __FILE__ == $PROGRAM_NAME
