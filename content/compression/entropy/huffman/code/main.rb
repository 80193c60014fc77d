# Kodowanie Huffmana: buduje optymalny kod prefiksowy, koduje i dekoduje.
# Wejście: wiersz znaków ASCII.
# Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.

Node = Struct.new(:weight, :symbol, :left, :right) do
  def leaf?
    left.nil?
  end
end

# Wagi w obu kolejkach nie maleją. Przy remisie pierwszy jest liść.
def pop_lightest(leaves, merged)
  return leaves.shift if merged.empty?
  return merged.shift if leaves.empty?

  leaves.first.weight <= merged.first.weight ? leaves.shift : merged.shift
end

# Tekst nie może być pusty.
def build_huffman_tree(text)
  leaves = text.each_char.tally.map { |symbol, count| Node.new(count, symbol) }
  leaves.sort_by! { |leaf| [leaf.weight, leaf.symbol] }
  merged = []
  while leaves.size + merged.size > 1
    left = pop_lightest(leaves, merged)
    right = pop_lightest(leaves, merged)
    merged << Node.new(left.weight + right.weight, nil, left, right)
  end
  pop_lightest(leaves, merged)
end

def collect_codes(node, prefix = '')
  # Korzeń będący liściem miałby puste słowo, więc dostaje 0.
  return { node.symbol => prefix.empty? ? '0' : prefix } if node.leaf?

  left_codes = collect_codes(node.left, "#{prefix}0")
  left_codes.merge(collect_codes(node.right, "#{prefix}1"))
end

def encode_text(text, codes)
  text.each_char.map { |symbol| codes.fetch(symbol) }.join
end

def decode_bits(bits, root)
  text = +''
  node = root
  bits.each_char do |bit|
    node = bit == '0' ? node.left : node.right unless node.leaf?
    next unless node.leaf?

    text << node.symbol
    node = root
  end
  text
end

def main
  text = $stdin.gets(chomp: true) || ''
  return puts 0 if text.empty?

  root = build_huffman_tree(text)
  codes = collect_codes(root)
  bits = encode_text(text, codes)
  puts codes.size
  codes.sort.each { |symbol, codeword| puts "#{symbol} #{codeword}" }
  puts bits, decode_bits(bits, root)
end

main if __FILE__ == $PROGRAM_NAME
