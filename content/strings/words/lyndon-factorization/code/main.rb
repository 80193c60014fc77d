# Algorytm Duvala: rozkład Lyndona i minimalna rotacja napisu.
# Wejście: jeden wiersz małych liter od a do z.
# Wyjście: czynniki rozkładu, a pod nimi minimalna rotacja.

def find_lyndon_factors(text)
  factors = []
  i = 0
  while i < text.size
    k = i
    j = i + 1
    # Znaki od i do j - 1 powtarzają słowo Lyndona o długości j - k.
    while j < text.size && text[j] >= text[k]
      # Większy znak skleja cały fragment w jedno słowo Lyndona.
      k = text[j] == text[k] ? k + 1 : i
      j += 1
    end
    # Odcinamy pełne kopie, a niedokończoną przeczytamy od nowa.
    period = j - k
    while i <= k
      factors << text[i, period]
      i += period
    end
  end
  factors
end

def find_minimal_rotation(text)
  doubled = text * 2
  start = 0
  # Szukamy ostatniego czynnika, który zaczyna się w pierwszej połowie.
  find_lyndon_factors(doubled).each do |factor|
    break if start + factor.size >= text.size

    start += factor.size
  end
  doubled[start, text.size]
end

def main
  text = $stdin.read.strip
  puts find_lyndon_factors(text).join(' ')
  puts find_minimal_rotation(text)
end

main if __FILE__ == $PROGRAM_NAME
