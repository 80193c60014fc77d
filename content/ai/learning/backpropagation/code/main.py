# Propagacja wsteczna: uczy sieć neuronową z jedną warstwą ukrytą.
# Wejście: n, d, m, liczba epok, współczynnik uczenia, wagi i n przykładów.
# Wyjście: wagi po nauce, a pod nimi odpowiedzi sieci dla przykładów.
import math
import sys
from dataclasses import dataclass
from itertools import islice

Vector = list[float]


def compute_sigmoid(z: float) -> float:
    # Niedodatni wykładnik chroni przed przepełnieniem.
    power = math.exp(-abs(z))
    return (1 if z >= 0 else power) / (1 + power)


@dataclass
class Neuron:
    bias: float
    weights: Vector

    def compute_activation(self, inputs: Vector) -> float:
        pairs = zip(self.weights, inputs, strict=True)
        return compute_sigmoid(self.bias + sum(w * x for w, x in pairs))

    def update_weights(self, inputs: Vector, step: float) -> None:
        self.bias -= step
        for i, x in enumerate(inputs):
            self.weights[i] -= step * x


@dataclass
class Network:
    hidden: list[Neuron]
    output: Neuron

    def compute_hidden(self, features: Vector) -> Vector:
        return [neuron.compute_activation(features) for neuron in self.hidden]

    def predict_output(self, features: Vector) -> float:
        return self.output.compute_activation(self.compute_hidden(features))

    def backpropagate(
        self, features: Vector, target: float, learning_rate: float
    ) -> None:
        h = self.compute_hidden(features)
        y = self.output.compute_activation(h)
        delta = (y - target) * y * (1 - y)
        for j, neuron in enumerate(self.hidden):
            hidden_delta = delta * self.output.weights[j] * h[j] * (1 - h[j])
            neuron.update_weights(features, learning_rate * hidden_delta)
        # Wyjście poprawiamy na końcu, bo błąd wraca przez jego stare wagi.
        self.output.update_weights(h, learning_rate * delta)


def print_reals(values: Vector) -> None:
    print(*(f"{value:.4f}" for value in values))


def main() -> None:
    tokens = sys.stdin.read().split()
    count, dimension, hidden_count, epoch_count = map(int, tokens[:4])
    numbers = map(float, tokens[4:])
    learning_rate = next(numbers)

    def read_neuron(input_count: int) -> Neuron:
        return Neuron(next(numbers), list(islice(numbers, input_count)))

    hidden = [read_neuron(dimension) for _ in range(hidden_count)]
    network = Network(hidden, read_neuron(hidden_count))
    samples = [
        (list(islice(numbers, dimension)), next(numbers)) for _ in range(count)
    ]

    for _ in range(epoch_count):
        for features, target in samples:
            network.backpropagate(features, target, learning_rate)

    for neuron in [*network.hidden, network.output]:
        print_reals([neuron.bias, *neuron.weights])
    print_reals([network.predict_output(features) for features, _ in samples])


if __name__ == "__main__":
    main()
