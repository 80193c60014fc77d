# Metoda k najbliższych sąsiadów: klasyfikacja przez głosowanie.
# Wejście: n, d, k, q, potem n przykładów (d cech, etykieta) i q zapytań.
# Wyjście: etykieta dla każdego zapytania.

Sample = Struct.new(:features, :label)

def compute_squared_distance(a, b)
  a.zip(b).sum { |x, z| (x - z)**2 }
end

def classify_by_neighbors(samples, k, query)
  # Przy równych odległościach decyduje kolejność w danych.
  neighbors = samples.each_index.min_by(k) do |index|
    [compute_squared_distance(samples[index].features, query), index]
  end
  labels = neighbors.map { |index| samples[index].label }

  votes = labels.tally
  most_votes = votes.values.max
  # Z etykiet o równej liczbie głosów wygrywa pierwsza, czyli bliższa.
  labels.find { |label| votes[label] == most_votes }
end

def main
  count, dimension, k, query_count, *numbers = $stdin.read.split.map(&:to_i)
  samples = Array.new(count) do
    Sample.new(numbers.shift(dimension), numbers.shift)
  end
  query_count.times do
    puts classify_by_neighbors(samples, k, numbers.shift(dimension))
  end
end

main if __FILE__ == $PROGRAM_NAME
