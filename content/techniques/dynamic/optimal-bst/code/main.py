# Optymalne drzewo poszukiwań z przyspieszeniem Knutha.
# Wejście: n, a potem częstości kluczy 0, 1, ..., n - 1.
# Wyjście: najmniejszy koszt, a pod nim klucze drzewa w kolejności preorder.
import sys
from itertools import accumulate


def find_optimal_bst(frequencies: list[int]) -> tuple[int, list[int]]:
    """Zwraca koszt drzewa i jego klucze w kolejności preorder."""
    n = len(frequencies)
    prefix_sums = list(accumulate(frequencies, initial=0))
    # Pole [i][j] opisuje drzewo z kluczy od i do j - 1.
    costs = [[0] * (n + 1) for _ in range(n + 1)]
    roots = [[0] * (n + 1) for _ in range(n + 1)]
    for i, frequency in enumerate(frequencies):
        costs[i][i + 1] = frequency
        roots[i][i + 1] = i
    for length in range(2, n + 1):
        for i in range(n - length + 1):
            j = i + length
            weight = prefix_sums[j] - prefix_sums[i]
            # Korzeń leży między korzeniami przedziałów krótszych o klucz.
            costs[i][j], roots[i][j] = min(
                (weight + costs[i][k] + costs[k + 1][j], k)
                for k in range(roots[i][j - 1], roots[i + 1][j] + 1)
            )
    return costs[0][n], collect_preorder(roots, n)


def collect_preorder(roots: list[list[int]], n: int) -> list[int]:
    preorder = []
    # Stos zastępuje rekurencję, bo drzewo może mieć aż n poziomów.
    ranges = [(0, n)]
    while ranges:
        i, j = ranges.pop()
        if i < j:
            root = roots[i][j]
            preorder.append(root)
            ranges.append((root + 1, j))
            ranges.append((i, root))
    return preorder


def main() -> None:
    n, *frequencies = map(int, sys.stdin.read().split())
    cost, preorder = find_optimal_bst(frequencies[:n])
    print(cost)
    print(*preorder)


if __name__ == "__main__":
    main()
