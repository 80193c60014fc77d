# Sprawdzanie dwudzielności: koloruje graf dwoma kolorami, idąc wszerz.
# Wejście: n i m, a potem m krawędzi nieskierowanych u v.
# Wyjście: TAK i kolory wierzchołków albo NIE i cykl nieparzysty.
import sys
from collections import deque

NO_COLOR = -1


def restore_cycle(parents: list[int], u: int, v: int) -> list[int]:
    # Oba końce są tak samo daleko od startu, więc cofamy się równym krokiem.
    left, right = [], []
    while u != v:
        left.append(u)
        right.append(v)
        u, v = parents[u], parents[v]
    return [*left, u, *reversed(right)]


def check_bipartite(graph: list[list[int]]) -> tuple[list[int], list[int]]:
    """Zwraca kolory i cykl nieparzysty. Jedna z tych list jest pusta."""
    colors = [NO_COLOR] * len(graph)
    parents = [0] * len(graph)
    for source in range(len(graph)):
        if colors[source] != NO_COLOR:
            continue
        # Pierwszy kolor w składowej jest dowolny, pozostałe są wymuszone.
        colors[source] = 0
        queue = deque([source])
        while queue:
            u = queue.popleft()
            for v in graph[u]:
                if colors[v] == colors[u]:
                    return [], restore_cycle(parents, u, v)
                if colors[v] == NO_COLOR:
                    colors[v] = 1 - colors[u]
                    parents[v] = u
                    queue.append(v)
    return colors, []


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    graph: list[list[int]] = [[] for _ in range(n)]
    for _ in range(m):
        u, v = next(numbers), next(numbers)
        graph[u].append(v)
        graph[v].append(u)

    colors, odd_cycle = check_bipartite(graph)

    if odd_cycle:
        print("NIE")
        print(*odd_cycle)
    else:
        print("TAK")
        print(*colors)


if __name__ == "__main__":
    main()
