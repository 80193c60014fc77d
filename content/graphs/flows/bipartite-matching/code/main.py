# Algorytm Kuhna: najliczniejsze skojarzenie w grafie dwudzielnym.
# Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
# Wyjście: liczba par, a pod nią para każdego prawego wierzchołka lub -1.
import sys

FREE = -1


def find_maximum_matching(
    graph: list[list[int]], right_count: int
) -> list[int]:
    """graph[u] to prawi sąsiedzi u. Zwraca pary prawych wierzchołków."""
    partners = [FREE] * right_count

    def try_augment(u: int, visited: set[int]) -> bool:
        for v in graph[u]:
            if v in visited:
                continue
            visited.add(v)
            # Zajęte v dostaniemy, jeśli jego para znajdzie inne miejsce.
            if partners[v] == FREE or try_augment(partners[v], visited):
                partners[v] = u
                return True
        return False

    for root in range(len(graph)):
        try_augment(root, set())
    return partners


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    left_count, right_count, m = next(numbers), next(numbers), next(numbers)
    graph: list[list[int]] = [[] for _ in range(left_count)]
    for _ in range(m):
        u, v = next(numbers), next(numbers)
        graph[u].append(v)
    # Ścieżka powiększająca może przejść przez całą lewą stronę.
    sys.setrecursionlimit(sys.getrecursionlimit() + left_count)

    partners = find_maximum_matching(graph, right_count)

    print(right_count - partners.count(FREE))
    print(*partners)


if __name__ == "__main__":
    main()
