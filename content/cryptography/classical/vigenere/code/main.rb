# Szyfr Vigenère'a: przesuwa litery według klucza. Kod służy do nauki.
# Wejście: klucz z liter, q, a potem q poleceń `E tekst` lub `D tekst`.
# Wyjście: szyfrogram (E) albo tekst jawny (D) dla każdego polecenia.

ALPHABET_SIZE = 26
ENCRYPT = 1
DECRYPT = -1

def shift_letter(letter, shift)
  first = letter <= 'Z' ? 'A'.ord : 'a'.ord
  (first + ((letter.ord - first + shift) % ALPHABET_SIZE)).chr
end

# Dodaje klucz do tekstu (ENCRYPT) albo go odejmuje (DECRYPT).
def apply_vigenere(text, key, direction)
  shifts = key.upcase.bytes.map { |code| code - 'A'.ord }
  # Indeks j numeruje dopasowania, więc tylko litery zużywają klucz.
  text.gsub(/[A-Za-z]/).with_index do |letter, j|
    shift_letter(letter, direction * shifts[j % shifts.size])
  end
end

def main
  $stdin.set_encoding(Encoding::UTF_8)
  key = $stdin.gets.strip
  query_count = $stdin.gets.to_i
  query_count.times do
    mode, _, text = $stdin.gets.chomp.partition(' ')
    puts apply_vigenere(text, key, mode == 'E' ? ENCRYPT : DECRYPT)
  end
end

main if __FILE__ == $PROGRAM_NAME
