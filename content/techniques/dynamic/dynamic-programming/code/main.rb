# Programowanie dynamiczne: najtańsza trasa po planszy, w prawo i w dół.
# Wejście: n i m, a potem n wierszy po m kosztów.
# Wyjście: koszt trasy, a pod nim jej kroki (D: w dół, P: w prawo).

# Zwraca koszt najtańszego dojścia do każdego pola.
def compute_cheapest_totals(costs)
  totals = costs.map(&:dup)
  # Idziemy wierszami, więc górny i lewy sąsiad mają już swoje wyniki.
  totals.each_with_index do |row, i|
    row.each_index do |j|
      candidates = []
      candidates << totals[i - 1][j] if i.positive?
      candidates << row[j - 1] if j.positive?
      row[j] += candidates.min unless candidates.empty?
    end
  end
  totals
end

def restore_route(totals)
  i = totals.size - 1
  j = totals.first.size - 1
  moves = []
  # Cofamy się z mety, zawsze do sąsiada o tańszym dojściu.
  until i.zero? && j.zero?
    if j.zero? || (i.positive? && totals[i - 1][j] <= totals[i][j - 1])
      moves << 'D'
      i -= 1
    else
      moves << 'P'
      j -= 1
    end
  end
  moves.reverse.join
end

def main
  n, m, *numbers = $stdin.read.split.map(&:to_i)
  totals = compute_cheapest_totals(numbers.each_slice(m).first(n))
  puts totals.last.last
  puts restore_route(totals)
end

main if __FILE__ == $PROGRAM_NAME
