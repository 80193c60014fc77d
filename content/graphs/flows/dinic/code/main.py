# Algorytm Dinica: maksymalny przepływ ze źródła s do ujścia t.
# Wejście: n, m, s i t, a potem m krawędzi skierowanych u v c.
# Wyjście: wartość przepływu, a pod nią przepływy na kolejnych krawędziach.
import sys
from collections import deque

INFINITY = 2**63 - 1
UNREACHED = -1


class Dinic:
    def __init__(self, vertex_count: int) -> None:
        self._adjacency: list[list[int]] = [[] for _ in range(vertex_count)]
        # Krawędź e i przeciwna do niej e ^ 1 zajmują sąsiednie pozycje.
        self._targets: list[int] = []
        self._residuals: list[int] = []
        self._levels: list[int] = []
        self._current: list[int] = []

    def add_edge(self, u: int, v: int, capacity: int) -> None:
        self._adjacency[u].append(len(self._targets))
        self._adjacency[v].append(len(self._targets) + 1)
        self._targets += [v, u]
        self._residuals += [capacity, 0]

    def find_max_flow(self, source: int, sink: int) -> int:
        value = 0
        while self._assign_levels(source, sink):
            self._current = [0] * len(self._adjacency)
            while amount := self._push_flow(source, sink, INFINITY):
                value += amount
        return value

    def get_flows(self) -> list[int]:
        """Przepływ na krawędzi to zapas jej krawędzi wstecznej."""
        return self._residuals[1::2]

    def _assign_levels(self, source: int, sink: int) -> bool:
        levels = [UNREACHED] * len(self._adjacency)
        levels[source] = 0
        queue = deque([source])
        while queue:
            u = queue.popleft()
            for e in self._adjacency[u]:
                v = self._targets[e]
                if levels[v] == UNREACHED and self._residuals[e] > 0:
                    levels[v] = levels[u] + 1
                    queue.append(v)
        self._levels = levels
        return levels[sink] > 0

    def _push_flow(self, u: int, sink: int, limit: int) -> int:
        """Zapełnia jedną ścieżkę sieci warstwowej. Zwraca 0, gdy jej nie ma."""
        if u == sink:
            return limit
        while self._current[u] < len(self._adjacency[u]):
            e = self._adjacency[u][self._current[u]]
            v, residual = self._targets[e], self._residuals[e]
            if residual > 0 and self._levels[v] == self._levels[u] + 1:
                amount = self._push_flow(v, sink, min(limit, residual))
                if amount > 0:
                    self._residuals[e] -= amount
                    self._residuals[e ^ 1] += amount
                    return amount
            # Ta krawędź nie przyda się już do końca fazy.
            self._current[u] += 1
        return 0


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m, source, sink = (next(numbers) for _ in range(4))
    network = Dinic(n)
    for _ in range(m):
        network.add_edge(next(numbers), next(numbers), next(numbers))
    # Rekurencja schodzi o jeden poziom na każdą warstwę.
    sys.setrecursionlimit(sys.getrecursionlimit() + n)

    print(network.find_max_flow(source, sink))
    print(*network.get_flows())


if __name__ == "__main__":
    main()
