# Drzewo decyzyjne ID3: dzieli przykłady według przyrostu informacji.
# Wejście: n, d, q, liczby wartości cech, n przykładów z etykietą i q zapytań.
# Wyjście: drzewo w zapisie nawiasowym, a pod nim etykiety dla zapytań.
import math
import sys
from collections import Counter, defaultdict
from itertools import islice
from typing import NamedTuple

EPSILON = 1e-9


class Sample(NamedTuple):
    features: list[int]
    label: int


class Node(NamedTuple):
    """Liść nie ma dzieci ani cechy."""

    label: int
    feature: int = -1
    children: tuple["Node", ...] = ()


def compute_entropy(samples: list[Sample]) -> float:
    counts = Counter(sample.label for sample in samples)
    shares = (count / len(samples) for count in counts.values())
    return -sum(share * math.log2(share) for share in shares)


def split_samples(
    samples: list[Sample], feature: int
) -> dict[int, list[Sample]]:
    parts = defaultdict(list)
    for sample in samples:
        parts[sample.features[feature]].append(sample)
    return parts


def choose_feature(samples: list[Sample], unused: list[int]) -> int:
    """Największy przyrost daje cecha o najmniejszej entropii warunkowej."""
    best_feature, best_entropy = -1, math.inf
    for feature in unused:
        entropy = sum(
            len(part) / len(samples) * compute_entropy(part)
            for part in split_samples(samples, feature).values()
        )
        # Dzięki tolerancji o remisie nie rozstrzygają błędy zaokrągleń.
        if entropy < best_entropy - EPSILON:
            best_feature, best_entropy = feature, entropy
    return best_feature


def build_decision_tree(
    samples: list[Sample], value_counts: list[int], unused: list[int]
) -> Node:
    counts = Counter(sample.label for sample in samples)
    majority = max(sorted(counts), key=lambda label: counts[label])
    if len(counts) == 1 or not unused:
        return Node(majority)

    feature = choose_feature(samples, unused)
    remaining = [other for other in unused if other != feature]
    children = [Node(majority)] * value_counts[feature]
    for value, part in split_samples(samples, feature).items():
        children[value] = build_decision_tree(part, value_counts, remaining)
    return Node(majority, feature, tuple(children))


def predict_label(node: Node, features: list[int]) -> int:
    while node.children:
        node = node.children[features[node.feature]]
    return node.label


def format_tree(node: Node) -> str:
    if not node.children:
        return str(node.label)
    subtrees = " ".join(map(format_tree, node.children))
    return f"x{node.feature}({subtrees})"


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count, dimension, query_count = islice(numbers, 3)
    value_counts = list(islice(numbers, dimension))
    samples = [
        Sample(list(islice(numbers, dimension)), next(numbers))
        for _ in range(count)
    ]
    root = build_decision_tree(samples, value_counts, list(range(dimension)))
    print(format_tree(root))
    for _ in range(query_count):
        print(predict_label(root, list(islice(numbers, dimension))))


if __name__ == "__main__":
    main()
