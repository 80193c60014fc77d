# Dzielenie sekretu Shamira: podział i odtwarzanie, tylko do nauki.
# Wejście: p, n, k, współczynniki, liczba zebranych udziałów i pary x, y.
# Wyjście: wartości n udziałów, a w drugim wierszu odtworzony sekret.

Share = Struct.new(:x, :y)

# Pierwszy współczynnik to sekret, a pozostałe muszą być losowe.
def split_secret(coefficients, n, p)
  # Numery zaczynają się od 1, bo wartość w zerze jest sekretem.
  (1..n).map do |x|
    y = coefficients.reverse_each.reduce(0) do |value, coefficient|
      ((value * x) + coefficient) % p
    end
    Share.new(x, y)
  end
end

# Interpolacja Lagrange'a w zerze. Numery udziałów muszą być różne.
def recover_secret(shares, p)
  shares.sum { |share| compute_weight(shares, share.x, p) * share.y } % p
end

def compute_weight(shares, x, p)
  numerator = 1
  denominator = 1
  shares.each do |other|
    next if other.x == x

    numerator = numerator * other.x % p
    denominator = denominator * (other.x - x) % p
  end
  # Z małego twierdzenia Fermata odwrotność to potęga o wykładniku p - 2.
  numerator * denominator.pow(p - 2, p) % p
end

def main
  p, n, k, *numbers = $stdin.read.split.map(&:to_i)
  coefficients = numbers.shift(k)
  count = numbers.shift
  collected = Array.new(count) { Share.new(*numbers.shift(2)) }
  puts split_secret(coefficients, n, p).map(&:y).join(' ')
  puts recover_secret(collected, p)
end

main if __FILE__ == $PROGRAM_NAME
