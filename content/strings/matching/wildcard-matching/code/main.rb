# Dopasowanie wzorca, w którym ? zastępuje jeden znak, a * dowolny napis.
# Wejście: q, a potem q par wierszy: tekst i wzorzec.
# Wyjście: dla każdej pary TAK, jeśli pasuje cały tekst, albo NIE.

def match_wildcard?(text, pattern)
  i = j = 0
  star_index = nil
  # Od tej pozycji tekstu przykładamy blok stojący za ostatnią gwiazdką.
  block_start = 0
  while i < text.size
    case pattern[j]
    when '*'
      star_index = j
      block_start = i
      j += 1
    when '?', text[i]
      i += 1
      j += 1
    else
      return false unless star_index

      # Nawrót: ostatnia gwiazdka pochłania o jeden znak więcej.
      block_start += 1
      i = block_start
      j = star_index + 1
    end
  end
  # Do pustej reszty tekstu pasują już tylko gwiazdki.
  j += 1 while pattern[j] == '*'
  j == pattern.size
end

def read_line
  $stdin.gets(chomp: true) || ''
end

def main
  read_line.to_i.times do
    text = read_line
    pattern = read_line
    puts match_wildcard?(text, pattern) ? 'TAK' : 'NIE'
  end
end

main if __FILE__ == $PROGRAM_NAME
