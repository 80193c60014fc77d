# Wyszukiwanie idola: osoby znanej wszystkim, która sama nie zna nikogo.
# Wejście: n, a potem macierz n na n; 1 w wierszu i, kolumnie j: i zna j.
# Wyjście: numer idola (od zera) albo BRAK.

def find_celebrity(knows)
  candidate = 0
  (1...knows.size).each do |person|
    # Kandydat odpada, jeśli zna tę osobę; inaczej odpada ona.
    candidate = person if knows[candidate][person]
  end
  # Eliminacja wykluczyła pozostałych, ale nie potwierdziła kandydata.
  candidate if celebrity?(knows, candidate)
end

def celebrity?(knows, candidate)
  knows.each_index.all? do |person|
    next true if person == candidate

    !knows[candidate][person] && knows[person][candidate]
  end
end

def main
  count, *answers = $stdin.read.split.map(&:to_i)
  knows = answers.map { |answer| answer == 1 }.each_slice(count).to_a
  puts find_celebrity(knows) || "BRAK"
end

main if __FILE__ == $PROGRAM_NAME
