# Szyfr Cezara: przesuwa litery łacińskie o k miejsc. Kod służy do nauki.
# Wejście: klucz k, a w drugim wierszu tekst.
# Wyjście: szyfrogram, a pod nim wynik jego odszyfrowania.

ALPHABET_SIZE = 26

def shift_letter(letter, shift)
  first = letter <= 'Z' ? 'A'.ord : 'a'.ord
  # W Ruby reszta z dzielenia przez 26 nigdy nie jest ujemna.
  (first + ((letter.ord - first + shift) % ALPHABET_SIZE)).chr
end

def encrypt_caesar(text, key)
  text.gsub(/[A-Za-z]/) { |letter| shift_letter(letter, key) }
end

def decrypt_caesar(text, key)
  encrypt_caesar(text, -key)
end

def main
  $stdin.set_encoding(Encoding::UTF_8)
  key = $stdin.gets.to_i
  ciphertext = encrypt_caesar($stdin.gets.to_s.chomp, key)
  puts ciphertext
  puts decrypt_caesar(ciphertext, key)
end

main if __FILE__ == $PROGRAM_NAME
