# Interpolacja Lagrange'a: oblicza wartości wielomianu interpolacyjnego.
# Wejście: n i q, potem n par x y, a na końcu q argumentów.
# Wyjście: q wartości wielomianu albo BRAK, gdy węzeł się powtarza.

Point = Struct.new(:x, :y)

def interpolate_lagrange(points, t)
  points.each_with_index.sum do |point, i|
    # Waga wynosi 1 w węźle i, a 0 w każdym innym węźle.
    weight = 1.0
    points.each_with_index do |other, j|
      weight *= (t - other.x).fdiv(point.x - other.x) if j != i
    end
    point.y * weight
  end
end

def duplicate_nodes?(points)
  points.map(&:x).sort.each_cons(2).any? { |left, right| left == right }
end

def main
  tokens = $stdin.read.split
  n, query_count = tokens.shift(2).map(&:to_i)
  numbers = tokens.map(&:to_f)
  points = Array.new(n) { Point.new(*numbers.shift(2)) }
  if duplicate_nodes?(points)
    puts 'BRAK'
  else
    numbers.first(query_count).each do |t|
      puts format('%.6f', interpolate_lagrange(points, t))
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
