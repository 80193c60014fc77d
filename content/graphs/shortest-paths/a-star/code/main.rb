# Algorytm A*: najtańsza trasa z S do M na planszy (# to ściana, ~ to bagno).
# Wejście: wysokość i szerokość planszy, a potem jej wiersze.
# Wyjście: koszt i kolejne pola trasy (wiersz, kolumna) albo BRAK.

SWAMP_COST = 3
DIRECTIONS = [[-1, 0], [0, -1], [0, 1], [1, 0]].freeze

# Pola to pary [y, x]. Zwraca koszt i trasę albo nil, gdy jej nie ma.
def a_star(board, source, target)
  costs = { source => 0 }
  previous = {}
  # Wpis to [f, h, pole]: przy równych f wygrywa pole bliższe celu.
  queue = MinHeap.new
  estimate = estimate_cost(source, target)
  queue.push([estimate, estimate, source])
  until queue.empty?
    f, h, u = queue.pop
    cost = costs[u]
    return [cost, restore_path(previous, target)] if u == target
    # Nieaktualny wpis: znamy już tańsze dojście do tego pola.
    next if f > cost + h

    each_move(board, u) do |v, weight|
      candidate = cost + weight
      next unless candidate < costs.fetch(v, Float::INFINITY)

      costs[v] = candidate
      previous[v] = u
      estimate = estimate_cost(v, target)
      queue.push([candidate + estimate, estimate, v])
    end
  end
  nil
end

# Odległość Manhattan nie zawyża, bo krok kosztuje co najmniej 1.
def estimate_cost(cell, target)
  (cell[0] - target[0]).abs + (cell[1] - target[1]).abs
end

def each_move(board, cell)
  DIRECTIONS.each do |dy, dx|
    y = cell[0] + dy
    x = cell[1] + dx
    next unless y.between?(0, board.size - 1)
    next unless x.between?(0, board[y].size - 1)
    next if board[y][x] == "#"

    yield [y, x], board[y][x] == "~" ? SWAMP_COST : 1
  end
end

def restore_path(previous, target)
  path = [target]
  path << previous[path.last] while previous.key?(path.last)
  path.reverse
end

# Kopiec binarny, który porównuje wpisy operatorem <=>.
class MinHeap
  def initialize
    @entries = []
  end

  def empty?
    @entries.empty?
  end

  def push(entry)
    i = @entries.size
    while i.positive? && before?(entry, @entries[(i - 1) / 2])
      @entries[i] = @entries[(i - 1) / 2]
      i = (i - 1) / 2
    end
    @entries[i] = entry
  end

  def pop
    top = @entries.first
    last = @entries.pop
    replace_root(last) unless empty?
    top
  end

  private

  def before?(first, second)
    (first <=> second).negative?
  end

  def replace_root(entry)
    i = 0
    while (child = 2 * i + 1) < @entries.size
      sibling = @entries[child + 1]
      child += 1 if sibling && before?(sibling, @entries[child])
      break unless before?(@entries[child], entry)

      @entries[i] = @entries[child]
      i = child
    end
    @entries[i] = entry
  end
end

def find_cell(board, symbol)
  board.join.index(symbol).divmod(board.first.size)
end

def main
  _height, _width, *board = $stdin.read.split

  cost, path = a_star(board, find_cell(board, "S"), find_cell(board, "M"))

  if path
    puts cost
    path.each { |cell| puts cell.join(" ") }
  else
    puts "BRAK"
  end
end

main if __FILE__ == $PROGRAM_NAME
