# Algorytm Floyda-Warshalla: najkrótsze ścieżki między wszystkimi parami.
# Wejście: n i m, a potem m krawędzi skierowanych u v w.
# Wyjście: UJEMNY CYKL albo macierz odległości i ścieżka z 0 do n - 1.
import math
import sys

Distances = list[list[float]]
Successors = list[list[int]]


def floyd_warshall(weights: Distances) -> tuple[Distances, Successors] | None:
    """Zwraca odległości i następniki albo None, gdy graf ma ujemny cykl."""
    n = len(weights)
    distances = [row.copy() for row in weights]
    # Na ścieżce o jednej krawędzi następnikiem jest sam cel.
    successors = [list(range(n)) for _ in range(n)]
    for k in range(n):
        # Znamy już najlepsze ścieżki przez wierzchołki mniejsze niż k.
        if distances[k][k] < 0:
            return None
        for i in range(n):
            for j in range(n):
                candidate = distances[i][k] + distances[k][j]
                if candidate < distances[i][j]:
                    distances[i][j] = candidate
                    successors[i][j] = successors[i][k]
    return distances, successors


def restore_path(successors: Successors, source: int, target: int) -> list[int]:
    """Cel musi być osiągalny ze źródła."""
    path = [source]
    while path[-1] != target:
        path.append(successors[path[-1]][target])
    return path


def read_weights() -> Distances:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    weights = [[0 if i == j else math.inf for j in range(n)] for i in range(n)]
    for _ in range(m):
        u, v, weight = next(numbers), next(numbers), next(numbers)
        weights[u][v] = min(weights[u][v], weight)
    return weights


def main() -> None:
    paths = floyd_warshall(read_weights())

    if paths is None:
        print("UJEMNY CYKL")
        return
    distances, successors = paths
    for row in distances:
        print(*("INF" if d == math.inf else d for d in row))
    target = len(distances) - 1
    if distances[0][target] == math.inf:
        print("BRAK")
    else:
        print(*restore_path(successors, 0, target))


if __name__ == "__main__":
    main()
