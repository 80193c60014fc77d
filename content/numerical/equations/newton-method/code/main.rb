# Metoda Newtona: przybliża miejsce zerowe wielomianu kolejnymi stycznymi.
# Wejście: stopień, współczynniki od najwyższej potęgi, start, dokładność.
# Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.

MAX_ITERATIONS = 100

def find_root_newton(f, derivative, x, epsilon)
  MAX_ITERATIONS.times do
    value = f.call(x)
    return x if value.zero?

    slope = derivative.call(x)
    # Pozioma styczna nie przecina osi, a pionowa dałaby zerowy krok.
    return nil if slope.zero? || !slope.finite?

    step = value.fdiv(slope)
    x -= step
    return x if step.abs <= epsilon
  end
  nil
end

def create_polynomial(coefficients)
  lambda do |x|
    coefficients.reduce(0.0) { |value, coefficient| (value * x) + coefficient }
  end
end

def differentiate_polynomial(coefficients)
  degree = coefficients.size - 1
  Array.new(degree) { |i| (degree - i) * coefficients[i] }
end

def main
  _degree, *coefficients, start, epsilon = $stdin.read.split.map(&:to_f)
  f = create_polynomial(coefficients)
  derivative = create_polynomial(differentiate_polynomial(coefficients))
  root = find_root_newton(f, derivative, start, epsilon)
  puts root ? format('%.10f', root) : 'BRAK'
end

main if __FILE__ == $PROGRAM_NAME
