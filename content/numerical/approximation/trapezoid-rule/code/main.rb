# Metody prostokątów i trapezów: przybliżają całkę z wielomianu od a do b.
# Wejście: stopień, współczynniki od najwyższej potęgi, potem a, b i n >= 1.
# Wyjście: wynik dla n prostokątów środkowych, a niżej dla n trapezów.

def integrate_midpoint(f, a, b, n)
  h = (b - a).fdiv(n)
  h * (0...n).sum { |i| f.call(a + ((i + 0.5) * h)) }
end

def integrate_trapezoid(f, a, b, n)
  h = (b - a).fdiv(n)
  # Koniec przedziału należy do jednego trapezu, a inne punkty do dwóch.
  endpoint_mean = (f.call(a) + f.call(b)) / 2.0
  h * (endpoint_mean + (1...n).sum { |i| f.call(a + (i * h)) })
end

def evaluate_polynomial(coefficients, x)
  coefficients.reduce { |value, coefficient| (value * x) + coefficient }
end

def main
  tokens = $stdin.read.split
  degree = tokens.shift.to_i
  coefficients = tokens.shift(degree + 1).map(&:to_f)
  a, b = tokens.shift(2).map(&:to_f)
  n = tokens.shift.to_i
  f = ->(x) { evaluate_polynomial(coefficients, x) }
  puts format('%.6f', integrate_midpoint(f, a, b, n))
  puts format('%.6f', integrate_trapezoid(f, a, b, n))
end

main if __FILE__ == $PROGRAM_NAME
