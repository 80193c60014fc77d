# Optymalizacja otoczką wypukłą: skok kosztuje kwadrat długości plus c.
# Wejście: n (co najmniej 1) i c, a potem n rosnących położeń.
# Wyjście: najmniejszy koszt trasy z 0 do n - 1, a pod nim jej czujniki.

Line = Struct.new(:slope, :intercept, :source) do
  def evaluate_at(x)
    (slope * x) + intercept
  end
end

class LowerEnvelope
  def initialize
    @lines = []
  end

  # Nachylenia kolejnych prostych muszą maleć.
  def add_line(line)
    @lines.pop while @lines.size >= 2 && redundant?(*@lines.last(2), line)
    @lines << line
  end

  # Punkty kolejnych zapytań nie mogą maleć.
  def find_lowest_line(x)
    while @lines.size >= 2
      break if @lines[0].evaluate_at(x) < @lines[1].evaluate_at(x)

      @lines.shift
    end
    @lines.first
  end

  private

  # Czy r wyprzedza q nie później, niż q wyprzedza p?
  def redundant?(p, q, r)
    left = (r.intercept - q.intercept) * (p.slope - q.slope)
    right = (q.intercept - p.intercept) * (q.slope - r.slope)
    left <= right
  end
end

# Zwraca koszt trasy i jej czujniki.
def find_cheapest_route(positions, fixed_cost)
  envelope = LowerEnvelope.new
  senders = Array.new(positions.size)
  cost = 0
  positions.each_with_index do |x, i|
    if i.positive?
      lowest = envelope.find_lowest_line(x)
      cost = (x * x) + fixed_cost + lowest.evaluate_at(x)
      senders[i] = lowest.source
    end
    envelope.add_line(Line.new(-2 * x, cost + (x * x), i))
  end

  sensors = [positions.size - 1]
  sensors << senders[sensors.last] until sensors.last.zero?
  [cost, sensors.reverse]
end

def main
  n, fixed_cost, *positions = $stdin.read.split.map(&:to_i)
  cost, sensors = find_cheapest_route(positions.first(n), fixed_cost)
  puts cost
  puts sensors.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
