# Algorytm Karpa-Rabina: wyszukiwanie wzorca za pomocą hasza kroczącego.
# Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
# Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.

BASE = 257
MODULUS = 1_000_000_007

def compute_hash(text)
  text.codepoints.reduce(0) { |hash, code| ((hash * BASE) + code) % MODULUS }
end

def search_rabin_karp(text, pattern)
  m = pattern.size
  # Waga pierwszego znaku okna.
  weight = BASE.pow(m - 1, MODULUS)
  pattern_hash = compute_hash(pattern)
  window_hash = compute_hash(text[0, m])
  positions = []
  last_start = text.size - m
  0.upto(last_start) do |start|
    # Równe hasze mogą być kolizją, więc sprawdzamy też znaki.
    is_match = window_hash == pattern_hash && text[start, m] == pattern
    positions << start if is_match
    break if start == last_start

    # W Ruby reszta nie będzie ujemna nawet dla ujemnej różnicy.
    window_hash -= text[start].ord * weight
    window_hash = ((window_hash * BASE) + text[start + m].ord) % MODULUS
  end
  positions
end

def main
  text, pattern = $stdin.readlines(chomp: true)
  positions = search_rabin_karp(text, pattern)
  puts positions.size
  puts positions.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
