# Zamiatanie: liczy przecięcia odcinków poziomych z pionowymi.
# Wejście: n, a potem n odcinków x1 y1 x2 y2.
# Wyjście: liczba par (poziomy, pionowy), które mają punkt wspólny.

# Ta kolejność przy równych x sprawia, że liczą się też końce odcinków.
EVENT_ORDER = { insert: 0, query: 1, remove: 2 }.freeze

Event = Struct.new(:x, :kind, :low, :high)

class FenwickTree
  def initialize(size)
    @sums = Array.new(size + 1, 0)
  end

  def add_value(index, delta)
    i = index + 1
    while i < @sums.size
      @sums[i] += delta
      i += i & -i
    end
  end

  def sum_prefix(length)
    total = 0
    while length.positive?
      total += @sums[length]
      length -= length & -length
    end
    total
  end
end

def create_events(segments)
  events = segments.flat_map do |x1, y1, x2, y2|
    if x1 == x2
      [Event.new(x1, :query, *[y1, y2].minmax)]
    else
      left, right = [x1, x2].minmax
      [Event.new(left, :insert, y1, y1), Event.new(right, :remove, y1, y1)]
    end
  end
  events.sort_by { |event| [event.x, EVENT_ORDER[event.kind]] }
end

def count_intersections(segments)
  # Kompresja współrzędnych: różne y dostają rosnąco numery od 0.
  heights = segments.flat_map { |_, y1, _, y2| [y1, y2] }
  ranks = heights.uniq.sort.each_with_index.to_h
  active = FenwickTree.new(ranks.size)
  total = 0
  create_events(segments).each do |event|
    low, high = ranks.values_at(event.low, event.high)
    case event.kind
    when :insert
      active.add_value(low, 1)
    when :query
      total += active.sum_prefix(high + 1) - active.sum_prefix(low)
    when :remove
      active.add_value(low, -1)
    end
  end
  total
end

def main
  n, *numbers = $stdin.read.split.map(&:to_i)
  puts count_intersections(numbers.each_slice(4).first(n))
end

main if __FILE__ == $PROGRAM_NAME
