# Algorytm Tarjana: wyznacza silnie spójne składowe jednym przeszukiwaniem.
# Wejście: n i m, a potem m krawędzi skierowanych u v.
# Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
import itertools
import sys

UNASSIGNED = -1


def find_scc_tarjan(graph: list[list[int]]) -> tuple[int, list[int]]:
    """Zwraca liczbę składowych i ich numery, w kolejności zamykania."""
    # Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
    entry_times = [0] * len(graph)
    low = [0] * len(graph)
    components = [UNASSIGNED] * len(graph)
    stack: list[int] = []
    times = itertools.count(1)
    count = 0

    def visit_vertex(u: int) -> None:
        nonlocal count
        entry_times[u] = low[u] = next(times)
        stack.append(u)
        for v in graph[u]:
            if entry_times[v] == 0:
                visit_vertex(v)
                low[u] = min(low[u], low[v])
            elif components[v] == UNASSIGNED:
                # Odwiedzony wierzchołek bez składowej leży na stosie.
                low[u] = min(low[u], entry_times[v])
        if low[u] == entry_times[u]:
            # Składową tworzy u i wszystko, co leży na stosie nad nim.
            while components[u] == UNASSIGNED:
                components[stack.pop()] = count
            count += 1

    for u in range(len(graph)):
        if entry_times[u] == 0:
            visit_vertex(u)
    return count, components


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    graph: list[list[int]] = [[] for _ in range(n)]
    for _ in range(m):
        u, v = next(numbers), next(numbers)
        graph[u].append(v)
    # Na długiej ścieżce rekurencja osiąga głębokość n.
    sys.setrecursionlimit(sys.getrecursionlimit() + n)

    count, components = find_scc_tarjan(graph)

    print(count)
    print(*components)


if __name__ == "__main__":
    main()
