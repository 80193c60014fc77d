# Algorytm Edmondsa-Karpa: maksymalny przepływ i minimalny przekrój sieci.
# Wejście: n, m, źródło s i ujście t, a potem m krawędzi skierowanych u v c.
# Wyjście: wartość przepływu, a pod nią strona przekroju zawierająca źródło.
import sys
from collections import deque


class EdmondsKarp:
    def __init__(self, vertex_count: int) -> None:
        self._adjacency: list[list[int]] = [[] for _ in range(vertex_count)]
        # Krawędzie leżą parami: przeciwna do e ma numer e ^ 1.
        self._targets: list[int] = []
        self._residuals: list[int] = []

    def add_edge(self, u: int, v: int, capacity: int) -> None:
        self._adjacency[u].append(len(self._targets))
        self._adjacency[v].append(len(self._targets) + 1)
        self._targets += [v, u]
        self._residuals += [capacity, 0]

    def find_max_flow(self, source: int, sink: int) -> int:
        value = 0
        while path := self._find_path(source, sink):
            amount = min(self._residuals[e] for e in path)
            for e in path:
                self._residuals[e] -= amount
                self._residuals[e ^ 1] += amount
            value += amount
        return value

    def find_source_side(self, source: int) -> list[int]:
        """Wywołana po find_max_flow wyznacza minimalny przekrój."""
        return sorted([source, *self._find_parent_edges(source)])

    def _find_parent_edges(self, source: int) -> dict[int, int]:
        """BFS: którą krawędzią dotarliśmy do każdego wierzchołka."""
        parent_edges: dict[int, int] = {}
        queue = deque([source])
        while queue:
            for e in self._adjacency[queue.popleft()]:
                v = self._targets[e]
                if v in parent_edges or v == source:
                    continue
                if self._residuals[e] > 0:
                    parent_edges[v] = e
                    queue.append(v)
        return parent_edges

    def _find_path(self, source: int, sink: int) -> list[int]:
        """Krawędzie ścieżki, od końca. Pusta lista oznacza brak ścieżki."""
        parent_edges = self._find_parent_edges(source)
        path = []
        v = sink
        while v in parent_edges:
            path.append(parent_edges[v])
            v = self._targets[parent_edges[v] ^ 1]
        return path


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m, source, sink = (next(numbers) for _ in range(4))
    network = EdmondsKarp(n)
    for _ in range(m):
        network.add_edge(next(numbers), next(numbers), next(numbers))

    print(network.find_max_flow(source, sink))
    print(*network.find_source_side(source))


if __name__ == "__main__":
    main()
