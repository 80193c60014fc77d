# Algorytm Kruskala: minimalne drzewo rozpinające z posortowanych krawędzi.
# Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
# Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
import sys
from typing import NamedTuple


class Edge(NamedTuple):
    u: int
    v: int
    weight: int


def kruskal(n: int, edges: list[Edge]) -> list[Edge]:
    """Dla grafu niespójnego zwraca las, czyli mniej niż n - 1 krawędzi."""
    sets = UnionFind(n)
    tree = []
    for edge in sorted(edges, key=lambda edge: edge.weight):
        # Krawędź wewnątrz jednego zbioru zamknęłaby cykl.
        if sets.unite_sets(edge.u, edge.v):
            tree.append(edge)
            if len(tree) == n - 1:
                break
    return tree


class UnionFind:
    def __init__(self, n: int) -> None:
        self._parents = list(range(n))
        self._sizes = [1] * n

    def find_root(self, v: int) -> int:
        # Łączenie według rozmiaru ogranicza głębokość rekurencji do log n.
        if self._parents[v] != v:
            self._parents[v] = self.find_root(self._parents[v])
        return self._parents[v]

    def unite_sets(self, u: int, v: int) -> bool:
        """Zwraca False, gdy u i v już były w jednym zbiorze."""
        a, b = self.find_root(u), self.find_root(v)
        if a == b:
            return False
        if self._sizes[a] < self._sizes[b]:
            a, b = b, a
        self._parents[b] = a
        self._sizes[a] += self._sizes[b]
        return True


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    edges = [
        Edge(next(numbers), next(numbers), next(numbers)) for _ in range(m)
    ]

    tree = kruskal(n, edges)

    if len(tree) < n - 1:
        print("BRAK")
        return
    print(sum(edge.weight for edge in tree))
    for edge in tree:
        print(*edge)


if __name__ == "__main__":
    main()
