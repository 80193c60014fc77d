# Metoda k najbliższych sąsiadów: klasyfikacja przez głosowanie.
# Wejście: n, d, k, q, potem n przykładów (d cech, etykieta) i q zapytań.
# Wyjście: etykieta dla każdego zapytania.
import sys
from collections import Counter
from itertools import islice
from typing import NamedTuple


class Sample(NamedTuple):
    features: list[int]
    label: int


def compute_squared_distance(a: list[int], b: list[int]) -> int:
    return sum((x - z) ** 2 for x, z in zip(a, b, strict=True))


def classify_by_neighbors(
    samples: list[Sample], k: int, query: list[int]
) -> int:
    # Sortowanie jest stabilne: równe odległości zachowują kolejność z danych.
    ranking = sorted(
        samples,
        key=lambda sample: compute_squared_distance(sample.features, query),
    )
    labels = [sample.label for sample in ranking[:k]]
    votes = Counter(labels)
    # Przy równej liczbie głosów max zwraca pierwszą etykietę, czyli bliższą.
    return max(labels, key=lambda label: votes[label])


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count, dimension, k, query_count = islice(numbers, 4)
    samples = [
        Sample(list(islice(numbers, dimension)), next(numbers))
        for _ in range(count)
    ]
    for _ in range(query_count):
        query = list(islice(numbers, dimension))
        print(classify_by_neighbors(samples, k, query))


if __name__ == "__main__":
    main()
