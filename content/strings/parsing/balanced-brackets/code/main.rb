# Poprawność nawiasowania: sprawdza stosem pary (), [] i {}.
# Wejście: jeden wiersz; znaki inne niż nawiasy są pomijane.
# Wyjście: TAK albo NIE i w drugim wierszu pozycja błędu, liczona od zera.

OPENING_BY_CLOSING = { ")" => "(", "]" => "[", "}" => "{" }.freeze

# Zwraca pozycję błędnego nawiasu albo `nil` dla poprawnego nawiasowania.
def find_bracket_error(text)
  characters = text.chars
  # Pozycje nawiasów, które czekają na zamknięcie.
  stack = []
  characters.each_with_index do |character, i|
    if OPENING_BY_CLOSING.value?(character)
      stack.push(i)
    elsif OPENING_BY_CLOSING.key?(character)
      expected = OPENING_BY_CLOSING[character]
      return i if stack.empty? || characters[stack.pop] != expected
    end
  end
  stack.last
end

def main
  error_index = find_bracket_error(gets.to_s)
  if error_index
    puts "NIE", error_index
  else
    puts "TAK"
  end
end

main if __FILE__ == $PROGRAM_NAME
