# Suma podzbioru: wybiera elementy, które dają dokładnie sumę S.
# Wejście: n i S, a potem n nieujemnych liczb całkowitych.
# Wyjście: TAK, a pod nim indeksy wybranych elementów, albo NIE.

# Zwraca rosnące indeksy elementów albo nil, gdy podzbioru nie ma.
def solve_subset_sum(values, target)
  reachable = Array.new(target + 1, false)
  # Indeks elementu, dzięki któremu suma po raz pierwszy stała się osiągalna.
  reached_by = Array.new(target + 1)
  reachable[0] = true
  values.each_with_index do |value, i|
    # Od największej sumy, żeby nie dodać tego elementu dwa razy.
    target.downto(value) do |s|
      next if reachable[s] || !reachable[s - value]

      reachable[s] = true
      reached_by[s] = i
    end
  end
  return nil unless reachable[target]

  indexes = []
  remaining = target
  while remaining.positive?
    indexes << reached_by[remaining]
    remaining -= values[indexes.last]
  end
  indexes.reverse
end

def main
  count, target, *numbers = $stdin.read.split.map(&:to_i)
  indexes = solve_subset_sum(numbers.first(count), target)
  if indexes
    puts 'TAK'
    puts indexes.join(' ')
  else
    puts 'NIE'
  end
end

main if __FILE__ == $PROGRAM_NAME
