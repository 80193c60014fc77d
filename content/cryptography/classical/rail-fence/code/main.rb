# Szyfr płotkowy: zapisuje tekst zygzakiem w k wierszach i czyta wierszami.
# Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), k, tekst.
# Wyjście: wynik każdego polecenia w osobnym wierszu.

# Zwraca indeksy tekstu jawnego w kolejności czytania wierszami.
def build_reading_order(length, row_count)
  period = [1, 2 * (row_count - 1)].max
  order = []
  [row_count, length].min.times do |row|
    index = row
    step = period - 2 * row
    while index < length
      # W skrajnych wierszach co drugi skok ma długość zero.
      order << index if step.positive?
      index += step
      step = period - step
    end
  end
  order
end

def encrypt_rail_fence(plaintext, row_count)
  order = build_reading_order(plaintext.size, row_count)
  order.map { |index| plaintext[index] }.join
end

def decrypt_rail_fence(ciphertext, row_count)
  order = build_reading_order(ciphertext.size, row_count)
  plaintext = Array.new(ciphertext.size)
  order.each_with_index do |index, position|
    plaintext[index] = ciphertext[position]
  end
  plaintext.join
end

def main
  query_count = $stdin.gets.to_i
  query_count.times do
    command, row_count, text = $stdin.gets.split
    if command == 'E'
      puts encrypt_rail_fence(text, row_count.to_i)
    else
      puts decrypt_rail_fence(text, row_count.to_i)
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
