# Zbiory rozłączne z łączeniem według rozmiaru i kompresją ścieżki.
# Wejście: n i q, a potem q operacji: 0 u v (połącz) lub 1 u v (sprawdź).
# Wyjście: dla każdego sprawdzenia 1 (ten sam zbiór) albo 0.

class UnionFind
  def initialize(n)
    # Korzeń jest własnym rodzicem i tylko on ma aktualny rozmiar.
    @parents = (0...n).to_a
    @sizes = Array.new(n, 1)
  end

  def find_root(v)
    root = v
    root = @parents[root] until @parents[root] == root
    # Drugie przejście przepina całą ścieżkę wprost do korzenia.
    until @parents[v] == root
      parent = @parents[v]
      @parents[v] = root
      v = parent
    end
    root
  end

  # Zwraca false, gdy u i v już były w jednym zbiorze.
  def unite_sets(u, v)
    a = find_root(u)
    b = find_root(v)
    return false if a == b

    # Mniejsze drzewo trafia pod korzeń większego.
    a, b = b, a if @sizes[a] < @sizes[b]
    @parents[b] = a
    @sizes[a] += @sizes[b]
    true
  end

  def connected?(u, v)
    find_root(u) == find_root(v)
  end
end

def main
  numbers = $stdin.read.split.map(&:to_i)
  n, q = numbers.shift(2)
  sets = UnionFind.new(n)
  q.times do
    command, u, v = numbers.shift(3)
    if command.zero?
      sets.unite_sets(u, v)
    else
      puts sets.connected?(u, v) ? 1 : 0
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
