# Filtr Blooma: przybliżony zbiór słów zapisany w m bitach.
# Wejście: m, k i q, a potem q poleceń: + słowo (dodaj), ? słowo (sprawdź).
# Wyjście: dla każdego pytania TAK (być może jest) lub NIE (na pewno nie ma).

class BloomFilter
  FNV_OFFSET = 2_166_136_261
  FNV_PRIME = 16_777_619
  MIX_MULTIPLIER = 0x45D9F3B
  MASK_32 = 0xFFFFFFFF

  def initialize(bit_count, hash_count)
    @bit_count = bit_count
    @hash_count = hash_count
    # Każdy bajt napisu przechowuje osiem bitów filtra.
    @bits = "\0".b * ((bit_count + 7) / 8)
  end

  def add(word)
    @hash_count.times do |seed|
      byte_index, bit_index = locate_bit(word, seed)
      @bits.setbyte(byte_index, @bits.getbyte(byte_index) | (1 << bit_index))
    end
  end

  def might_contain?(word)
    @hash_count.times.all? do |seed|
      byte_index, bit_index = locate_bit(word, seed)
      @bits.getbyte(byte_index)[bit_index] == 1
    end
  end

  private

  def locate_bit(word, seed)
    (hash_word(word, seed) % @bit_count).divmod(8)
  end

  def hash_word(word, seed)
    # Ziarno poprzedza bajty słowa, więc każde daje inną funkcję.
    value = ((FNV_OFFSET ^ seed) * FNV_PRIME) & MASK_32
    word.each_byte { |byte| value = ((value ^ byte) * FNV_PRIME) & MASK_32 }
    # Mieszanie uzależnia młodsze bity wyniku od starszych.
    2.times { value = ((value ^ (value >> 16)) * MIX_MULTIPLIER) & MASK_32 }
    value ^ (value >> 16)
  end
end

def main
  $stdin.set_encoding(Encoding::UTF_8)
  bit_count, hash_count, command_count = gets.split.map(&:to_i)
  filter = BloomFilter.new(bit_count, hash_count)
  command_count.times do
    command, word = gets.split
    if command == "+"
      filter.add(word)
    else
      puts filter.might_contain?(word) ? "TAK" : "NIE"
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
