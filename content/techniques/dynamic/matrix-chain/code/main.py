# Nawiasowanie iloczynu macierzy: wybiera najtańszą kolejność mnożeń.
# Wejście: liczba macierzy n (co najmniej 1), a potem n + 1 wymiarów.
# Wyjście: najmniejsza liczba mnożeń, a pod nią iloczyn z nawiasami.
import sys


def find_matrix_chain_order(
    dimensions: list[int],
) -> tuple[int, list[list[int]]]:
    """Zwraca najmniejszy koszt i tabelę najlepszych cięć."""
    n = len(dimensions) - 1
    costs = [[0] * n for _ in range(n)]
    splits = [[0] * n for _ in range(n)]
    # Przedział korzysta tylko z krótszych, więc te liczymy wcześniej.
    for length in range(2, n + 1):
        for i in range(n - length + 1):
            j = i + length - 1
            result_size = dimensions[i] * dimensions[j + 1]
            candidates = [
                costs[i][k] + costs[k + 1][j] + result_size * dimensions[k + 1]
                for k in range(i, j)
            ]
            costs[i][j] = min(candidates)
            splits[i][j] = i + candidates.index(costs[i][j])
    return costs[0][n - 1], splits


def format_product(splits: list[list[int]], i: int, j: int) -> str:
    """Lewy czynnik iloczynu i..j kończy się na macierzy splits[i][j]."""
    if i == j:
        return f"A{i}"
    left = format_product(splits, i, splits[i][j])
    right = format_product(splits, splits[i][j] + 1, j)
    return f"({left} {right})"


def main() -> None:
    n, *dimensions = map(int, sys.stdin.read().split())
    cost, splits = find_matrix_chain_order(dimensions[: n + 1])
    print(cost)
    print(format_product(splits, 0, n - 1))


if __name__ == "__main__":
    main()
