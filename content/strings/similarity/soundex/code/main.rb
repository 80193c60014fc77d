# Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
# Wejście: q, a potem q wierszy z nazwiskami; liczą się tylko A–Z i a–z.
# Wyjście: kod każdego nazwiska w osobnym wierszu.

CODE_LENGTH = 4
# Cyfry liter od A do Z. Zero oznacza literę spoza sześciu grup.
DIGITS = ("A".."Z").zip("01230120022455012623010202".chars).to_h.freeze

def soundex(name)
  code = ""
  previous = "0"
  name.each_char do |symbol|
    next unless symbol.match?(/[A-Za-z]/)

    letter = symbol.upcase
    digit = DIGITS[letter]
    if code.empty?
      code += letter
    elsif digit != "0" && digit != previous
      code += digit
    end
    break if code.length == CODE_LENGTH

    # H i W, inaczej niż samogłoski, nie przerywają serii.
    previous = digit unless "HW".include?(letter)
  end
  code.ljust(CODE_LENGTH, "0")
end

def main
  $stdin.set_encoding(Encoding::UTF_8)
  gets.to_i.times { puts soundex(gets.strip) }
end

main if __FILE__ == $PROGRAM_NAME
