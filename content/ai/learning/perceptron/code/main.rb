# Perceptron: uczy się wag rozdzielających przykłady dwóch klas.
# Wejście: n, d, limit epok, potem n przykładów (d cech, etykieta 1 lub -1).
# Wyjście: TAK lub NIE (czy była epoka bez błędu), a pod spodem d + 1 wag.

Sample = Struct.new(:features, :label)

class Perceptron
  attr_reader :bias, :weights

  def initialize(dimension)
    @bias = 0
    @weights = Array.new(dimension, 0)
  end

  # Wynik dodatni oznacza klasę 1.
  def compute_score(features)
    bias + weights.zip(features).sum { |weight, value| weight * value }
  end

  # Zwraca prawdę, jeśli któraś epoka minęła bez błędu.
  def train(samples, epoch_limit)
    epoch_limit.times do
      has_mistake = false
      samples.each do |sample|
        # Zero też jest błędem, inaczej zerowe wagi by się nie ruszyły.
        next if (sample.label * compute_score(sample.features)).positive?

        update_weights(sample)
        has_mistake = true
      end
      return true unless has_mistake
    end
    false
  end

  private

  def update_weights(sample)
    # Wyraz wolny to waga cechy stale równej 1.
    @bias += sample.label
    sample.features.each_with_index do |value, j|
      @weights[j] += sample.label * value
    end
  end
end

def main
  count, dimension, epoch_limit, *numbers = $stdin.read.split.map(&:to_i)
  samples = Array.new(count) do
    Sample.new(numbers.shift(dimension), numbers.shift)
  end
  perceptron = Perceptron.new(dimension)
  puts perceptron.train(samples, epoch_limit) ? 'TAK' : 'NIE'
  puts [perceptron.bias, *perceptron.weights].join(' ')
end

main if __FILE__ == $PROGRAM_NAME
