# Algorytm Bellmana-Forda: najkrótsze ścieżki z s przy dowolnych wagach.
# Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
# Wyjście: UJEMNY CYKL albo odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
import math
import sys

# Początek, koniec i waga.
Edge = tuple[int, int, int]


def bellman_ford(
    n: int, edges: list[Edge], source: int
) -> tuple[list[float], dict[int, int]] | None:
    """Zwraca odległości i poprzedniki albo None, gdy wykryje ujemny cykl."""
    distances = [math.inf] * n
    previous: dict[int, int] = {}
    distances[source] = 0
    for _ in range(n):
        has_changed = False
        for u, v, weight in edges:
            # Prawdziwa nieskończoność nie maleje po dodaniu ujemnej wagi.
            candidate = distances[u] + weight
            if candidate < distances[v]:
                distances[v] = candidate
                previous[v] = u
                has_changed = True
        if not has_changed:
            return distances, previous
    # Bez ujemnego cyklu przebieg numer n niczego by nie poprawił.
    return None


def restore_path(previous: dict[int, int], target: int) -> list[int]:
    """Cel musi być osiągalny ze źródła."""
    path = [target]
    while path[-1] in previous:
        path.append(previous[path[-1]])
    return path[::-1]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m, source = next(numbers), next(numbers), next(numbers)
    edges = [(next(numbers), next(numbers), next(numbers)) for _ in range(m)]

    paths = bellman_ford(n, edges, source)

    if paths is None:
        print("UJEMNY CYKL")
        return
    distances, previous = paths
    print(*("INF" if d == math.inf else d for d in distances))
    if distances[n - 1] == math.inf:
        print("BRAK")
    else:
        print(*restore_path(previous, n - 1))


if __name__ == "__main__":
    main()
