# Algorytm Luhna: sprawdza cyfrę kontrolną, na przykład w numerze karty.
# Wejście: wiersz z numerem (spacje są pomijane).
# Wyjście: TAK, jeśli numer jest poprawny, w przeciwnym razie NIE.

# Zwraca sumę cyfr podwojonej cyfry: dla 7 jest to 1 + 4, czyli 14 - 9.
def double_digit(digit)
  digit < 5 ? 2 * digit : (2 * digit) - 9
end

def luhn_valid?(number)
  digits = number.delete(' ')
  return false unless digits.match?(/\A\d{2,}\z/)

  # Podwajamy co drugą cyfrę od końca, zaczynając od przedostatniej.
  sum = (1..digits.size).sum do |k|
    digit = digits[-k].to_i
    k.even? ? double_digit(digit) : digit
  end
  (sum % 10).zero?
end

def main
  $stdin.set_encoding(Encoding::UTF_8)
  puts luhn_valid?($stdin.gets.to_s.chomp) ? 'TAK' : 'NIE'
end

main if __FILE__ == $PROGRAM_NAME
