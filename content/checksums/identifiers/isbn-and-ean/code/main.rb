# ISBN i EAN-13: sprawdza numery i zamienia ISBN-10 na ISBN-13.
# Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
# Wyjście: dla każdego numeru jego 13 cyfr albo NIE, gdy jest błędny.

def compute_ean_check_digit(digits)
  pairs = digits[0, 12].chars.map(&:to_i).each_slice(2)
  sum = pairs.sum { |first, second| first + (3 * second) }
  (10 - (sum % 10)) % 10
end

def valid_ean13?(ean)
  ean.match?(/\A\d{13}\z/) && compute_ean_check_digit(ean) == ean[-1].to_i
end

def valid_isbn10?(isbn)
  return false unless isbn.match?(/\A\d{9}[\dXx]\z/)

  # Jedyną dozwoloną literą jest końcowe X, które oznacza 10.
  values = isbn.upcase.chars.map { |symbol| symbol == 'X' ? 10 : symbol.to_i }
  sum = values.each_with_index.sum { |value, i| (10 - i) * value }
  (sum % 11).zero?
end

def convert_to_isbn13(isbn)
  # Stary znak kontrolny pochodzi z innego wzoru, więc go odrzucamy.
  digits = "978#{isbn[0, 9]}"
  "#{digits}#{compute_ean_check_digit(digits)}"
end

def main
  $stdin.set_encoding(Encoding::UTF_8)
  $stdin.gets.to_i.times do
    number = $stdin.gets.chomp.delete(' -')
    if valid_isbn10?(number)
      puts convert_to_isbn13(number)
    else
      puts valid_ean13?(number) ? number : 'NIE'
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
