# Mnożenie pisemne dużych liczb w blokach po 4 cyfry, od najmłodszego.
# Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
# Wyjście: iloczyn a * b.

BLOCK_WIDTH = 4
BASE = 10**BLOCK_WIDTH

def multiply_big(a, b)
  product = Array.new(a.size + b.size, 0)
  b.each_with_index do |b_block, j|
    carry = 0
    a.each_with_index do |a_block, i|
      # Ta suma jest zawsze mniejsza od BASE * BASE.
      column = product[i + j] + (a_block * b_block) + carry
      product[i + j] = column % BASE
      carry = column / BASE
    end
    product[a.size + j] = carry
  end
  product.pop while product.size > 1 && product.last.zero?
  product
end

def parse_number(text)
  text.size.step(1, -BLOCK_WIDTH).map do |end_index|
    start = [0, end_index - BLOCK_WIDTH].max
    text[start...end_index].to_i
  end
end

# Wszystkie bloki poza najstarszym dopełniamy zerami.
def format_number(blocks)
  highest, *rest = blocks.reverse.map(&:to_s)
  highest + rest.map { |block| block.rjust(BLOCK_WIDTH, '0') }.join
end

def main
  a, b = $stdin.read.split.map { |text| parse_number(text) }
  puts format_number(multiply_big(a, b))
end

main if __FILE__ == $PROGRAM_NAME
