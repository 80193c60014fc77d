# Problem 2-SAT: wartości zmiennych z silnie spójnych składowych grafu.
# Wejście: n i m, a potem m klauzul a b (liczba ujemna oznacza negację).
# Wyjście: NIE albo TAK, a pod nim wartości zmiennych (0 lub 1).
import sys

Graph = list[list[int]]


def solve_two_sat(n: int, clauses: list[tuple[int, int]]) -> list[bool] | None:
    """Zwraca None, gdy formuła jest niespełnialna."""
    graph: Graph = [[] for _ in range(2 * n)]
    for a, b in clauses:
        graph[get_vertex(-a)].append(get_vertex(b))
        graph[get_vertex(-b)].append(get_vertex(a))
    components = find_components(graph)
    values = []
    for x in range(1, n + 1):
        positive = components[get_vertex(x)]
        negative = components[get_vertex(-x)]
        if positive == negative:
            return None
        values.append(positive > negative)
    return values


def get_vertex(literal: int) -> int:
    """Literały 1, -1, 2, -2 mają numery 0, 1, 2, 3: negacją v jest v ^ 1."""
    return 2 * (abs(literal) - 1) + int(literal < 0)


def find_components(graph: Graph) -> dict[int, int]:
    """Algorytm Kosaraju: numeruje składowe w porządku topologicznym."""
    visited = [False] * len(graph)
    order: list[int] = []
    components: dict[int, int] = {}

    def visit_vertex(u: int) -> None:
        visited[u] = True
        for v in graph[u]:
            if not visited[v]:
                visit_vertex(v)
        order.append(u)

    def assign_component(u: int, component: int) -> None:
        components[u] = component
        # Graf odwrócony: poprzedniki u to negacje sąsiadów negacji u.
        for v in graph[u ^ 1]:
            if (v ^ 1) not in components:
                assign_component(v ^ 1, component)

    for u in range(len(graph)):
        if not visited[u]:
            visit_vertex(u)
    component_count = 0
    for u in reversed(order):
        if u not in components:
            assign_component(u, component_count)
            component_count += 1
    return components


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    clauses = [(next(numbers), next(numbers)) for _ in range(m)]
    # Łańcuch implikacji może przejść przez wszystkie literały.
    sys.setrecursionlimit(sys.getrecursionlimit() + 2 * n)

    values = solve_two_sat(n, clauses)

    if values is None:
        print("NIE")
    else:
        print("TAK")
        print(*map(int, values))


if __name__ == "__main__":
    main()
