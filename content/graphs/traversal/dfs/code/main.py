# Przeszukiwanie w głąb: obchodzi cały graf, notując czasy wejścia i wyjścia.
# Wejście: n i m, a potem m krawędzi skierowanych u v.
# Wyjście: kolejność wejść, czasy wejścia i czasy wyjścia w trzech wierszach.
import itertools
import sys


def dfs(graph: list[list[int]]) -> tuple[list[int], list[int], list[int]]:
    """Zwraca kolejność wejść, czasy wejścia i czasy wyjścia."""
    order: list[int] = []
    # Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
    entry_times = [0] * len(graph)
    exit_times = [0] * len(graph)
    times = itertools.count(1)

    def visit_vertex(u: int) -> None:
        # Oznaczamy u przed pętlą, żeby nie wejść do niego ponownie po cyklu.
        entry_times[u] = next(times)
        order.append(u)
        for v in graph[u]:
            if entry_times[v] == 0:
                visit_vertex(v)
        exit_times[u] = next(times)

    for u in range(len(graph)):
        if entry_times[u] == 0:
            visit_vertex(u)
    return order, entry_times, exit_times


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    graph: list[list[int]] = [[] for _ in range(n)]
    for _ in range(m):
        u, v = next(numbers), next(numbers)
        graph[u].append(v)
    # Na długiej ścieżce rekurencja osiąga głębokość n.
    sys.setrecursionlimit(sys.getrecursionlimit() + n)

    order, entry_times, exit_times = dfs(graph)

    print(*order)
    print(*entry_times)
    print(*exit_times)


if __name__ == "__main__":
    main()
