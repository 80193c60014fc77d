# Drzewo decyzyjne ID3: dzieli przykłady według przyrostu informacji.
# Wejście: n, d, q, liczby wartości cech, n przykładów z etykietą i q zapytań.
# Wyjście: drzewo w zapisie nawiasowym, a pod nim etykiety dla zapytań.

EPSILON = 1e-9

Sample = Struct.new(:features, :label)

Leaf = Struct.new(:label) do
  def predict_label(_features)
    label
  end

  def to_s
    label.to_s
  end
end

Split = Struct.new(:feature, :children) do
  def predict_label(features)
    children[features[feature]].predict_label(features)
  end

  def to_s
    "x#{feature}(#{children.join(' ')})"
  end
end

def compute_entropy(samples)
  samples.map(&:label).tally.values.sum do |count|
    share = count.fdiv(samples.size)
    -share * Math.log2(share)
  end
end

def split_samples(samples, feature)
  samples.group_by { |sample| sample.features[feature] }
end

# Największy przyrost daje cecha o najmniejszej entropii warunkowej.
def choose_feature(samples, unused)
  entropies = unused.map do |feature|
    parts = split_samples(samples, feature).values
    parts.sum { |part| part.size * compute_entropy(part) } / samples.size
  end
  # Dzięki tolerancji o remisie nie rozstrzygają błędy zaokrągleń.
  threshold = entropies.min + EPSILON
  unused[entropies.index { |entropy| entropy <= threshold }]
end

def build_decision_tree(samples, value_counts, unused)
  counts = samples.map(&:label).tally
  leaf = Leaf.new(counts.keys.min_by { |label| [-counts[label], label] })
  return leaf if counts.size == 1 || unused.empty?

  feature = choose_feature(samples, unused)
  remaining = unused - [feature]
  children = Array.new(value_counts[feature], leaf)
  split_samples(samples, feature).each do |value, part|
    children[value] = build_decision_tree(part, value_counts, remaining)
  end
  Split.new(feature, children)
end

def main
  count, dimension, query_count, *numbers = $stdin.read.split.map(&:to_i)
  value_counts = numbers.shift(dimension)
  samples = Array.new(count) do
    Sample.new(numbers.shift(dimension), numbers.shift)
  end
  root = build_decision_tree(samples, value_counts, (0...dimension).to_a)
  puts root
  query_count.times { puts root.predict_label(numbers.shift(dimension)) }
end

main if __FILE__ == $PROGRAM_NAME
