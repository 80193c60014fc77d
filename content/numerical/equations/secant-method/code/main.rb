# Metoda siecznych: szuka miejsca zerowego wielomianu bez pochodnej.
# Wejście: stopień, współczynniki od najwyższej potęgi, x0, x1, epsilon, delta.
# Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.

MAX_ITERATIONS = 100

# Badaną funkcję przekazujemy jako blok.
def find_root_secant(x0, x1, epsilon, delta)
  y0 = yield(x0)
  y1 = yield(x1)
  MAX_ITERATIONS.times do
    return x1 if y1.zero?
    # Sieczna jest pozioma albo nastąpiło przepełnienie.
    return nil if y1 == y0 || !y1.finite?

    step = (y1 * (x1 - x0)).fdiv(y1 - y0)
    x0 = x1
    y0 = y1
    x1 -= step
    y1 = yield(x1)
    # Stroma sieczna daje mały krok także daleko od miejsca zerowego.
    return x1 if step.abs <= epsilon && y1.abs <= delta
  end
  nil
end

def evaluate_polynomial(coefficients, x)
  coefficients.reduce { |value, coefficient| (value * x) + coefficient }
end

def main
  numbers = $stdin.read.split.map(&:to_f)
  _degree, *coefficients, x0, x1, epsilon, delta = numbers
  root = find_root_secant(x0, x1, epsilon, delta) do |x|
    evaluate_polynomial(coefficients, x)
  end
  puts root ? format('%.10f', root) : 'BRAK'
end

main if __FILE__ == $PROGRAM_NAME
