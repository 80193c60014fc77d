# Płatek Kocha: obchodzi brzeg fraktala za pomocą grafiki żółwia.
# Wejście: stopień n i bok początkowego trójkąta.
# Wyjście: współrzędne kolejnych wierzchołków, zaczynając od (0, 0).

class Turtle
  # Kierunek to całkowita liczba stopni, więc skręty nie gromadzą błędów.
  attr_accessor :heading

  def initialize(&on_vertex)
    @on_vertex = on_vertex
    @x = 0.0
    @y = 0.0
    @heading = 0
  end

  # Zgłasza początek kroku, dzięki czemu każdy wierzchołek pojawia się raz.
  def move_forward(length)
    @on_vertex.call(@x, @y)
    radians = heading * Math::PI / 180
    @x += length * Math.cos(radians)
    @y += length * Math.sin(radians)
  end
end

# Żółw kończy w tym samym miejscu i kierunku co po prostym kroku.
def trace_koch_curve(turtle, n, length)
  return turtle.move_forward(length) if n.zero?

  trace_koch_curve(turtle, n - 1, length / 3.0)
  turtle.heading += 60
  trace_koch_curve(turtle, n - 1, length / 3.0)
  turtle.heading -= 120
  trace_koch_curve(turtle, n - 1, length / 3.0)
  turtle.heading += 60
  trace_koch_curve(turtle, n - 1, length / 3.0)
end

def trace_koch_snowflake(n, side, &on_vertex)
  turtle = Turtle.new(&on_vertex)
  3.times do
    trace_koch_curve(turtle, n, side)
    turtle.heading -= 120
  end
end

def main
  level, side = $stdin.read.split
  trace_koch_snowflake(level.to_i, side.to_f) do |x, y|
    puts format('%.4f %.4f', x, y)
  end
end

main if __FILE__ == $PROGRAM_NAME
