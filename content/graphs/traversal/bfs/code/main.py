# Przeszukiwanie wszerz: najkrótsze ścieżki ze źródła s w grafie bez wag.
# Wejście: n, m i s, a potem m krawędzi nieskierowanych u v.
# Wyjście: kolejność, odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
import sys
from collections import deque
from typing import NamedTuple


class SearchResult(NamedTuple):
    """Słowniki zawierają tylko wierzchołki osiągalne ze źródła."""

    order: list[int]
    distances: dict[int, int]
    previous: dict[int, int]


def bfs(graph: list[list[int]], source: int) -> SearchResult:
    order = []
    distances = {source: 0}
    previous = {}
    queue = deque([source])
    while queue:
        u = queue.popleft()
        order.append(u)
        for v in graph[u]:
            if v not in distances:
                # Oznaczamy v od razu, żeby trafił do kolejki tylko raz.
                distances[v] = distances[u] + 1
                previous[v] = u
                queue.append(v)
    return SearchResult(order, distances, previous)


def restore_path(previous: dict[int, int], target: int) -> list[int]:
    """Cel musi być osiągalny ze źródła."""
    path = [target]
    while path[-1] in previous:
        path.append(previous[path[-1]])
    return path[::-1]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m, source = next(numbers), next(numbers), next(numbers)
    graph: list[list[int]] = [[] for _ in range(n)]
    for _ in range(m):
        u, v = next(numbers), next(numbers)
        graph[u].append(v)
        graph[v].append(u)

    order, distances, previous = bfs(graph, source)

    print(*order)
    print(*(distances.get(v, "INF") for v in range(n)))
    if n - 1 in distances:
        print(*restore_path(previous, n - 1))
    else:
        print("BRAK")


if __name__ == "__main__":
    main()
