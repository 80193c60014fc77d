# Domknięcie przechodnie grafu skierowanego: algorytm Warshalla na bitach.
# Wejście: n i m, a potem m krawędzi skierowanych u v.
# Wyjście: macierz osiągalności, n wierszy po n zer i jedynek.
import sys


def transitive_closure(adjacency: list[int]) -> list[int]:
    """Wiersz macierzy jest liczbą, której bit j odpowiada kolumnie j."""
    reachable = adjacency.copy()
    n = len(reachable)
    for k in range(n):
        for i in range(n):
            # Kto dochodzi do k, dojdzie wszędzie tam, dokąd dochodzi k.
            if (reachable[i] >> k) & 1:
                reachable[i] |= reachable[k]
    return reachable


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    adjacency = [0] * n
    for _ in range(m):
        u, v = next(numbers), next(numbers)
        adjacency[u] |= 1 << v

    for row in transitive_closure(adjacency):
        print(*((row >> j) & 1 for j in range(n)))


if __name__ == "__main__":
    main()
