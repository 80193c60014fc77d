# Krzywe eliptyczne: mnożenie punktu modulo p, tylko do nauki.
# Wejście: p, a, b, liczba zapytań, a potem trójki k, x, y.
# Wyjście: punkt k * (x, y), INF albo BRAK dla punktu spoza krzywej.

Point = Struct.new(:x, :y)

# Punktem w nieskończoności jest nil.
class EllipticCurve
  def initialize(p, a, b)
    @p = p
    @a = a
    @b = b
  end

  def contains_point?(x, y)
    (y**2) % @p == ((x**3) + (@a * x) + @b) % @p
  end

  def add_points(first, second)
    return second if first.nil?
    return first if second.nil?
    # Prosta pionowa, w tym styczna w punkcie z y = 0.
    return nil if first.x == second.x && ((first.y + second.y) % @p).zero?

    slope = compute_slope(first, second)
    x = ((slope**2) - first.x - second.x) % @p
    Point.new(x, ((slope * (first.x - x)) - first.y) % @p)
  end

  def multiply_point(k, point)
    result = nil
    # Dla bitu o numerze i punkt został już podwojony i razy.
    k.bit_length.times do |i|
      result = add_points(result, point) if k[i] == 1
      point = add_points(point, point)
    end
    result
  end

  private

  def compute_slope(first, second)
    if first == second
      divide_modulo((3 * (first.x**2)) + @a, 2 * first.y)
    else
      divide_modulo(second.y - first.y, second.x - first.x)
    end
  end

  # Z małego twierdzenia Fermata odwrotność to potęga o wykładniku p - 2.
  def divide_modulo(numerator, denominator)
    numerator * denominator.pow(@p - 2, @p) % @p
  end
end

def main
  p, a, b, count, *numbers = $stdin.read.split.map(&:to_i)
  curve = EllipticCurve.new(p, a, b)
  numbers.each_slice(3).first(count).each do |k, x, y|
    if curve.contains_point?(x, y)
      result = curve.multiply_point(k, Point.new(x, y))
      puts result ? "#{result.x} #{result.y}" : 'INF'
    else
      puts 'BRAK'
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
