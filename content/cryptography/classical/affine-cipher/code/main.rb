# Szyfr afiniczny: zamienia literę x na (ax + b) mod 26. Kod służy do nauki.
# Wejście: a i b, potem q oraz q poleceń `E tekst` lub `D tekst`.
# Wyjście: wynik każdego polecenia albo BRAK, gdy klucza nie da się odwrócić.

ALPHABET_SIZE = 26

Key = Struct.new(:a, :b)

def apply_affine(text, key)
  text.gsub(/[A-Za-z]/) do |letter|
    first = letter <= 'Z' ? 'A'.ord : 'a'.ord
    x = letter.ord - first
    y = ((key.a * x) + key.b) % ALPHABET_SIZE
    (first + y).chr
  end
end

# Zwraca klucz odszyfrowujący albo nil, gdy a nie ma odwrotności.
def invert_key(key)
  inverse = (1...ALPHABET_SIZE).find { |c| key.a * c % ALPHABET_SIZE == 1 }
  return nil if inverse.nil?

  Key.new(inverse, inverse * (ALPHABET_SIZE - key.b) % ALPHABET_SIZE)
end

def main
  $stdin.set_encoding(Encoding::UTF_8)
  key = Key.new(*$stdin.gets.split.map(&:to_i))
  inverse = invert_key(key)
  if inverse.nil?
    puts 'BRAK'
    return
  end
  query_count = $stdin.gets.to_i
  query_count.times do
    mode, _, text = $stdin.gets.chomp.partition(' ')
    puts apply_affine(text, mode == 'E' ? key : inverse)
  end
end

main if __FILE__ == $PROGRAM_NAME
