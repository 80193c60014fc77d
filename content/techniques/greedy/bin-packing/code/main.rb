# Pakowanie do pojemników metodą FFD: wynik bliski najmniejszemu możliwemu.
# Wejście: n i pojemność, a potem n dodatnich rozmiarów.
# Wyjście: liczba pojemników i zawartość każdego z nich albo BRAK.

Bin = Struct.new(:free_space, :sizes)

# Zwraca nil, gdy któryś przedmiot przekracza pojemność.
def pack_first_fit_decreasing(sizes, capacity)
  return nil if sizes.any? { |size| size > capacity }

  bins = []
  # Małe przedmioty zostają na koniec, żeby wypełnić luki po dużych.
  sizes.sort.reverse_each do |size|
    target = bins.find { |bin| bin.free_space >= size }
    if target
      target.sizes << size
      target.free_space -= size
    else
      bins << Bin.new(capacity - size, [size])
    end
  end
  bins
end

def main
  count, capacity, *numbers = $stdin.read.split.map(&:to_i)
  bins = pack_first_fit_decreasing(numbers.first(count), capacity)
  if bins
    puts bins.size
    bins.each { |bin| puts bin.sizes.join(' ') }
  else
    puts 'BRAK'
  end
end

main if __FILE__ == $PROGRAM_NAME
