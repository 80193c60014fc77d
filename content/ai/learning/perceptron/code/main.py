# Perceptron: uczy się wag rozdzielających przykłady dwóch klas.
# Wejście: n, d, limit epok, potem n przykładów (d cech, etykieta 1 lub -1).
# Wyjście: TAK lub NIE (czy była epoka bez błędu), a pod spodem d + 1 wag.
import sys
from itertools import islice
from typing import NamedTuple


class Sample(NamedTuple):
    features: list[int]
    label: int


class Perceptron:
    def __init__(self, dimension: int) -> None:
        self.bias = 0
        self.weights = [0] * dimension

    def compute_score(self, features: list[int]) -> int:
        """Wynik dodatni oznacza klasę 1."""
        pairs = zip(self.weights, features, strict=True)
        return self.bias + sum(weight * value for weight, value in pairs)

    def train(self, samples: list[Sample], epoch_limit: int) -> bool:
        """Zwraca prawdę, jeśli któraś epoka minęła bez błędu."""
        for _ in range(epoch_limit):
            has_mistake = False
            for sample in samples:
                # Zero też jest błędem, inaczej zerowe wagi by się nie ruszyły.
                if sample.label * self.compute_score(sample.features) <= 0:
                    self._update_weights(sample)
                    has_mistake = True
            if not has_mistake:
                return True
        return False

    def _update_weights(self, sample: Sample) -> None:
        # Wyraz wolny to waga cechy stale równej 1.
        self.bias += sample.label
        for j, value in enumerate(sample.features):
            self.weights[j] += sample.label * value


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count, dimension, epoch_limit = islice(numbers, 3)
    samples = [
        Sample(list(islice(numbers, dimension)), next(numbers))
        for _ in range(count)
    ]
    perceptron = Perceptron(dimension)
    print("TAK" if perceptron.train(samples, epoch_limit) else "NIE")
    print(perceptron.bias, *perceptron.weights)


if __name__ == "__main__":
    main()
