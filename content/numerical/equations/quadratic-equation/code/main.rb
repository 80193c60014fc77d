# Równanie kwadratowe: wyznacza pierwiastki stabilnym wzorem.
# Wejście: n, a potem n trójek współczynników a, b, c (a różne od 0).
# Wyjście: dla każdego równania pierwiastki rosnąco albo BRAK.

def solve_quadratic(a, b, c)
  discriminant = (b * b) - (4 * a * c)
  return [] if discriminant.negative?
  return [-b / (2.0 * a)] if discriminant.zero?

  # Oba składniki mają ten sam znak, więc ich cyfry się nie znoszą.
  offset = b.negative? ? Math.sqrt(discriminant) : -Math.sqrt(discriminant)
  q = (-b + offset) / 2
  # Iloczyn pierwiastków wynosi c / a.
  [q / a, c / q].sort
end

def format_root(root)
  # Ujemne zero wypisujemy bez minusa.
  format('%.10f', root.zero? ? 0.0 : root)
end

def main
  coefficients = $stdin.read.split.drop(1).map(&:to_f)
  coefficients.each_slice(3) do |a, b, c|
    roots = solve_quadratic(a, b, c)
    line = roots.map { |root| format_root(root) }.join(' ')
    puts roots.empty? ? 'BRAK' : line
  end
end

main if __FILE__ == $PROGRAM_NAME
