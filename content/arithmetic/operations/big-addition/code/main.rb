# Dodawanie i odejmowanie dużych liczb, zapisanych od cyfry jedności.
# Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
# Wyjście: suma a + b, a pod nią różnica a - b.

def add_big(a, b)
  sum = []
  carry = 0
  [a.size, b.size].max.times do |i|
    # Za końcem krótszej liczby odczytujemy zera.
    carry, digit = (a.fetch(i, 0) + b.fetch(i, 0) + carry).divmod(10)
    sum << digit
  end
  sum << carry if carry.positive?
  sum
end

# Wymaga, aby a >= b.
def subtract_big(a, b)
  difference = []
  borrow = 0
  a.each_with_index do |digit, i|
    column = digit - b.fetch(i, 0) - borrow
    borrow = column.negative? ? 1 : 0
    difference << (column + (10 * borrow))
  end
  trim_zeros(difference)
end

def less?(a, b)
  # Bez zer wiodących krótsza liczba jest zawsze mniejsza.
  return a.size < b.size if a.size != b.size

  (a.reverse <=> b.reverse).negative?
end

def trim_zeros(digits)
  digits.pop while digits.size > 1 && digits.last.zero?
  digits
end

def parse_number(text)
  trim_zeros(text.reverse.chars.map(&:to_i))
end

def format_number(digits)
  digits.reverse.join
end

def main
  a, b = $stdin.read.split.map { |text| parse_number(text) }
  puts format_number(add_big(a, b))
  if less?(a, b)
    puts "-#{format_number(subtract_big(b, a))}"
  else
    puts format_number(subtract_big(a, b))
  end
end

main if __FILE__ == $PROGRAM_NAME
