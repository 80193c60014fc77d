# Macierz odwrotna: wyznacza ją metodą Gaussa-Jordana.
# Wejście: n, potem n wierszy po n liczb rzeczywistych.
# Wyjście: wiersze macierzy odwrotnej albo BRAK dla macierzy osobliwej.
import sys

Matrix = list[list[float]]

# Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
EPSILON = 1e-11


def compute_tolerances(a: Matrix) -> list[float]:
    """Próg zera każdej kolumny, proporcjonalny do jej największego modułu."""
    return [EPSILON * max(map(abs, column)) for column in zip(*a)]


def invert_matrix(matrix: Matrix) -> Matrix | None:
    n = len(matrix)
    identity = [[float(i == j) for j in range(n)] for i in range(n)]
    a = [left + right for left, right in zip(matrix, identity)]
    tolerances = compute_tolerances(matrix)
    for k in range(n):
        pivot_row = max(range(k, n), key=lambda i: abs(a[i][k]))
        pivot = a[pivot_row][k]
        if abs(pivot) <= tolerances[k]:
            return None
        a[k], a[pivot_row] = a[pivot_row], a[k]
        a[k] = [value / pivot for value in a[k]]
        # Zerujemy kolumnę zarówno pod przekątną, jak i nad nią.
        for row in a[:k] + a[k + 1 :]:
            multiplier = row[k]
            for j in range(k, 2 * n):
                row[j] -= multiplier * a[k][j]
    return [row[n:] for row in a]


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    n = int(next(tokens))
    matrix = [[float(next(tokens)) for _ in range(n)] for _ in range(n)]
    inverse = invert_matrix(matrix)
    if inverse is None:
        print("BRAK")
        return
    for row in inverse:
        print(" ".join(f"{value:.6f}" for value in row))


if __name__ == "__main__":
    main()
