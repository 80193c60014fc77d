# Liczby rzymskie: zamienia liczby na zapis rzymski i z powrotem.
# Wejście: q, a potem q wierszy z liczbą albo zapisem rzymskim.
# Wyjście: wynik każdej zamiany albo BRAK dla błędnych danych.

# Kolejność od największej wartości jest potrzebna w to_roman.
SYMBOL_VALUES = {
  'M' => 1000,
  'CM' => 900, 'D' => 500, 'CD' => 400, 'C' => 100,
  'XC' => 90, 'L' => 50, 'XL' => 40, 'X' => 10,
  'IX' => 9, 'V' => 5, 'IV' => 4, 'I' => 1
}.freeze

def to_roman(n)
  return nil unless n.between?(1, 3999)

  symbols = []
  SYMBOL_VALUES.each do |symbol, value|
    while n >= value
      symbols << symbol
      n -= value
    end
  end
  symbols.join
end

def from_roman(numeral)
  values = numeral.chars.map { |letter| SYMBOL_VALUES.fetch(letter, 0) }
  # Dopisane zero sprawia, że ostatni znak zawsze jest dodawany.
  total = [*values, 0].each_cons(2).sum do |value, next_value|
    value < next_value ? -value : value
  end
  # Zamiana powrotna odrzuca obce litery i zapisy takie jak IC.
  total if to_roman(total) == numeral
end

def main
  $stdin.read.split.drop(1).each do |query|
    result = query.match?(/[A-Z]/) ? from_roman(query) : to_roman(query.to_i)
    puts result || 'BRAK'
  end
end

main if __FILE__ == $PROGRAM_NAME
