# Dzielenie pisemne dużych liczb, zapisanych od cyfry jedności.
# Wejście: nieujemna dzielna i nieujemny dzielnik w osobnych wierszach.
# Wyjście: iloraz, a pod nim reszta, albo BRAK dla dzielnika 0.

# Dzielnik b musi być dodatni i nie może mieć zer wiodących.
def divide_big(a, b)
  quotient = Array.new(a.size, 0)
  remainder = [0]
  (a.size - 1).downto(0) do |i|
    # Nowa cyfra jedności przesuwa pozostałe, czyli mnoży je przez 10.
    remainder.unshift(a[i])
    trim_zeros(remainder)
    # Reszta jest mniejsza od 10 * b, więc odejmiemy najwyżej 9 razy.
    until less?(remainder, b)
      subtract_in_place(remainder, b)
      quotient[i] += 1
    end
  end
  trim_zeros(quotient)
  [quotient, remainder]
end

def less?(a, b)
  return a.size < b.size if a.size != b.size

  (a.reverse <=> b.reverse).negative?
end

def subtract_in_place(a, b)
  borrow = 0
  a.each_index do |i|
    column = a[i] - b.fetch(i, 0) - borrow
    borrow = column.negative? ? 1 : 0
    a[i] = column + (10 * borrow)
  end
  trim_zeros(a)
end

def trim_zeros(digits)
  digits.pop while digits.size > 1 && digits.last.zero?
end

def read_number
  digits = $stdin.readline.strip.reverse.chars.map(&:to_i)
  trim_zeros(digits)
  digits
end

def main
  a = read_number
  b = read_number
  if b == [0]
    puts 'BRAK'
  else
    quotient, remainder = divide_big(a, b)
    puts quotient.reverse.join
    puts remainder.reverse.join
  end
end

main if __FILE__ == $PROGRAM_NAME
