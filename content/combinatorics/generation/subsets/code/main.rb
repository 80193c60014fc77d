# Generowanie podzbiorów: za pomocą masek bitowych i rekurencyjnie.
# Wejście: n, a potem n liczb.
# Wyjście: podzbiory z pierwszej metody, pusty wiersz i podzbiory z drugiej.

def generate_subsets(values)
  (1 << values.size).times do |mask|
    # Zapis mask[i] odczytuje bit o wadze 2^i.
    yield values.select.with_index { |_, i| mask[i] == 1 }
  end
end

def generate_subsets_recursive(values, index = 0, subset = [], &visit)
  if index == values.size
    # Blok dostaje kopię, bo tablica jest wspólna dla wszystkich wywołań.
    yield subset.dup
    return
  end
  generate_subsets_recursive(values, index + 1, subset, &visit)
  subset.push(values[index])
  generate_subsets_recursive(values, index + 1, subset, &visit)
  subset.pop
end

def print_subset(subset)
  puts "{#{subset.join(', ')}}"
end

def main
  _n, *values = $stdin.read.split.map(&:to_i)
  generate_subsets(values) { |subset| print_subset(subset) }
  puts
  generate_subsets_recursive(values) { |subset| print_subset(subset) }
end

main if __FILE__ == $PROGRAM_NAME
