# Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
# Wejście: q, a potem q niepustych nazwisk z liter A–Z dowolnej wielkości.
# Wyjście: kod każdego nazwiska w osobnym wierszu.

CODE_LENGTH = 4
# Cyfry liter od A do Z. Zero oznacza literę spoza sześciu grup.
DIGITS = ("A".."Z").zip("01230120022455012623010202".chars).to_h.freeze

def soundex(name)
  code = name[0].upcase
  previous = DIGITS[code]
  (1...name.length).each do |i|
    letter = name[i].upcase
    # H i W, inaczej niż samogłoski, nie przerywają serii.
    next if "HW".include?(letter)

    digit = DIGITS[letter]
    code << digit if digit != "0" && digit != previous
    break if code.length == CODE_LENGTH

    previous = digit
  end
  code.ljust(CODE_LENGTH, "0")
end

def main
  gets.to_i.times { puts soundex(gets.strip) }
end

main if __FILE__ == $PROGRAM_NAME
