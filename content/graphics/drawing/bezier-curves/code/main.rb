# Algorytm de Casteljau: przybliża krzywą Béziera łamaną.
# Wejście: stopień n, liczba odcinków k, a potem n + 1 punktów (pary x y).
# Wyjście: k + 1 punktów krzywej dla t = 0, 1/k, ..., 1.

Point = Struct.new(:x, :y)

def interpolate_points(a, b, t)
  Point.new((1 - t) * a.x + t * b.x, (1 - t) * a.y + t * b.y)
end

def evaluate_bezier(control_points, t)
  points = control_points
  # Każda runda zastępuje pary sąsiadów punktami leżącymi między nimi.
  while points.size > 1
    points = points.each_cons(2).map { |a, b| interpolate_points(a, b, t) }
  end
  points.first
end

def flatten_bezier(control_points, segment_count)
  # Dzielenie, inaczej niż sumowanie kroków, daje na końcu dokładnie t = 1.
  (0..segment_count).map do |j|
    evaluate_bezier(control_points, j.fdiv(segment_count))
  end
end

def main
  _degree, segment_count, *tokens = $stdin.read.split
  control_points = tokens.each_slice(2).map { |x, y| Point.new(x.to_f, y.to_f) }
  flatten_bezier(control_points, segment_count.to_i).each do |point|
    puts format('%.4f %.4f', point.x, point.y)
  end
end

main if __FILE__ == $PROGRAM_NAME
