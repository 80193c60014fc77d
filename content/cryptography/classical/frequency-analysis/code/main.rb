# Analiza częstości: odgaduje klucz szyfru Cezara dla polskiego tekstu.
# Wejście: q, a potem q wierszy z szyfrogramami w ASCII.
# Wyjście: dla każdego szyfrogramu klucz, a pod nim odszyfrowany tekst.

ALPHABET = ('A'..'Z').to_a.freeze
# Częstości liter od A do Z w promilach; Ą liczy się jako A, Ć jako C itd.
POLISH_FREQUENCIES = [
  104, 18, 44, 33, 92, 2, 15, 10, 88, 22, 35, 49, 32,
  53, 78, 31, 0, 39, 51, 35, 24, 0, 40, 0, 38, 69
].freeze

def count_letters(text)
  counts = text.each_char.tally
  ALPHABET.map { |letter| counts.fetch(letter, 0) }
end

def score_key(counts, key)
  # Po przesunięciu o key liczniki stoją przy literach tekstu jawnego.
  pairs = POLISH_FREQUENCIES.zip(counts.rotate(key))
  pairs.sum { |frequency, count| frequency * count }
end

def find_key_by_frequency(ciphertext)
  counts = count_letters(ciphertext)
  scores = Array.new(ALPHABET.size) { |key| score_key(counts, key) }
  # Przy remisie index zwraca pierwszy, czyli najmniejszy klucz.
  scores.index(scores.max)
end

def decrypt_caesar(ciphertext, key)
  ciphertext.tr(ALPHABET.rotate(key).join, ALPHABET.join)
end

def main
  query_count = $stdin.gets.to_i
  query_count.times do
    ciphertext = $stdin.gets.to_s.chomp.upcase
    key = find_key_by_frequency(ciphertext)
    puts key
    puts decrypt_caesar(ciphertext, key)
  end
end

main if __FILE__ == $PROGRAM_NAME
