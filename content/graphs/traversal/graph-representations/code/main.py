# Reprezentacje grafu: zamienia listę krawędzi na macierz i listy sąsiedztwa.
# Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
# Wyjście: n wierszy macierzy, a pod nimi n list w postaci „u: sąsiedzi”.
import sys

Edge = tuple[int, int]


def build_adjacency_matrix(
    n: int, edges: list[Edge], is_directed: bool
) -> list[list[int]]:
    """Komórka [u][v] to liczba krawędzi z u do v."""
    # Zapis [[0] * n] * n dałby n odwołań do tego samego wiersza.
    matrix = [[0] * n for _ in range(n)]
    for u, v in edges:
        matrix[u][v] += 1
        if not is_directed:
            matrix[v][u] += 1
    return matrix


def build_adjacency_lists(
    n: int, edges: list[Edge], is_directed: bool
) -> list[list[int]]:
    """Pętla nieskierowana trafia na listę dwa razy."""
    lists: list[list[int]] = [[] for _ in range(n)]
    for u, v in edges:
        lists[u].append(v)
        if not is_directed:
            lists[v].append(u)
    return lists


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    is_directed = next(numbers) == 1
    edges = [(next(numbers), next(numbers)) for _ in range(m)]

    for row in build_adjacency_matrix(n, edges, is_directed):
        print(*row)
    for u, neighbors in enumerate(build_adjacency_lists(n, edges, is_directed)):
        print(f"{u}:", *neighbors)


if __name__ == "__main__":
    main()
