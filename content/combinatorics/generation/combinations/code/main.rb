# Generowanie kombinacji: wybiera k liczb spośród 1, ..., n na każdy sposób.
# Wejście: nieujemne liczby n i k.
# Wyjście: kombinacje w porządku leksykograficznym, a na końcu ich liczba.

# Zamienia kombinację na następną. Dla ostatniej zwraca fałsz.
def advance_combination(combination, n)
  k = combination.size
  # Element musi zostawić miejsce dla k - 1 - i większych od siebie.
  i = k - 1
  i -= 1 while i >= 0 && combination[i] == n - k + 1 + i
  return false if i.negative?

  combination[i] += 1
  (i + 1).upto(k - 1) { |j| combination[j] = combination[j - 1] + 1 }
  true
end

def generate_combinations(n, k)
  return if k > n

  combination = (1..k).to_a
  loop do
    # Blok dostaje kopię, bo następny krok zmieni tablicę.
    yield combination.dup
    break unless advance_combination(combination, n)
  end
end

def main
  n, k = $stdin.read.split.map(&:to_i)
  combination_count = 0
  generate_combinations(n, k) do |combination|
    puts combination.join(' ')
    combination_count += 1
  end
  puts combination_count
end

main if __FILE__ == $PROGRAM_NAME
