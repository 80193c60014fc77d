# Metoda gradientu prostego: szuka minimum wielomianu dwóch zmiennych.
# Wejście: m, m wyrazów c i j, start x y, współczynnik, dokładność, limit.
# Wyjście: liczba kroków i znaleziony punkt albo BRAK.

# Dłuższy gradient uznajemy za rozbieżność, zanim dojdzie do przepełnienia.
DIVERGENCE_LIMIT = 1e9

# Blok podaje gradient w punkcie. Wynik to liczba kroków i punkt albo nil.
def gradient_descent(start, learning_rate, tolerance, max_steps)
  point = start
  (0..max_steps).each do |step_count|
    g = yield point
    length = Math.sqrt(g.sum { |slope| slope * slope })
    return [step_count, point] if length < tolerance
    break if length > DIVERGENCE_LIMIT

    point = point.zip(g).map { |value, slope| value - learning_rate * slope }
  end
  nil
end

# Trójka [c, i, j] oznacza wyraz c * x^i * y^j.
def compute_gradient(terms, point)
  x, y = point
  terms.each_with_object([0.0, 0.0]) do |(c, i, j), g|
    # Wyraz z zerowym wykładnikiem nie zależy od danej zmiennej.
    g[0] += c * i * x**(i - 1) * y**j if i.positive?
    g[1] += c * j * x**i * y**(j - 1) if j.positive?
  end
end

def main
  m, *numbers = $stdin.read.split.map(&:to_f)
  terms = numbers.shift(3 * m.to_i).each_slice(3).to_a
  *start, rate, tolerance, max_steps = numbers
  result = gradient_descent(start, rate, tolerance, max_steps.to_i) do |point|
    compute_gradient(terms, point)
  end
  puts result ? format("%d\n%.6f %.6f", *result.flatten) : 'BRAK'
end

main if __FILE__ == $PROGRAM_NAME
