# Cykl Hamiltona: przeszukiwanie z nawrotami w grafie nieskierowanym.
# Wejście: n i m, a potem m krawędzi u v.
# Wyjście: n + 1 kolejnych wierzchołków cyklu albo BRAK.
import sys


def find_hamilton_cycle(adjacent: list[list[bool]]) -> list[int] | None:
    n = len(adjacent)
    path: list[int] = []
    on_path = [False] * n

    def extend_path(u: int) -> bool:
        path.append(u)
        on_path[u] = True
        if len(path) == n and adjacent[u][0]:
            return True
        for v, is_neighbor in enumerate(adjacent[u]):
            if is_neighbor and not on_path[v] and extend_path(v):
                return True
        # Nawrót: u może się jeszcze przydać w innym miejscu ścieżki.
        on_path[u] = False
        path.pop()
        return False

    # Przejście tam i z powrotem jedną krawędzią nie jest cyklem.
    if n < 3 or not extend_path(0):
        return None
    return [*path, 0]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    adjacent = [[False] * n for _ in range(n)]
    for _ in range(m):
        u, v = next(numbers), next(numbers)
        adjacent[u][v] = adjacent[v][u] = True
    # Pełna ścieżka to n zagnieżdżonych wywołań.
    sys.setrecursionlimit(sys.getrecursionlimit() + n)

    cycle = find_hamilton_cycle(adjacent)

    if cycle is None:
        print("BRAK")
    else:
        print(*cycle)


if __name__ == "__main__":
    main()
