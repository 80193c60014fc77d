# Kod Hamminga: dodaje bity kontrolne i naprawia pojedyncze przekłamanie.
# Wejście: q, a potem q poleceń: „K dane” (koduj) albo „D słowo” (dekoduj).
# Wyjście: dla K słowo kodowe, dla D dane i syndrom albo BRAK.

# Pozycje liczymy od 1; bity kontrolne stoją na potęgach dwójki.
def check_position?(position)
  position.nobits?(position - 1)
end

def compute_syndrome(word)
  (1..word.size).select { |position| word[position - 1] == 1 }.reduce(0, :^)
end

def encode_hamming(data)
  word = []
  data.each do |bit|
    word << 0 while check_position?(word.size + 1)
    word << bit
  end
  # Jedynka na pozycji 2^i zeruje w syndromie bit o wadze 2^i.
  syndrome = compute_syndrome(word)
  syndrome.bit_length.times { |i| word[(2**i) - 1] = syndrome[i] }
  word
end

# Zwraca dane i syndrom albo nil, gdy syndrom wskazuje poza słowo.
def decode_hamming(word)
  syndrome = compute_syndrome(word)
  return nil if syndrome > word.size

  bits = word.dup
  bits[syndrome - 1] ^= 1 unless syndrome.zero?
  data = bits.reject.with_index(1) { |_, position| check_position?(position) }
  [data, syndrome]
end

def main
  $stdin.read.split.drop(1).each_slice(2) do |command, digits|
    bits = digits.chars.map(&:to_i)
    if command == 'K'
      puts encode_hamming(bits).join
    else
      data, syndrome = decode_hamming(bits)
      puts data ? "#{data.join} #{syndrome}" : 'BRAK'
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
