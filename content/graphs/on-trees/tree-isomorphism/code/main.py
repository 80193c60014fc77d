# Izomorfizm drzew: sprawdza, czy dwa drzewa bez korzeni mają ten sam kształt.
# Wejście: q, a potem q par drzew; każde drzewo to n oraz n - 1 krawędzi.
# Wyjście: TAK albo NIE dla każdej pary.
import sys
from collections.abc import Iterable, Iterator

Tree = list[list[int]]
# Posortowanym etykietom dzieci przypisuje etykietę ich rodzica.
Shapes = dict[tuple[int, ...], int]


def are_isomorphic(first: Tree, second: Tree) -> bool:
    # Etykiety wolno porównywać tylko wtedy, gdy pochodzą z jednego słownika.
    shapes: Shapes = {}
    return label_tree(first, shapes) == label_tree(second, shapes)


def label_tree(tree: Tree, shapes: Shapes) -> int:
    degrees = [len(neighbors) for neighbors in tree]
    labels: dict[int, int] = {}

    def label_subtree(u: int) -> int:
        # Dzieci to sąsiedzi usunięci wcześniej: tylko oni mają etykiety.
        return label_shape((labels[v] for v in tree[u] if v in labels), shapes)

    leaves = [v for v, degree in enumerate(degrees) if degree <= 1]
    while len(tree) - len(labels) > 2:
        next_leaves = []
        for leaf in leaves:
            labels[leaf] = label_subtree(leaf)
            for v in tree[leaf]:
                degrees[v] -= 1
                if degrees[v] == 1:
                    next_leaves.append(v)
        leaves = next_leaves
    # Zostało centrum. Jego wierzchołki są dziećmi sztucznego korzenia.
    return label_shape([label_subtree(v) for v in leaves], shapes)


def label_shape(child_labels: Iterable[int], shapes: Shapes) -> int:
    key = tuple(sorted(child_labels))
    return shapes.setdefault(key, len(shapes))


def read_tree(numbers: Iterator[int]) -> Tree:
    n = next(numbers)
    tree: Tree = [[] for _ in range(n)]
    for _ in range(n - 1):
        u, v = next(numbers), next(numbers)
        tree[u].append(v)
        tree[v].append(u)
    return tree


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    for _ in range(next(numbers)):
        first = read_tree(numbers)
        second = read_tree(numbers)
        print("TAK" if are_isomorphic(first, second) else "NIE")


if __name__ == "__main__":
    main()
