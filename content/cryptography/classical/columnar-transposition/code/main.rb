# Szyfr kolumnowy: czyta kolumny tekstu w kolejności liter hasła.
# Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), hasło, tekst.
# Wyjście: wynik każdego polecenia w osobnym wierszu.

def sort_columns(key)
  # Metoda sort_by nie musi być stabilna, więc remis rozstrzyga numer kolumny.
  (0...key.size).sort_by { |column| [key[column], column] }
end

def build_reading_order(length, key)
  sort_columns(key).flat_map { |column| (column...length).step(key.size).to_a }
end

def encrypt_columnar(plaintext, key)
  build_reading_order(plaintext.size, key).map { |i| plaintext[i] }.join
end

def decrypt_columnar(ciphertext, key)
  plaintext = Array.new(ciphertext.size)
  # Odwiedzamy indeksy w tej samej kolejności co przy szyfrowaniu.
  build_reading_order(ciphertext.size, key).each_with_index do |i, position|
    plaintext[i] = ciphertext[position]
  end
  plaintext.join
end

def main
  query_count = $stdin.gets.to_i
  query_count.times do
    command, key, text = $stdin.gets.split
    if command == 'E'
      puts encrypt_columnar(text, key)
    else
      puts decrypt_columnar(text, key)
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
