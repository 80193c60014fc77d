# Algorytm Prima: minimalne drzewo rozpinające rosnące od wierzchołka 0.
# Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
# Wyjście: waga drzewa i wiersze „rodzic v waga” albo BRAK (graf niespójny).
import heapq
import math
import sys

# Dla każdego wierzchołka lista par (sąsiad, waga).
Graph = list[list[tuple[int, int]]]


def prim(graph: Graph, root: int) -> tuple[list[int | None], list[float]]:
    """Zwraca rodziców i koszty dołączenia, nieskończone poza drzewem."""
    parents: list[int | None] = [None] * len(graph)
    costs = [math.inf] * len(graph)
    in_tree = [False] * len(graph)
    costs[root] = 0
    queue = [(0, root)]
    while queue:
        _, u = heapq.heappop(queue)
        # Ten wierzchołek dołączyła już lżejsza krawędź.
        if in_tree[u]:
            continue
        in_tree[u] = True
        for v, weight in graph[u]:
            # Liczy się sama waga krawędzi, a nie odległość od korzenia.
            if not in_tree[v] and weight < costs[v]:
                costs[v] = weight
                parents[v] = u
                heapq.heappush(queue, (weight, v))
    return parents, costs


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    graph: Graph = [[] for _ in range(n)]
    for _ in range(m):
        u, v, weight = next(numbers), next(numbers), next(numbers)
        graph[u].append((v, weight))
        graph[v].append((u, weight))

    parents, costs = prim(graph, 0)

    if math.inf in costs:
        print("BRAK")
        return
    print(sum(costs))
    for v in range(1, n):
        print(parents[v], v, costs[v])


if __name__ == "__main__":
    main()
