# Przepływ o minimalnym koszcie: najtaniej przesyła do k jednostek z s do t.
# Wejście: n, m, s, t i k, a potem m krawędzi u v c w (bez ujemnych cykli).
# Wyjście: wartość i koszt przepływu, a pod nimi przepływy na krawędziach.
import math
import sys
from collections import deque
from dataclasses import dataclass


@dataclass
class Edge:
    target: int
    residual: int
    cost: int


class MinCostFlow:
    def __init__(self, vertex_count: int) -> None:
        self._adjacency: list[list[int]] = [[] for _ in range(vertex_count)]
        self._edges: list[Edge] = []

    def add_edge(self, u: int, v: int, capacity: int, cost: int) -> None:
        self._adjacency[u].append(len(self._edges))
        self._edges.append(Edge(v, capacity, cost))
        # Krawędź wsteczna do e ma numer e ^ 1 i zwraca poniesiony koszt.
        self._adjacency[v].append(len(self._edges))
        self._edges.append(Edge(u, 0, -cost))

    def send_flow(self, source: int, sink: int, limit: int) -> tuple[int, int]:
        """Zwraca liczbę przesłanych jednostek i ich łączny koszt."""
        edges = self._edges
        value = total_cost = 0
        while value < limit and (path := self._find_path(source, sink)):
            amount = min(limit - value, min(edges[e].residual for e in path))
            for e in path:
                edges[e].residual -= amount
                edges[e ^ 1].residual += amount
                total_cost += amount * edges[e].cost
            value += amount
        return value, total_cost

    def get_flows(self) -> list[int]:
        return [edge.residual for edge in self._edges[1::2]]

    def _find_path(self, source: int, sink: int) -> list[int]:
        """Najtańsza ścieżka, od końca: algorytm Bellmana-Forda z kolejką."""
        distances = [math.inf] * len(self._adjacency)
        is_queued = [False] * len(self._adjacency)
        parent_edges: dict[int, int] = {}
        distances[source] = 0
        queue = deque([source])
        while queue:
            u = queue.popleft()
            is_queued[u] = False
            for e in self._adjacency[u]:
                edge = self._edges[e]
                v = edge.target
                candidate = distances[u] + edge.cost
                if edge.residual > 0 and candidate < distances[v]:
                    distances[v] = candidate
                    parent_edges[v] = e
                    if not is_queued[v]:
                        is_queued[v] = True
                        queue.append(v)

        path = []
        v = sink
        while v in parent_edges:
            path.append(parent_edges[v])
            v = self._edges[parent_edges[v] ^ 1].target
        return path


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m, source, sink, limit = (next(numbers) for _ in range(5))
    network = MinCostFlow(n)
    for _ in range(m):
        u, v, capacity, cost = (next(numbers) for _ in range(4))
        network.add_edge(u, v, capacity, cost)

    print(*network.send_flow(source, sink, limit))
    print(*network.get_flows())


if __name__ == "__main__":
    main()
