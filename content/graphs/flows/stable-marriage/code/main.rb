# Algorytm Gale'a-Shapleya: stabilne skojarzenie najlepsze dla studentów.
# Wejście: n, potem n rankingów studentów i n rankingów firm.
# Wyjście: firmy przydzielone kolejnym studentom.

def gale_shapley(student_preferences, company_preferences)
  # Pozycje w rankingach pozwalają porównać kandydatów w stałym czasie.
  ranks = company_preferences.map { |ranking| invert_permutation(ranking) }
  choices = student_preferences.map(&:dup)
  student_of_company = Array.new(company_preferences.size)
  student_preferences.each_index do |student|
    proposer = student
    while proposer
      company = choices[proposer].shift
      current = student_of_company[company]
      next if current && ranks[company][current] < ranks[company][proposer]

      student_of_company[company] = proposer
      # Dalej szuka wyparty kandydat, jeśli taki był.
      proposer = current
    end
  end
  invert_permutation(student_of_company)
end

def invert_permutation(permutation)
  inverse = Array.new(permutation.size)
  permutation.each_with_index { |value, index| inverse[value] = index }
  inverse
end

def main
  n, *numbers = $stdin.read.split.map(&:to_i)
  student_preferences = Array.new(n) { numbers.shift(n) }
  company_preferences = Array.new(n) { numbers.shift(n) }

  puts gale_shapley(student_preferences, company_preferences).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
