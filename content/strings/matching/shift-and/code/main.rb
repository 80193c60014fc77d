# Algorytm Shift-And: wystąpienia wzorca, w którym ? to dowolny znak.
# Wejście: wiersz z tekstem i wiersz z wzorcem (od 1 do 64 znaków ASCII).
# Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.

WILDCARD = '?'.freeze

# Bit j maski mówi, czy dany znak może stać na pozycji j wzorca.
def build_masks(pattern)
  wildcard_mask = 0
  pattern.each_char.with_index do |symbol, j|
    wildcard_mask |= 1 << j if symbol == WILDCARD
  end
  masks = Hash.new(wildcard_mask)
  pattern.each_char.with_index { |symbol, j| masks[symbol] |= 1 << j }
  masks
end

def search_shift_and(text, pattern)
  masks = build_masks(pattern)
  match_bit = 1 << (pattern.size - 1)
  positions = []
  # Bit j stanu: prefiks długości j + 1 pasuje do ostatnich znaków.
  state = 0
  text.each_char.with_index do |symbol, i|
    state = ((state << 1) | 1) & masks[symbol]
    positions << (i - pattern.size + 1) if state.anybits?(match_bit)
  end
  positions
end

def main
  text, pattern = $stdin.readlines(chomp: true)
  positions = search_shift_and(text, pattern)
  puts positions.size
  puts positions.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
