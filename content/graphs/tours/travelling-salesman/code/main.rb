# Problem komiwojażera: dokładny algorytm Helda-Karpa.
# Wejście: n, a potem macierz odległości n na n.
# Wyjście: długość najkrótszej trasy, a pod nią kolejne miasta od 0 do 0.

def held_karp(weights)
  cities = weights.each_index.to_a
  mask_count = 1 << (cities.size - 1)
  # Miasto 0 nie należy do żadnego zbioru, więc nie potrzebuje bitu.
  bits = cities.map { |city| city.zero? ? 0 : 1 << (city - 1) }
  # costs[u][mask]: najkrótszy przejazd z u przez miasta z maski do 0.
  costs = weights.map { |row| [row[0]] }
  successors = cities.map { [0] }
  # Maska bez jednego miasta jest mniejsza, a więc już policzona.
  (1...mask_count).each do |mask|
    members, others = cities.partition { |v| mask.anybits?(bits[v]) }
    others.each do |u|
      totals = members.map { |v| weights[u][v] + costs[v][mask ^ bits[v]] }
      costs[u][mask] = totals.min
      successors[u][mask] = members[totals.index(costs[u][mask])]
    end
  end

  tour = [0]
  remaining = mask_count - 1
  cities.size.times do
    tour << successors[tour.last][remaining]
    remaining ^= bits[tour.last]
  end
  [costs[0][mask_count - 1], tour]
end

def main
  n, *cells = $stdin.read.split.map(&:to_i)

  cost, tour = held_karp(cells.each_slice(n).to_a)

  puts cost
  puts tour.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
