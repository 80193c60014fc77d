# Algorytm Cohena-Sutherlanda: obcina odcinki do prostokątnego okna.
# Wejście: n, lewy dolny i prawy górny róg okna, końce n odcinków (pary x y).
# Wyjście: dla każdego odcinka końce widocznej części albo BRAK.

LEFT = 0b0001
RIGHT = 0b0010
BOTTOM = 0b0100
TOP = 0b1000

Point = Struct.new(:x, :y)
Window = Struct.new(:left, :bottom, :right, :top)

def compute_outcode(window, point)
  code = 0
  code |= LEFT if point.x < window.left
  code |= RIGHT if point.x > window.right
  code |= BOTTOM if point.y < window.bottom
  code |= TOP if point.y > window.top
  code
end

# Za wybraną prostą leży tylko jeden koniec, więc nie dzielimy przez zero.
def intersect_edge(window, a, b, code)
  if code.anybits?(LEFT | RIGHT)
    x = code.anybits?(LEFT) ? window.left : window.right
    y = a.y + ((b.y - a.y) * (x - a.x)).fdiv(b.x - a.x)
  else
    y = code.anybits?(BOTTOM) ? window.bottom : window.top
    x = a.x + ((b.x - a.x) * (y - a.y)).fdiv(b.y - a.y)
  end
  Point.new(x, y)
end

# Zwraca końce widocznej części albo `nil`.
def clip_segment(window, a, b)
  p = a
  q = b
  loop do
    code_p = compute_outcode(window, p)
    code_q = compute_outcode(window, q)
    return [p, q] if (code_p | code_q).zero?
    return nil if code_p.anybits?(code_q)

    # Liczymy z pierwotnych końców, aby nie gromadzić błędów zaokrągleń.
    if code_p.nonzero?
      p = intersect_edge(window, a, b, code_p)
    else
      q = intersect_edge(window, a, b, code_q)
    end
  end
end

def main
  segment_count, *coordinates = $stdin.read.split.map(&:to_i)
  window = Window.new(*coordinates.shift(4))
  coordinates.each_slice(4).first(segment_count).each do |ax, ay, bx, by|
    visible = clip_segment(window, Point.new(ax, ay), Point.new(bx, by))
    if visible
      p, q = visible
      puts format('%.4f %.4f %.4f %.4f', p.x, p.y, q.x, q.y)
    else
      puts 'BRAK'
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
