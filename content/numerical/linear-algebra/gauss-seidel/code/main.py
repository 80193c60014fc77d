# Metody Jacobiego i Gaussa-Seidla: iteracyjnie rozwiązują układ Ax = b.
# Wejście: n, dokładność, limit iteracji, a potem n wierszy macierzy [A | b].
# Wyjście: dla każdej z metod liczba iteracji i niewiadome albo BRAK.
import sys
from enum import Enum, auto
from typing import NamedTuple

# Większa zmiana oznacza rozbieżność: przerywamy przed przepełnieniem.
DIVERGENCE_LIMIT = 1e100


class Method(Enum):
    JACOBI = auto()
    GAUSS_SEIDEL = auto()


class Solution(NamedTuple):
    x: list[float]
    iteration_count: int


def solve_iteratively(
    method: Method,
    a: list[list[float]],
    b: list[float],
    tolerance: float,
    max_iterations: int,
) -> Solution | None:
    n = len(b)
    if any(a[i][i] == 0 for i in range(n)):
        return None
    x = [0.0] * n
    for iteration in range(1, max_iterations + 1):
        # Jacobi czyta kopię sprzed iteracji, a Gauss-Seidel bieżące x.
        source = x.copy() if method is Method.JACOBI else x
        max_change = 0.0
        for i, row in enumerate(a):
            total = sum(row[j] * source[j] for j in range(n) if j != i)
            value = (b[i] - total) / row[i]
            max_change = max(max_change, abs(value - x[i]))
            if max_change > DIVERGENCE_LIMIT:
                return None
            x[i] = value
        if max_change < tolerance:
            return Solution(x, iteration)
    return None


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    n = int(next(tokens))
    tolerance = float(next(tokens))
    max_iterations = int(next(tokens))
    rows = [[float(next(tokens)) for _ in range(n + 1)] for _ in range(n)]
    a = [row[:n] for row in rows]
    b = [row[n] for row in rows]
    for method in Method:
        solution = solve_iteratively(method, a, b, tolerance, max_iterations)
        if solution is None:
            print("BRAK")
        else:
            values = (f"{value:.6f}" for value in solution.x)
            print(solution.iteration_count, *values)


if __name__ == "__main__":
    main()
