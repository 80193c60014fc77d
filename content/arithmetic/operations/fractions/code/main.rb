# Działania na ułamkach: liczy dokładnie i skraca każdy wynik.
# Wejście: liczba zapytań, a potem czwórki a b c d, czyli ułamki a/b i c/d.
# Wyjście: suma, różnica, iloczyn, iloraz (albo BRAK) i wynik porównania.

class Fraction
  include Comparable

  attr_reader :numerator, :denominator

  def initialize(numerator, denominator)
    raise ZeroDivisionError, 'denominator is 0' if denominator.zero?

    divisor = numerator.gcd(denominator)
    # Ujemny dzielnik przenosi minus z mianownika do licznika.
    divisor = -divisor if denominator.negative?
    @numerator = numerator / divisor
    @denominator = denominator / divisor
  end

  def +(other)
    common = denominator.lcm(other.denominator)
    left = numerator * (common / denominator)
    right = other.numerator * (common / other.denominator)
    Fraction.new(left + right, common)
  end

  def -(other)
    self + Fraction.new(-other.numerator, other.denominator)
  end

  def *(other)
    Fraction.new(numerator * other.numerator, denominator * other.denominator)
  end

  def /(other)
    self * Fraction.new(other.denominator, other.numerator)
  end

  def <=>(other)
    # Mianowniki są dodatnie, więc mnożenie nie odwraca nierówności.
    (numerator * other.denominator) <=> (other.numerator * denominator)
  end

  def to_s
    "#{numerator}/#{denominator}"
  end
end

def main
  $stdin.read.split.drop(1).map(&:to_i).each_slice(4) do |a, b, c, d|
    x = Fraction.new(a, b)
    y = Fraction.new(c, d)
    quotient = c.zero? ? 'BRAK' : x / y
    puts [x + y, x - y, x * y, quotient, x <=> y].join(' ')
  end
end

main if __FILE__ == $PROGRAM_NAME
