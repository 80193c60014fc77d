# Sortowanie topologiczne algorytmem Kahna: każda krawędź ma biec naprzód.
# Wejście: n i m, a potem m krawędzi skierowanych u v.
# Wyjście: wierzchołki w porządku topologicznym albo BRAK, gdy jest cykl.
import sys
from collections import deque


def topological_sort(graph: list[list[int]]) -> list[int] | None:
    in_degrees = [0] * len(graph)
    for neighbors in graph:
        for v in neighbors:
            in_degrees[v] += 1
    queue = deque(v for v, degree in enumerate(in_degrees) if degree == 0)
    order = []
    while queue:
        u = queue.popleft()
        order.append(u)
        for v in graph[u]:
            in_degrees[v] -= 1
            # Zero oznacza, że wszystkie poprzedniki v są już w wyniku.
            if in_degrees[v] == 0:
                queue.append(v)
    # Wierzchołki cyklu nigdy nie trafiają do kolejki.
    return order if len(order) == len(graph) else None


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    graph: list[list[int]] = [[] for _ in range(n)]
    for _ in range(m):
        u, v = next(numbers), next(numbers)
        graph[u].append(v)

    order = topological_sort(graph)

    if order is None:
        print("BRAK")
    else:
        print(*order)


if __name__ == "__main__":
    main()
