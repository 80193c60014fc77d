# Algorytm Hopcrofta-Karpa: najliczniejsze skojarzenie w grafie dwudzielnym.
# Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
# Wyjście: liczba par, a potem pary u v, każda w osobnym wierszu.
import sys
from collections import deque

FREE = -1
UNREACHED = -1


def hopcroft_karp(graph: list[list[int]], right_count: int) -> list[int]:
    """graph[u] to prawi sąsiedzi u. Zwraca pary prawych wierzchołków."""
    partners = [FREE] * right_count
    levels: list[int] = []

    def assign_levels(roots: list[int]) -> int:
        """Zwraca pierwszą warstwę, która ma wolnego sąsiada."""
        levels[:] = [UNREACHED] * len(graph)
        for u in roots:
            levels[u] = 0
        queue = deque(roots)
        while queue:
            u = queue.popleft()
            for v in graph[u]:
                partner = partners[v]
                if partner == FREE:
                    return levels[u]
                if levels[partner] == UNREACHED:
                    levels[partner] = levels[u] + 1
                    queue.append(partner)
        return UNREACHED

    def try_augment(u: int, last_level: int) -> bool:
        level = levels[u]
        # Do każdego wierzchołka wchodzimy najwyżej raz na fazę.
        levels[u] = UNREACHED
        for v in graph[u]:
            partner = partners[v]
            if partner == FREE or (
                level < last_level
                and levels[partner] == level + 1
                and try_augment(partner, last_level)
            ):
                partners[v] = u
                return True
        return False

    # Ścieżki zaczynają się w lewych wierzchołkach, które są jeszcze wolne.
    roots = list(range(len(graph)))
    while (last_level := assign_levels(roots)) != UNREACHED:
        roots = [u for u in roots if not try_augment(u, last_level)]
    return partners


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    left_count, right_count, m = next(numbers), next(numbers), next(numbers)
    graph: list[list[int]] = [[] for _ in range(left_count)]
    for _ in range(m):
        u, v = next(numbers), next(numbers)
        graph[u].append(v)
    # Warstw może być tyle, ile lewych wierzchołków.
    sys.setrecursionlimit(sys.getrecursionlimit() + left_count)

    partners = hopcroft_karp(graph, right_count)

    pairs = [f"{u} {v}" for v, u in enumerate(partners) if u != FREE]
    print(len(pairs), *pairs, sep="\n")


if __name__ == "__main__":
    main()
