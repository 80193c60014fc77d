# Algorytm Kosaraju: wyznacza silnie spójne składowe dwoma przeszukiwaniami.
# Wejście: n i m, a potem m krawędzi skierowanych u v.
# Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
import sys

UNASSIGNED = -1

Graph = list[list[int]]


def compute_exit_order(graph: Graph) -> list[int]:
    visited = [False] * len(graph)
    order: list[int] = []

    def visit_vertex(u: int) -> None:
        visited[u] = True
        for v in graph[u]:
            if not visited[v]:
                visit_vertex(v)
        order.append(u)

    for u in range(len(graph)):
        if not visited[u]:
            visit_vertex(u)
    return order


def transpose_graph(graph: Graph) -> Graph:
    transposed: Graph = [[] for _ in graph]
    for u, neighbors in enumerate(graph):
        for v in neighbors:
            transposed[v].append(u)
    return transposed


def find_scc_kosaraju(graph: Graph) -> tuple[int, list[int]]:
    """Zwraca liczbę składowych i ich numery, nadane topologicznie."""
    transposed = transpose_graph(graph)
    components = [UNASSIGNED] * len(graph)

    def assign_component(u: int, label: int) -> None:
        components[u] = label
        for v in transposed[u]:
            if components[v] == UNASSIGNED:
                assign_component(v, label)

    # Przy tej kolejności startów odwrócona krawędź może wyprowadzić
    # ze składowej tylko do takiej, która ma już numer.
    count = 0
    for u in reversed(compute_exit_order(graph)):
        if components[u] == UNASSIGNED:
            assign_component(u, count)
            count += 1
    return count, components


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    graph: Graph = [[] for _ in range(n)]
    for _ in range(m):
        u, v = next(numbers), next(numbers)
        graph[u].append(v)
    # Każde z dwóch przeszukiwań może zagnieździć n wywołań.
    sys.setrecursionlimit(sys.getrecursionlimit() + n)

    count, components = find_scc_kosaraju(graph)

    print(count)
    print(*components)


if __name__ == "__main__":
    main()
