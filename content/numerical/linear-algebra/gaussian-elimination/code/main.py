# Eliminacja Gaussa: rozwiązuje układ n równań liniowych z n niewiadomymi.
# Wejście: n, potem n wierszy: współczynniki i wyraz wolny równania.
# Wyjście: niewiadome, BRAK (układ sprzeczny) albo INF (nieoznaczony).
import sys

Matrix = list[list[float]]

# Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
EPSILON = 1e-11


def compute_tolerances(a: Matrix) -> list[float]:
    """Próg zera każdej kolumny, proporcjonalny do jej największego modułu."""
    return [EPSILON * max(map(abs, column)) for column in zip(*a)]


def gaussian_elimination(a: Matrix, tolerances: list[float]) -> int:
    """Sprowadza macierz do postaci schodkowej i zwraca rząd lewej części."""
    n = len(a)
    rank = 0
    for k in range(n):
        # Największy element główny daje mnożniki o module najwyżej 1.
        pivot_row = max(range(rank, n), key=lambda i: abs(a[i][k]))
        if abs(a[pivot_row][k]) <= tolerances[k]:
            continue
        a[rank], a[pivot_row] = a[pivot_row], a[rank]
        for row in a[rank + 1 :]:
            multiplier = row[k] / a[rank][k]
            for j in range(k, n + 1):
                row[j] -= multiplier * a[rank][j]
        rank += 1
    return rank


def substitute_back(a: Matrix) -> list[float]:
    """Wymaga postaci schodkowej o rzędzie n."""
    n = len(a)
    x = [0.0] * n
    for i in reversed(range(n)):
        known_sum = sum(a[i][j] * x[j] for j in range(i + 1, n))
        x[i] = (a[i][n] - known_sum) / a[i][i]
    return x


def is_consistent(a: Matrix, rank: int, tolerance: float) -> bool:
    # Wiersze bez elementu głównego to równania postaci 0 = c.
    return all(abs(row[-1]) <= tolerance for row in a[rank:])


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    n = int(next(tokens))
    a = [[float(next(tokens)) for _ in range(n + 1)] for _ in range(n)]
    tolerances = compute_tolerances(a)
    rank = gaussian_elimination(a, tolerances)
    if rank < n:
        print("INF" if is_consistent(a, rank, tolerances[n]) else "BRAK")
    else:
        print(" ".join(f"{value:.6f}" for value in substitute_back(a)))


if __name__ == "__main__":
    main()
