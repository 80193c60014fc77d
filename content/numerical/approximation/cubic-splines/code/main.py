# Naturalna funkcja sklejana trzeciego stopnia: gładko łączy dane punkty.
# Wejście: n >= 2 i q, potem n par x y (x rosnąco) oraz q argumentów.
# Wyjście: q wartości funkcji sklejanej, po jednej w wierszu.
import sys
from bisect import bisect_right
from itertools import pairwise


class CubicSpline:
    def __init__(self, x: list[float], y: list[float]) -> None:
        self._x = x
        self._y = y
        self._moments = compute_moments(x, y)

    def evaluate(self, t: float) -> float:
        x, y, moments = self._x, self._y, self._moments
        # Szukamy wśród węzłów wewnętrznych, więc 0 <= i <= n - 2.
        i = bisect_right(x, t, 1, len(x) - 1) - 1
        h = x[i + 1] - x[i]
        v = (t - x[i]) / h
        u = 1 - v
        correction = (u**3 - u) * moments[i] + (v**3 - v) * moments[i + 1]
        return u * y[i] + v * y[i + 1] + correction * h * h / 6


def compute_moments(x: list[float], y: list[float]) -> list[float]:
    """Wyznacza drugie pochodne w węzłach algorytmem Thomasa."""
    n = len(x)
    h = [right - left for left, right in pairwise(x)]
    slopes = [(y[i + 1] - y[i]) / h[i] for i in range(n - 1)]
    diagonal = [0.0] * n
    right_side = [0.0] * n
    for i in range(1, n - 1):
        diagonal[i] = 2 * (h[i - 1] + h[i])
        right_side[i] = 6 * (slopes[i] - slopes[i - 1])
        if i > 1:
            factor = h[i - 1] / diagonal[i - 1]
            diagonal[i] -= factor * h[i - 1]
            right_side[i] -= factor * right_side[i - 1]
    # Na obu końcach zostają zera: to warunek naturalny.
    moments = [0.0] * n
    for i in reversed(range(1, n - 1)):
        moments[i] = (right_side[i] - h[i] * moments[i + 1]) / diagonal[i]
    return moments


def main() -> None:
    tokens = sys.stdin.read().split()
    n, query_count = map(int, tokens[:2])
    numbers = [float(token) for token in tokens[2:]]
    coordinates = numbers[: 2 * n]
    spline = CubicSpline(coordinates[::2], coordinates[1::2])
    for t in numbers[2 * n : 2 * n + query_count]:
        print(f"{spline.evaluate(t):.6f}")


if __name__ == "__main__":
    main()
