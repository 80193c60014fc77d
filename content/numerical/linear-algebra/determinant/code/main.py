# Wyznacznik macierzy: oblicza go eliminacją Gaussa.
# Wejście: n, potem n wierszy po n liczb rzeczywistych.
# Wyjście: wyznacznik z sześcioma cyframi po kropce.
import sys


def compute_determinant(a: list[list[float]]) -> float:
    """Nadpisuje podaną macierz."""
    n = len(a)
    determinant = 1.0
    for k in range(n):
        pivot_row = max(range(k, n), key=lambda i: abs(a[i][k]))
        # Progu nie stosujemy: mały czynnik nie oznacza małego iloczynu.
        if a[pivot_row][k] == 0:
            return 0.0
        if pivot_row != k:
            a[k], a[pivot_row] = a[pivot_row], a[k]
            determinant = -determinant
        determinant *= a[k][k]
        # Odejmowanie wielokrotności wiersza zachowuje wyznacznik.
        for i in range(k + 1, n):
            multiplier = a[i][k] / a[k][k]
            for j in range(k, n):
                a[i][j] -= multiplier * a[k][j]
    return determinant


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    n = int(next(tokens))
    a = [[float(next(tokens)) for _ in range(n)] for _ in range(n)]
    print(f"{compute_determinant(a):.6f}")


if __name__ == "__main__":
    main()
