# Kodowanie arytmetyczne: zapisuje tekst jako jeden ułamek dwójkowy.
# Wejście: wiersz znaków ASCII.
# Wyjście: bity ułamka, a pod nimi odczytany z nich tekst.

ALPHABET_SIZE = 256
PRECISION = 32
FULL = 1 << PRECISION
HALF = FULL / 2
QUARTER = FULL / 4
OFFSETS = [0, HALF, QUARTER].freeze

# Przedział [low, high), w którym FULL oznacza jedynkę.
class Interval
  attr_reader :low

  def initialize
    @low = 0
    @high = FULL
  end

  def width
    @high - @low
  end

  def narrow_to_symbol(symbol, starts)
    n = starts.last
    @low, @high = starts[symbol, 2].map { |start| @low + width * start / n }
  end

  # Skaluje przedział, jeśli można, i zwraca użyte przesunięcie.
  def double_width
    offset = OFFSETS.find { |start| start <= @low && @high <= start + HALF }
    return unless offset

    @low = 2 * (@low - offset)
    @high = 2 * (@high - offset)
    offset
  end
end

# Pole x podaje, ile znaków tekstu ma kod mniejszy niż x.
def build_model(text)
  counts = text.each_byte.tally
  ALPHABET_SIZE.times.with_object([0]) do |symbol, starts|
    starts << starts.last + counts.fetch(symbol, 0)
  end
end

def encode_arithmetic(text, starts)
  interval = Interval.new
  bits = +''
  pending_count = 0
  text.each_byte do |symbol|
    interval.narrow_to_symbol(symbol, starts)
    while (offset = interval.double_width)
      if offset == QUARTER
        pending_count += 1
      else
        bit, opposite_bit = offset.zero? ? %w[0 1] : %w[1 0]
        bits << bit << opposite_bit * pending_count
        pending_count = 0
      end
    end
  end
  # Przedział zawiera teraz HALF, czyli jedynkę i same zera.
  bits << '1'
end

def decode_arithmetic(bits, starts)
  n = starts.last
  interval = Interval.new
  # Za ostatnim bitem ułamka czytamy zera.
  value = bits[0, PRECISION].ljust(PRECISION, '0').to_i(2)
  unread_bits = bits.chars.drop(PRECISION).map(&:to_i)
  symbols = Array.new(n) do
    # Największa suma liczników, której granica nie przekracza value.
    rank = ((value - interval.low + 1) * n - 1) / interval.width
    symbol = starts.bsearch_index { |start| start > rank } - 1
    interval.narrow_to_symbol(symbol, starts)
    while (offset = interval.double_width)
      value = 2 * (value - offset) + (unread_bits.shift || 0)
    end
    symbol
  end
  symbols.pack('C*')
end

def main
  text = $stdin.gets(chomp: true) || ''
  starts = build_model(text)
  bits = encode_arithmetic(text, starts)
  puts bits, decode_arithmetic(bits, starts)
end

main if __FILE__ == $PROGRAM_NAME
