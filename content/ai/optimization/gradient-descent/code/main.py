# Metoda gradientu prostego: szuka minimum wielomianu dwóch zmiennych.
# Wejście: m, m wyrazów c i j, start x y, współczynnik, dokładność, limit.
# Wyjście: liczba kroków i znaleziony punkt albo BRAK.
import math
import sys
from collections.abc import Callable
from functools import partial

Vector = list[float]
# Trójka (c, i, j) oznacza wyraz c * x^i * y^j.
Term = tuple[float, int, int]

# Dłuższy gradient uznajemy za rozbieżność, zanim dojdzie do przepełnienia.
DIVERGENCE_LIMIT = 1e9


def gradient_descent(
    gradient: Callable[[Vector], Vector],
    start: Vector,
    learning_rate: float,
    tolerance: float,
    max_steps: int,
) -> tuple[int, Vector] | None:
    point = start
    for step_count in range(max_steps + 1):
        g = gradient(point)
        length = math.hypot(*g)
        if length < tolerance:
            return step_count, point
        if length > DIVERGENCE_LIMIT:
            break
        point = [
            p - learning_rate * slope for p, slope in zip(point, g, strict=True)
        ]
    return None


def compute_gradient(terms: list[Term], point: Vector) -> Vector:
    x, y = point
    # Wyraz z zerowym wykładnikiem nie zależy od danej zmiennej.
    return [
        sum(c * i * x ** (i - 1) * y**j for c, i, j in terms if i > 0),
        sum(c * j * x**i * y ** (j - 1) for c, i, j in terms if j > 0),
    ]


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    m = int(next(tokens))
    terms = [
        (float(next(tokens)), int(next(tokens)), int(next(tokens)))
        for _ in range(m)
    ]
    x, y, learning_rate, tolerance, max_steps = map(float, tokens)
    gradient = partial(compute_gradient, terms)
    result = gradient_descent(
        gradient, [x, y], learning_rate, tolerance, int(max_steps)
    )
    if result is None:
        print("BRAK")
    else:
        step_count, (x, y) = result
        print(step_count)
        print(f"{x:.6f} {y:.6f}")


if __name__ == "__main__":
    main()
