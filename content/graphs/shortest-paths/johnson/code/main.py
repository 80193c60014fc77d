# Algorytm Johnsona: odległości między wszystkimi parami przy dowolnych wagach.
# Wejście: n i m, a potem m krawędzi skierowanych u v w.
# Wyjście: macierz odległości (INF to brak ścieżki) albo UJEMNY CYKL.
import heapq
import math
import sys

# Dla każdego wierzchołka lista par (sąsiad, waga).
Graph = list[list[tuple[int, int]]]


def johnson(graph: Graph) -> list[list[float]] | None:
    """Zwraca None, gdy graf ma ujemny cykl."""
    h = find_potentials(graph)
    if h is None:
        return None
    reweighted = [
        [(v, weight + h[u] - h[v]) for v, weight in edges]
        for u, edges in enumerate(graph)
    ]
    matrix = []
    for u in range(len(graph)):
        row = dijkstra(reweighted, u)
        # Każda ścieżka z u do v zmieniła długość o h[u] - h[v].
        matrix.append([d - h[u] + h[v] for v, d in enumerate(row)])
    return matrix


def find_potentials(graph: Graph) -> list[int] | None:
    """Algorytm Bellmana-Forda. Początkowe zera zastępują dodatkowe źródło."""
    h = [0] * len(graph)
    for _ in range(len(graph)):
        has_changed = False
        for u, edges in enumerate(graph):
            for v, weight in edges:
                if h[u] + weight < h[v]:
                    h[v] = h[u] + weight
                    has_changed = True
        if not has_changed:
            return h
    return None


def dijkstra(graph: Graph, source: int) -> list[float]:
    distances = [math.inf] * len(graph)
    distances[source] = 0
    queue = [(0, source)]
    while queue:
        distance, u = heapq.heappop(queue)
        if distance > distances[u]:
            continue
        for v, weight in graph[u]:
            candidate = distance + weight
            if candidate < distances[v]:
                distances[v] = candidate
                heapq.heappush(queue, (candidate, v))
    return distances


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    graph: Graph = [[] for _ in range(n)]
    for _ in range(m):
        u, v, weight = next(numbers), next(numbers), next(numbers)
        graph[u].append((v, weight))

    matrix = johnson(graph)

    if matrix is None:
        print("UJEMNY CYKL")
        return
    for row in matrix:
        print(*("INF" if d == math.inf else d for d in row))


if __name__ == "__main__":
    main()
