# Metoda najmniejszych kwadratów: dopasowuje do punktów prostą y = ax + b.
# Wejście: n, a potem n par x y.
# Wyjście: a i b, niżej suma kwadratów reszt; BRAK, gdy x się nie zmienia.

Line = Struct.new(:slope, :intercept, :mean_x, :mean_y)

# Każdy punkt jest parą [x, y].
def fit_least_squares(points)
  # Porównujemy same x: zaokrąglona średnia może dać niezerowy mianownik.
  return nil if points.all? { |x, _| x == points[0][0] }

  mean_x = points.sum(&:first).fdiv(points.size)
  mean_y = points.sum(&:last).fdiv(points.size)
  sum_xx = points.sum { |x, _| (x - mean_x)**2 }
  sum_xy = points.sum { |x, y| (x - mean_x) * (y - mean_y) }
  slope = sum_xy / sum_xx
  # Najlepsza prosta przechodzi przez środek ciężkości.
  Line.new(slope, mean_y - (slope * mean_x), mean_x, mean_y)
end

# Odchylenia od średnich, bo przy dużych x wyrazy ax i b prawie się znoszą.
def compute_squared_error(points, line)
  points.sum { |x, y| (y - line.mean_y - (line.slope * (x - line.mean_x)))**2 }
end

def main
  tokens = $stdin.read.split
  n = tokens.shift.to_i
  points = tokens.map(&:to_f).each_slice(2).first(n)
  line = fit_least_squares(points)
  if line
    puts format('%.6f %.6f', line.slope, line.intercept)
    puts format('%.6f', compute_squared_error(points, line))
  else
    puts 'BRAK'
  end
end

main if __FILE__ == $PROGRAM_NAME
