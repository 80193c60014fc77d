# BFS 0-1: odległości od źródła s w grafie o wagach 0 i 1.
# Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
# Wyjście: odległości kolejnych wierzchołków (lub INF) w jednym wierszu.
import math
import sys
from collections import deque

# Dla każdego wierzchołka lista par (sąsiad, waga).
Graph = list[list[tuple[int, int]]]


def zero_one_bfs(graph: Graph, source: int) -> list[float]:
    distances = [math.inf] * len(graph)
    distances[source] = 0
    # Odległości w kolejce nie maleją i różnią się najwyżej o 1.
    queue = deque([(0, source)])
    while queue:
        distance, u = queue.popleft()
        # Ten wpis wyprzedziła już para z mniejszą odległością.
        if distance > distances[u]:
            continue
        for v, weight in graph[u]:
            candidate = distance + weight
            if candidate < distances[v]:
                distances[v] = candidate
                if weight == 0:
                    queue.appendleft((candidate, v))
                else:
                    queue.append((candidate, v))
    return distances


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m, source = next(numbers), next(numbers), next(numbers)
    graph: Graph = [[] for _ in range(n)]
    for _ in range(m):
        u, v, weight = next(numbers), next(numbers), next(numbers)
        graph[u].append((v, weight))

    distances = zero_one_bfs(graph, source)

    print(*("INF" if d == math.inf else d for d in distances))


if __name__ == "__main__":
    main()
