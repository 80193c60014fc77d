# Anagramy: sprawdza przez zliczanie, czy dwa słowa mają te same litery.
# Wejście: q, a potem q par słów z małych liter od a do z.
# Wyjście: TAK albo NIE dla każdej pary.

def anagrams?(first, second)
  return false if first.size != second.size

  counts = Hash.new(0)
  first.each_char { |letter| counts[letter] += 1 }
  second.each_char do |letter|
    return false if counts[letter].zero?

    counts[letter] -= 1
  end
  # Długości są równe, więc skoro liter nie zabrakło, żadna nie została.
  true
end

def main
  pair_count, *words = $stdin.read.split
  words.first(2 * pair_count.to_i).each_slice(2) do |first, second|
    puts anagrams?(first, second) ? 'TAK' : 'NIE'
  end
end

main if __FILE__ == $PROGRAM_NAME
