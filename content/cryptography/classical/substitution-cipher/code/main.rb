# Szyfr podstawieniowy: zamienia litery według tablicy. Kod służy do nauki.
# Wejście: klucz (pary albo 26 liter), q i q poleceń `E tekst` lub `D tekst`.
# Wyjście: tekst zaszyfrowany (E) lub odszyfrowany (D) dla każdego polecenia.

LETTERS = ('A'..'Z').to_a.freeze

def substitute_letters(text, alphabet)
  text.gsub(/[A-Za-z]/) do |letter|
    replacement = alphabet[letter.upcase.ord - 'A'.ord]
    letter <= 'Z' ? replacement : replacement.downcase
  end
end

# Zwraca alfabet, który cofa podstawienie.
def invert_alphabet(alphabet)
  inverse = alphabet.chars.zip(LETTERS).to_h
  inverse.values_at(*LETTERS).join
end

# Buduje alfabet szyfrowy z klucza takiego jak GA-DE-RY-PO-LU-KI.
def expand_pairs(key)
  pairs = key.split('-').to_h(&:chars)
  replacements = pairs.merge(pairs.invert)
  LETTERS.map { |letter| replacements.fetch(letter, letter) }.join
end

def main
  $stdin.set_encoding(Encoding::UTF_8)
  key = $stdin.gets.strip
  alphabet = key.include?('-') ? expand_pairs(key) : key
  inverse = invert_alphabet(alphabet)
  query_count = $stdin.gets.to_i
  query_count.times do
    mode, _, text = $stdin.gets.chomp.partition(' ')
    puts substitute_letters(text, mode == 'E' ? alphabet : inverse)
  end
end

main if __FILE__ == $PROGRAM_NAME
