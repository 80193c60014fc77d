# Propagacja wsteczna: uczy sieć neuronową z jedną warstwą ukrytą.
# Wejście: n, d, m, liczba epok, współczynnik uczenia, wagi i n przykładów.
# Wyjście: wagi po nauce, a pod nimi odpowiedzi sieci dla przykładów.

def compute_sigmoid(z)
  1 / (1 + Math.exp(-z))
end

Sample = Struct.new(:features, :target)

Neuron = Struct.new(:bias, :weights) do
  def compute_activation(inputs)
    compute_sigmoid(bias + weights.zip(inputs).sum { |w, x| w * x })
  end

  def update_weights(inputs, step)
    self.bias -= step
    inputs.each_with_index { |x, i| weights[i] -= step * x }
  end
end

Network = Struct.new(:hidden, :output) do
  def compute_hidden(features)
    hidden.map { |neuron| neuron.compute_activation(features) }
  end

  def predict_output(features)
    output.compute_activation(compute_hidden(features))
  end

  def backpropagate(sample, learning_rate)
    h = compute_hidden(sample.features)
    y = output.compute_activation(h)
    delta = (y - sample.target) * y * (1 - y)
    hidden.each_with_index do |neuron, j|
      hidden_delta = delta * output.weights[j] * h[j] * (1 - h[j])
      neuron.update_weights(sample.features, learning_rate * hidden_delta)
    end
    # Wyjście poprawiamy na końcu, bo błąd wraca przez jego stare wagi.
    output.update_weights(h, learning_rate * delta)
  end
end

def read_neuron(numbers, input_count)
  Neuron.new(numbers.shift, numbers.shift(input_count))
end

def print_reals(values)
  puts values.map { |value| format('%.4f', value) }.join(' ')
end

def main
  tokens = $stdin.read.split
  count, dimension, hidden_count, epoch_count = tokens.shift(4).map(&:to_i)
  learning_rate, *numbers = tokens.map(&:to_f)
  hidden = Array.new(hidden_count) { read_neuron(numbers, dimension) }
  output = read_neuron(numbers, hidden_count)
  samples = Array.new(count) do
    Sample.new(numbers.shift(dimension), numbers.shift)
  end

  network = Network.new(hidden, output)
  samples.cycle(epoch_count) do |sample|
    network.backpropagate(sample, learning_rate)
  end

  [*hidden, output].each do |neuron|
    print_reals([neuron.bias, *neuron.weights])
  end
  print_reals(samples.map { |sample| network.predict_output(sample.features) })
end

main if __FILE__ == $PROGRAM_NAME
