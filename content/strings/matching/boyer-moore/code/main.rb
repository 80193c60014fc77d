# Algorytm Boyera-Moore'a z regułami złego znaku, dobrego sufiksu i Galila.
# Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
# Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.

def compute_z_function(text)
  n = text.size
  z = [n]
  left = right = 0
  (1...n).each do |i|
    k = i < right ? [z[i - left], right - i].min : 0
    k += 1 while i + k < n && text[k] == text[i + k]
    z << k
    if i + k > right
      left = i
      right = i + k
    end
  end
  z
end

# Element k to skok po dopasowaniu k ostatnich znaków wzorca.
def compute_suffix_shifts(pattern)
  m = pattern.size
  z = compute_z_function(pattern.reverse)
  shifts = [m]
  # Skoki, po których pod dobrym sufiksem zostaje początek wzorca.
  1.upto(m) do |k|
    is_border = k < m && z[m - k] == k
    shifts << (is_border ? m - k : shifts.last)
  end
  # Skoki do pełnej kopii sufiksu; krótsze nadpisują dłuższe.
  (m - 1).downto(1) { |shift| shifts[z[shift]] = shift }
  shifts
end

def search_boyer_moore(text, pattern)
  m = pattern.size
  last_index = pattern.each_char.with_index.to_h
  suffix_shifts = compute_suffix_shifts(pattern)
  period = suffix_shifts.last
  positions = []
  start = known_length = 0
  while start + m <= text.size
    j = m - 1
    j -= 1 while j >= known_length && pattern[j] == text[start + j]
    if j < known_length
      positions << start
      start += period
      # Po skoku o okres początek wzorca pasuje bez sprawdzania.
      known_length = m - period
    else
      symbol_shift = j - last_index.fetch(text[start + j], -1)
      start += [symbol_shift, suffix_shifts[m - 1 - j]].max
      known_length = 0
    end
  end
  positions
end

def main
  text, pattern = $stdin.readlines(chomp: true)
  positions = search_boyer_moore(text, pattern)
  puts positions.size
  puts positions.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
