# Metoda bisekcji: szuka miejsca zerowego wielomianu w przedziale [a, b].
# Wejście: stopień, współczynniki od najwyższej potęgi, a, b, dokładność.
# Wyjście: miejsce zerowe albo BRAK, gdy na końcach nie ma zmiany znaku.

# Badaną funkcję f przekazujemy jako blok.
def find_root_bisection(a, b, epsilon)
  left_sign = yield(a) <=> 0
  right_sign = yield(b) <=> 0
  return a if left_sign.zero?
  return b if right_sign.zero?
  return nil if left_sign == right_sign

  # Niezmiennik: f(a) i f(b) mają różne znaki.
  while b - a > 2 * epsilon
    midpoint = (a + b) / 2.0
    sign = yield(midpoint) <=> 0
    # Środek równy końcowi oznacza, że przedziału nie da się skrócić.
    return midpoint if sign.zero? || midpoint == a || midpoint == b

    if sign == left_sign
      a = midpoint
    else
      b = midpoint
    end
  end
  (a + b) / 2.0
end

def evaluate_polynomial(coefficients, x)
  coefficients.reduce { |value, coefficient| (value * x) + coefficient }
end

def main
  _degree, *coefficients, a, b, epsilon = $stdin.read.split.map(&:to_f)
  root = find_root_bisection(a, b, epsilon) do |x|
    evaluate_polynomial(coefficients, x)
  end
  puts root ? format('%.10f', root) : 'BRAK'
end

main if __FILE__ == $PROGRAM_NAME
