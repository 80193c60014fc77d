# Szybka transformata Fouriera i oparte na niej mnożenie wielomianów.
# Wejście: długości obu wielomianów, potem współczynniki od wyrazu wolnego.
# Wyjście: współczynniki iloczynu w jednym wierszu.

def reverse_bits(index, n)
  bit_count = n.bit_length - 1
  index.to_s(2).rjust(bit_count, '0').reverse.to_i(2)
end

# Długość ciągu musi być potęgą dwójki.
def fft(a, inverse: false)
  n = a.size
  angle = (inverse ? 2 : -2) * Math::PI / n
  # Każdy pierwiastek liczymy osobno, żeby błędy się nie kumulowały.
  roots = Array.new(n / 2) { |k| Complex.polar(1.0, angle * k) }
  y = Array.new(n) { |j| a[reverse_bits(j, n)].to_c }
  # Bloki długości `half` są już gotowymi transformatami.
  half = 1
  while half < n
    stride = n / (2 * half)
    0.step(n - 1, 2 * half) do |start|
      half.times do |k|
        p = y[start + k]
        t = roots[k * stride] * y[start + k + half]
        y[start + k] = p + t
        y[start + k + half] = p - t
      end
    end
    half *= 2
  end
  inverse ? y.map { |value| value.fdiv(n) } : y
end

def evaluate_at_roots(a, n)
  fft(a + Array.new(n - a.size, 0))
end

def multiply_polynomials(a, b)
  # Transformata musi pomieścić wszystkie współczynniki iloczynu.
  product_length = a.size + b.size - 1
  n = 1
  n *= 2 while n < product_length
  pairs = evaluate_at_roots(a, n).zip(evaluate_at_roots(b, n))
  product = fft(pairs.map { |x, y| x * y }, inverse: true)
  product.take(product_length).map { |value| value.real.round }
end

def main
  a_length, b_length, *values = $stdin.read.split.map(&:to_i)
  a = values.shift(a_length)
  b = values.shift(b_length)
  puts multiply_polynomials(a, b).join(' ')
end

main if __FILE__ == $PROGRAM_NAME
