# Mosty: znajduje krawędzie, których usunięcie rozdziela ich końce.
# Wejście: n i m, a potem m krawędzi nieskierowanych u v.
# Wyjście: liczba mostów i mosty w kolejności wczytania, po jednym w wierszu.
import itertools
import sys

Edge = tuple[int, int]


def find_bridges(n: int, edges: list[Edge]) -> list[Edge]:
    # Listy sąsiedztwa zawierają pary: sąsiad i numer krawędzi.
    graph: list[list[tuple[int, int]]] = [[] for _ in range(n)]
    for index, (u, v) in enumerate(edges):
        graph[u].append((v, index))
        graph[v].append((u, index))
    # Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
    entry_times = [0] * n
    low = [0] * n
    is_bridge = [False] * len(edges)
    times = itertools.count(1)

    def visit_vertex(u: int, parent_edge: int | None) -> None:
        entry_times[u] = low[u] = next(times)
        for v, index in graph[u]:
            if entry_times[v] == 0:
                visit_vertex(v, index)
                low[u] = min(low[u], low[v])
                # Most: z poddrzewa v nie ma objazdu do u ani wyżej.
                is_bridge[index] = low[v] > entry_times[u]
            elif index != parent_edge:
                # Druga krawędź do rodzica też jest objazdem.
                low[u] = min(low[u], entry_times[v])

    for u in range(n):
        if entry_times[u] == 0:
            visit_vertex(u, None)
    return list(itertools.compress(edges, is_bridge))


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    edges = [(next(numbers), next(numbers)) for _ in range(m)]
    # Na długiej ścieżce rekurencja osiąga głębokość n.
    sys.setrecursionlimit(sys.getrecursionlimit() + n)

    bridges = find_bridges(n, edges)

    print(len(bridges))
    for u, v in bridges:
        print(u, v)


if __name__ == "__main__":
    main()
