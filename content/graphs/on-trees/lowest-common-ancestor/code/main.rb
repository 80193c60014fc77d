# Najniższy wspólny przodek metodą skoków binarnych. Korzeń ma numer 0.
# Wejście: n i q, rodzice wierzchołków od 1 do n - 1, a potem q par u v.
# Wyjście: dla każdej pary jej najniższy wspólny przodek.

class LowestCommonAncestor
  # Korzeń musi być własnym rodzicem: parents[0] == 0.
  def initialize(parents)
    @depths = compute_depths(parents)
    row_count = @depths.max.bit_length
    # Wiersz k podaje przodków leżących 2^k poziomów wyżej.
    @ancestors = [parents.dup]
    while @ancestors.size < row_count
      previous = @ancestors.last
      @ancestors << previous.map { |ancestor| previous[ancestor] }
    end
  end

  def find_lca(u, v)
    u, v = v, u if @depths[u] < @depths[v]
    (@ancestors.size - 1).downto(0) do |k|
      u = @ancestors[k][u] if @depths[u] - @depths[v] >= (1 << k)
    end
    return u if u == v

    # Pomijamy skoki kończące się spotkaniem, bo mogłyby minąć cel.
    @ancestors.reverse_each do |row|
      next if row[u] == row[v]

      u = row[u]
      v = row[v]
    end
    @ancestors[0][u]
  end

  private

  def compute_depths(parents)
    depths = Array.new(parents.size)
    depths[0] = 0
    # Na stosie czekają wierzchołki o nieznanej jeszcze głębokości.
    stack = []
    parents.each_index do |start|
      v = start
      while depths[v].nil?
        stack << v
        v = parents[v]
      end
      until stack.empty?
        v = stack.pop
        depths[v] = depths[parents[v]] + 1
      end
    end
    depths
  end
end

def main
  n, q, *numbers = $stdin.read.split.map(&:to_i)
  tree = LowestCommonAncestor.new([0] + numbers.shift(n - 1))
  numbers.each_slice(2).first(q).each do |u, v|
    puts tree.find_lca(u, v)
  end
end

main if __FILE__ == $PROGRAM_NAME
