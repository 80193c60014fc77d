# Algorytm Aho-Corasick: wystąpienia wielu wzorców w jednym przejściu.
# Wejście: tekst, liczba k i k niepustych wzorców, w osobnych wierszach.
# Wyjście: liczba wystąpień, a dla każdego wiersz: początek i wzorzec.

class Node
  attr_reader :children
  attr_accessor :pattern
  # Najdłuższy sufiks właściwy obecny w drzewie.
  attr_accessor :suffix_link
  # Najdłuższy sufiks właściwy, który jest wzorcem.
  attr_accessor :output_link

  def initialize
    @children = {}
  end

  def longest_match
    pattern ? self : output_link
  end
end

class AhoCorasick
  def initialize(patterns)
    @root = Node.new
    patterns.each { |pattern| insert_pattern(pattern) }
    build_links
  end

  # Zwraca pary: początek wystąpienia i wzorzec.
  def find_matches(text)
    matches = []
    node = @root
    text.each_char.with_index do |symbol, i|
      node = follow_symbol(node, symbol)
      output = node.longest_match
      while output
        matches << [i + 1 - output.pattern.size, output.pattern]
        output = output.output_link
      end
    end
    matches
  end

  private

  def insert_pattern(pattern)
    last_node = pattern.each_char.reduce(@root) do |node, symbol|
      node.children[symbol] ||= Node.new
    end
    last_node.pattern = pattern
  end

  def build_links
    # Idziemy wszerz, więc łącza płytszych węzłów są już gotowe.
    queue = [@root]
    until queue.empty?
      parent = queue.shift
      parent.children.each do |symbol, child|
        child.suffix_link = follow_symbol(parent.suffix_link, symbol)
        child.output_link = child.suffix_link.longest_match
        queue << child
      end
    end
  end

  def follow_symbol(node, symbol)
    node = node.suffix_link until node.nil? || node.children.key?(symbol)
    node ? node.children[symbol] : @root
  end
end

def main
  text, count, *patterns = $stdin.readlines(chomp: true)
  matches = AhoCorasick.new(patterns.first(count.to_i)).find_matches(text)
  puts matches.size
  matches.each { |start, pattern| puts "#{start} #{pattern}" }
end

main if __FILE__ == $PROGRAM_NAME
