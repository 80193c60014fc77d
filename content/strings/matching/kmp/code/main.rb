# Algorytm Knutha-Morrisa-Pratta: wszystkie wystąpienia wzorca w tekście.
# Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
# Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.

# Zwraca długość dopasowania po przeczytaniu kolejnego znaku.
def advance_match(pattern, prefix, matched, symbol)
  # Próbujemy przedłużyć coraz krótsze prefikso-sufiksy.
  while matched.positive? && pattern[matched] != symbol
    matched = prefix[matched - 1]
  end
  pattern[matched] == symbol ? matched + 1 : 0
end

def compute_prefix_function(pattern)
  prefix = [0]
  pattern[1..].each_char do |symbol|
    prefix << advance_match(pattern, prefix, prefix.last, symbol)
  end
  prefix
end

def search_kmp(text, pattern)
  prefix = compute_prefix_function(pattern)
  positions = []
  matched = 0
  text.each_char.with_index do |symbol, i|
    matched = advance_match(pattern, prefix, matched, symbol)
    next if matched < pattern.size

    positions << (i - matched + 1)
    # Koniec tego wystąpienia może być początkiem następnego.
    matched = prefix.last
  end
  positions
end

def main
  text, pattern = $stdin.readlines(chomp: true)
  positions = search_kmp(text, pattern)
  puts positions.size
  puts positions.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
