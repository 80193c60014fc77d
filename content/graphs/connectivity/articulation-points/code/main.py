# Punkty artykulacji: znajduje wierzchołki, których usunięcie dzieli składową.
# Wejście: n i m, a potem m krawędzi nieskierowanych u v.
# Wyjście: liczba punktów artykulacji, a pod nią ich numery, rosnąco.
import itertools
import sys


def find_articulation_points(graph: list[list[int]]) -> list[int]:
    n = len(graph)
    # Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
    entry_times = [0] * n
    low = [0] * n
    is_articulation = [False] * n
    times = itertools.count(1)

    def visit_vertex(u: int, parent: int | None) -> None:
        entry_times[u] = low[u] = next(times)
        child_count = 0
        for v in graph[u]:
            if entry_times[v] == 0:
                child_count += 1
                visit_vertex(v, u)
                low[u] = min(low[u], low[v])
                if low[v] >= entry_times[u]:
                    # Żadna krawędź z poddrzewa v nie sięga ponad u.
                    is_articulation[u] = True
            elif v != parent:
                low[u] = min(low[u], entry_times[v])
        if parent is None:
            # Ponad korzeń nie sięga nic, więc decyduje liczba dzieci.
            is_articulation[u] = child_count >= 2

    for u in range(n):
        if entry_times[u] == 0:
            visit_vertex(u, None)
    return [u for u in range(n) if is_articulation[u]]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    graph: list[list[int]] = [[] for _ in range(n)]
    for _ in range(m):
        u, v = next(numbers), next(numbers)
        graph[u].append(v)
        graph[v].append(u)
    # Na długiej ścieżce rekurencja osiąga głębokość n.
    sys.setrecursionlimit(sys.getrecursionlimit() + n)

    points = find_articulation_points(graph)

    print(len(points))
    print(*points)


if __name__ == "__main__":
    main()
