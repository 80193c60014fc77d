# Pokrycie zbioru: zachłanny algorytm aproksymacyjny.
# Wejście: n i m, a potem m zbiorów: rozmiar i elementy od 0 do n - 1.
# Wyjście: liczba wybranych zbiorów, a pod nią ich numery, albo BRAK.
require "set"

def greedy_set_cover(n, sets)
  uncovered = (0...n).to_set
  chosen = []
  until uncovered.empty?
    # Poprzedni wybór zmienił zyski, więc liczymy je od nowa.
    gains = sets.map do |set|
      set.count { |element| uncovered.include?(element) }
    end
    # Same zera znaczą, że pozostałych elementów nie zawiera żaden zbiór.
    return nil if gains.all?(&:zero?)

    best_index = gains.index(gains.max)
    chosen << best_index
    uncovered.subtract(sets[best_index])
  end
  chosen
end

def main
  n, m, *numbers = $stdin.read.split.map(&:to_i)
  sets = Array.new(m) do
    size = numbers.shift
    numbers.shift(size)
  end

  chosen = greedy_set_cover(n, sets)

  if chosen
    puts chosen.size, chosen.join(" ")
  else
    puts "BRAK"
  end
end

main if __FILE__ == $PROGRAM_NAME
