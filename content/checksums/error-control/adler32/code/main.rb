# Adler-32: oblicza sumę kontrolną złożoną z dwóch 16-bitowych liczników.
# Wejście: jeden wiersz, traktowany jako bajty UTF-8.
# Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.

# Największa liczba pierwsza mniejsza od 2^16.
MODULUS = 65_521

def compute_adler32(data)
  a = 1
  b = 0
  data.each_byte do |byte|
    a = (a + byte) % MODULUS
    # Im wcześniejszy bajt, tym więcej razy trafia do b.
    b = (b + a) % MODULUS
  end
  (b << 16) | a
end

def main
  data = $stdin.binmode.gets.to_s.chomp
  puts format('%08x', compute_adler32(data))
end

main if __FILE__ == $PROGRAM_NAME
