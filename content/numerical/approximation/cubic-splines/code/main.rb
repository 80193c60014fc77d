# Naturalna funkcja sklejana trzeciego stopnia: gładko łączy dane punkty.
# Wejście: n >= 2 i q, potem n par x y (x rosnąco) oraz q argumentów.
# Wyjście: q wartości funkcji sklejanej, po jednej w wierszu.

class CubicSpline
  def initialize(x, y)
    @x = x.map(&:to_f)
    @y = y.map(&:to_f)
    @moments = compute_moments
  end

  def evaluate(t)
    i = find_interval(t)
    h = @x[i + 1] - @x[i]
    v = (t - @x[i]) / h
    u = 1 - v
    correction = (((u**3) - u) * @moments[i]) + (((v**3) - v) * @moments[i + 1])
    (u * @y[i]) + (v * @y[i + 1]) + (correction * h * h / 6)
  end

  private

  # Zwraca indeks od 0 do n - 2, także dla t równego ostatniemu węzłowi.
  def find_interval(t)
    last_index = @x.size - 2
    (0..last_index).bsearch { |i| @x[i + 1] > t } || last_index
  end

  # Wyznacza drugie pochodne w węzłach algorytmem Thomasa.
  def compute_moments
    n = @x.size
    h = @x.each_cons(2).map { |left, right| right - left }
    slopes = h.map.with_index { |width, i| (@y[i + 1] - @y[i]) / width }
    diagonal = Array.new(n, 0.0)
    right_side = Array.new(n, 0.0)
    1.upto(n - 2) do |i|
      diagonal[i] = 2 * (h[i - 1] + h[i])
      right_side[i] = 6 * (slopes[i] - slopes[i - 1])
      next if i == 1

      factor = h[i - 1] / diagonal[i - 1]
      diagonal[i] -= factor * h[i - 1]
      right_side[i] -= factor * right_side[i - 1]
    end
    # Na obu końcach zostają zera: to warunek naturalny.
    moments = Array.new(n, 0.0)
    (n - 2).downto(1) do |i|
      moments[i] = (right_side[i] - (h[i] * moments[i + 1])) / diagonal[i]
    end
    moments
  end
end

def main
  tokens = $stdin.read.split
  n, query_count = tokens.shift(2).map(&:to_i)
  numbers = tokens.map(&:to_f)
  x, y = numbers.shift(2 * n).each_slice(2).to_a.transpose
  spline = CubicSpline.new(x, y)
  numbers.first(query_count).each do |t|
    puts format('%.6f', spline.evaluate(t))
  end
end

main if __FILE__ == $PROGRAM_NAME
