# Metoda Herona: przybliża pierwiastek kwadratowy, uśredniając boki.
# Wejście: n, dokładność względna (co najmniej 1e-15), a potem n liczb.
# Wyjście: pierwiastki w osobnych wierszach, BRAK dla liczby ujemnej.

# Wymaga a >= 0.
def compute_sqrt_heron(a, epsilon)
  return 0.0 if a.zero?

  x = [a.to_f, 1.0].max
  y = a / x
  # Prostokąt x na y ma pole a, więc pierwiastek leży między y i x.
  while x - y > epsilon * x
    x = (x + y) / 2
    y = a / x
  end
  x
end

def main
  _count, epsilon, *values = $stdin.read.split.map(&:to_f)
  values.each do |a|
    puts a.negative? ? 'BRAK' : format('%.10f', compute_sqrt_heron(a, epsilon))
  end
end

main if __FILE__ == $PROGRAM_NAME
