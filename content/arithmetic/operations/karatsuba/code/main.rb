# Algorytm Karacuby: mnoży duże liczby, zapisane od cyfry jedności.
# Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
# Wyjście: iloczyn a * b.

THRESHOLD = 32

# Mnoży tablice długości n bez przeniesień; wynik ma 2n elementów.
def karatsuba(a, b)
  return multiply_naive(a, b) if a.size <= THRESHOLD

  k = a.size / 2
  z2 = karatsuba(a.drop(k), b.drop(k))
  z0 = karatsuba(a.take(k), b.take(k))
  s = karatsuba(add_halves(a, k), add_halves(b, k))

  # z0 ma dokładnie 2k elementów, więc z2 zaczyna się tuż za nim.
  product = z0 + z2
  # Dodajemy z1 = s - z2 - z0 z przesunięciem o k pozycji.
  s.each_index { |i| product[k + i] += s[i] - z2[i] - z0.fetch(i, 0) }
  product
end

def multiply_naive(a, b)
  product = Array.new(a.size + b.size, 0)
  a.each_index do |i|
    b.each_index { |j| product[i + j] += a[i] * b[j] }
  end
  product
end

# Dla nieparzystej długości starsza połowa ma o jeden element więcej.
def add_halves(values, k)
  sum = values.drop(k)
  k.times { |i| sum[i] += values[i] }
  sum
end

def propagate_carries(columns)
  carry = 0
  digits = columns.map do |column|
    carry, digit = (column + carry).divmod(10)
    digit
  end
  digits.pop while digits.size > 1 && digits.last.zero?
  digits
end

def parse_number(text, length)
  text.rjust(length, '0').reverse.chars.map(&:to_i)
end

def main
  a, b = $stdin.read.split
  n = [a.size, b.size].max
  product = karatsuba(parse_number(a, n), parse_number(b, n))
  puts propagate_carries(product).reverse.join
end

main if __FILE__ == $PROGRAM_NAME
