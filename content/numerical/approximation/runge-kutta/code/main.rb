# Metody Eulera i Rungego-Kutty: rozwiązują równanie y' = t - y.
# Wejście: chwile a i b, wartość y(a) oraz liczba kroków n >= 1.
# Wyjście: y(b) według metody Eulera, a niżej według RK4.

def solve_euler(f, a, b, y0, n)
  h = (b - a).fdiv(n)
  (0...n).reduce(y0) { |y, i| y + (h * f.call(a + (i * h), y)) }
end

def solve_runge_kutta(f, a, b, y0, n)
  h = (b - a).fdiv(n)
  (0...n).reduce(y0) do |y, i|
    t = a + (i * h)
    # Każda próba wychodzi z (t, y), z nachyleniem z poprzedniej próby.
    k1 = f.call(t, y)
    k2 = f.call(t + (h / 2), y + (k1 * h / 2))
    k3 = f.call(t + (h / 2), y + (k2 * h / 2))
    k4 = f.call(t + h, y + (k3 * h))
    y + (h * (k1 + (2 * k2) + (2 * k3) + k4) / 6)
  end
end

def main
  tokens = $stdin.read.split
  a, b, y0 = tokens.first(3).map(&:to_f)
  n = tokens[3].to_i
  f = ->(t, y) { t - y }
  puts format('%.6f', solve_euler(f, a, b, y0, n))
  puts format('%.6f', solve_runge_kutta(f, a, b, y0, n))
end

main if __FILE__ == $PROGRAM_NAME
