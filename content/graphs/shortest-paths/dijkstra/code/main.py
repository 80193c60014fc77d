# Algorytm Dijkstry: najkrótsze ścieżki ze źródła s przy nieujemnych wagach.
# Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
# Wyjście: odległości od s (lub INF), a pod nimi ścieżka do n - 1 (lub BRAK).
import heapq
import math
import sys

# Dla każdego wierzchołka lista par (sąsiad, waga).
Graph = list[list[tuple[int, int]]]


def dijkstra(graph: Graph, source: int) -> tuple[list[float], dict[int, int]]:
    """Zwraca odległości i poprzedniki na najkrótszych ścieżkach."""
    distances = [math.inf] * len(graph)
    previous: dict[int, int] = {}
    distances[source] = 0
    queue = [(0, source)]
    while queue:
        distance, u = heapq.heappop(queue)
        # Nieaktualny wpis: do u znaleźliśmy już krótszą ścieżkę.
        if distance > distances[u]:
            continue
        for v, weight in graph[u]:
            candidate = distance + weight
            if candidate < distances[v]:
                distances[v] = candidate
                previous[v] = u
                heapq.heappush(queue, (candidate, v))
    return distances, previous


def restore_path(previous: dict[int, int], target: int) -> list[int]:
    """Cel musi być osiągalny ze źródła."""
    path = [target]
    while path[-1] in previous:
        path.append(previous[path[-1]])
    return path[::-1]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m, source = next(numbers), next(numbers), next(numbers)
    graph: Graph = [[] for _ in range(n)]
    for _ in range(m):
        u, v, weight = next(numbers), next(numbers), next(numbers)
        graph[u].append((v, weight))

    distances, previous = dijkstra(graph, source)

    print(*("INF" if d == math.inf else d for d in distances))
    if distances[n - 1] == math.inf:
        print("BRAK")
    else:
        print(*restore_path(previous, n - 1))


if __name__ == "__main__":
    main()
