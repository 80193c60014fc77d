# Algorytm Borůvki: minimalne drzewo rozpinające budowane fazami.
# Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
# Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
import sys
from typing import NamedTuple


class Edge(NamedTuple):
    u: int
    v: int
    weight: int


def boruvka(n: int, edges: list[Edge]) -> list[Edge]:
    """Dla grafu niespójnego zwraca las, czyli mniej niż n - 1 krawędzi."""
    sets = UnionFind(n)
    tree: list[Edge] = []
    while True:
        roots = [sets.find_root(v) for v in range(n)]
        selected = select_lightest_edges(roots, edges)
        if not selected:
            return tree
        for edge in selected:
            # Krawędź wybraną przez obie składowe dodajemy tylko raz.
            if sets.unite_sets(edge.u, edge.v):
                tree.append(edge)


def select_lightest_edges(roots: list[int], edges: list[Edge]) -> list[Edge]:
    """Wybiera najlżejszą krawędź wychodzącą z każdej składowej."""
    lightest: list[Edge | None] = [None] * len(roots)
    for edge in edges:
        a, b = roots[edge.u], roots[edge.v]
        if a == b:
            continue
        for root in (a, b):
            best = lightest[root]
            # Przy remisie zostaje krawędź wcześniejsza na liście.
            if best is None or edge.weight < best.weight:
                lightest[root] = edge
    return [edge for edge in lightest if edge is not None]


class UnionFind:
    """Zbiory rozłączne z kompresją ścieżki i łączeniem według rozmiaru."""

    def __init__(self, n: int) -> None:
        self._parents = list(range(n))
        self._sizes = [1] * n

    def find_root(self, v: int) -> int:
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

    tree = boruvka(n, edges)

    if len(tree) < n - 1:
        print("BRAK")
        return
    print(sum(edge.weight for edge in tree))
    for edge in tree:
        print(*edge)


if __name__ == "__main__":
    main()
