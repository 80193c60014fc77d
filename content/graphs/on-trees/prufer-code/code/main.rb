# Kod Prüfera: zamienia drzewo na ciąg i ciąg na drzewo w czasie liniowym.
# Wejście: n, n - 1 krawędzi do zakodowania i n - 2 liczby do zdekodowania.
# Wyjście: kod drzewa, a pod nim krawędzie odczytane z podanego kodu.

# edges to tablica par [u, v].
def encode_prufer(edges)
  n = edges.size + 1
  degrees = Array.new(n, 0)
  # XOR numerów sąsiadów: w liściu jest to numer jedynego sąsiada.
  neighbor_xor = Array.new(n, 0)
  edges.each do |u, v|
    degrees[u] += 1
    degrees[v] += 1
    neighbor_xor[u] ^= v
    neighbor_xor[v] ^= u
  end
  leaves = LeafQueue.new(degrees)
  Array.new(n - 2) do
    neighbor = neighbor_xor[leaves.smallest]
    neighbor_xor[neighbor] ^= leaves.smallest
    leaves.remove_smallest(neighbor)
    neighbor
  end
end

def decode_prufer(code)
  n = code.size + 2
  degrees = Array.new(n, 1)
  code.each { |v| degrees[v] += 1 }
  leaves = LeafQueue.new(degrees)
  edges = []
  code.each do |neighbor|
    edges << [leaves.smallest, neighbor]
    leaves.remove_smallest(neighbor)
  end
  edges << [leaves.smallest, n - 1]
end

# Wskazuje najmniejszy liść drzewa, z którego odrywamy liście.
class LeafQueue
  attr_reader :smallest

  def initialize(degrees)
    @degrees = degrees
    @scan_index = -1
    scan_to_next_leaf
  end

  def remove_smallest(neighbor)
    @degrees[neighbor] -= 1
    # Nowy liść na lewo od indeksu jest mniejszy od wszystkich innych.
    if @degrees[neighbor] == 1 && neighbor < @scan_index
      @smallest = neighbor
    else
      scan_to_next_leaf
    end
  end

  private

  def scan_to_next_leaf
    unscanned = (@scan_index + 1)...@degrees.size
    @scan_index = unscanned.find { |v| @degrees[v] == 1 }
    @smallest = @scan_index
  end
end

def main
  n, *numbers = $stdin.read.split.map(&:to_i)
  edges = numbers.shift(2 * (n - 1)).each_slice(2).to_a
  code = numbers.first(n - 2)

  puts encode_prufer(edges).join(" ")
  decode_prufer(code).each { |edge| puts edge.join(" ") }
end

main if __FILE__ == $PROGRAM_NAME
