# Odległość punktu od odcinka i od prostej.
# Wejście: q, a potem q trójek punktów A, B, P (całkowite pary x y).
# Wyjście: odległość P od odcinka AB i od prostej AB (BRAK, gdy A = B).

Point = Struct.new(:x, :y)

def compute_cross_product(a, b, p)
  (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x)
end

def compute_dot_product(a, b, p)
  (b.x - a.x) * (p.x - a.x) + (b.y - a.y) * (p.y - a.y)
end

def get_distance(a, b)
  Math.hypot(b.x - a.x, b.y - a.y)
end

# Dzieli pole równoległoboku przez podstawę. Wymaga różnych a i b.
def get_line_distance(a, b, p)
  compute_cross_product(a, b, p).abs / get_distance(a, b)
end

def get_segment_distance(a, b, p)
  dot_product = compute_dot_product(a, b, p)
  squared_length = compute_dot_product(a, b, b)
  # Rzut wypada w a lub przed nim. Tu trafia też odcinek o długości zero.
  return get_distance(p, a) if dot_product <= 0
  return get_distance(p, b) if dot_product >= squared_length

  get_line_distance(a, b, p)
end

def main
  query_count, *coordinates = $stdin.read.split.map(&:to_i)
  points = coordinates.each_slice(2).map { |x, y| Point.new(x, y) }
  points.each_slice(3).first(query_count).each do |a, b, p|
    line_text = a == b ? 'BRAK' : format('%.4f', get_line_distance(a, b, p))
    puts format('%.4f %s', get_segment_distance(a, b, p), line_text)
  end
end

main if __FILE__ == $PROGRAM_NAME
