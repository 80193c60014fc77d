# Kodowanie Shannona-Fano: kod z podziałów znaków na grupy o bliskich sumach.
# Wejście: wiersz znaków ASCII.
# Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.

def build_shannon_fano_codes(text)
  group = text.each_char.tally.sort_by { |symbol, count| [-count, symbol] }
  group.empty? ? {} : assign_codes(group, '')
end

# Grupa to pary [znak, licznik], od najczęstszego znaku.
def assign_codes(group, prefix)
  symbols, counts = group.transpose
  # Jedyny znak tekstu nie przechodzi żadnego podziału i dostaje 0.
  return { symbols.first => prefix.empty? ? '0' : prefix } if group.size == 1

  split = find_split(counts)
  left_codes = assign_codes(group.take(split), "#{prefix}0")
  left_codes.merge(assign_codes(group.drop(split), "#{prefix}1"))
end

def find_split(counts)
  total = counts.sum
  left_sum = counts.first
  split = 1
  # Przesuwamy granicę, dopóki zmniejsza to różnicę sum obu części.
  while 2 * left_sum + counts[split] < total
    left_sum += counts[split]
    split += 1
  end
  split
end

def encode_text(text, codes)
  text.each_char.map(&codes).join
end

def decode_bits(bits, codes)
  symbols = codes.invert
  text = +''
  prefix = +''
  bits.each_char do |bit|
    prefix << bit
    # W kodzie prefiksowym pierwsze pasujące słowo jest jedynym.
    next unless symbols.key?(prefix)

    text << symbols[prefix]
    prefix.clear
  end
  text
end

def main
  text = $stdin.gets(chomp: true) || ''
  codes = build_shannon_fano_codes(text)
  bits = encode_text(text, codes)
  puts codes.size
  codes.each { |symbol, codeword| puts "#{symbol} #{codeword}" }
  puts bits, decode_bits(bits, codes)
end

main if __FILE__ == $PROGRAM_NAME
