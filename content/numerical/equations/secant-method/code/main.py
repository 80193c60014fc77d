# Metoda siecznych: szuka miejsca zerowego wielomianu bez pochodnej.
# Wejście: stopień, współczynniki od najwyższej potęgi, x0, x1, epsilon, delta.
# Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
import math
import sys
from collections.abc import Callable
from functools import partial

MAX_ITERATIONS = 100


def find_root_secant(
    f: Callable[[float], float],
    x0: float,
    x1: float,
    epsilon: float,
    delta: float,
) -> float | None:
    y0, y1 = f(x0), f(x1)
    for _ in range(MAX_ITERATIONS):
        if y1 == 0:
            return x1
        # Sieczna jest pozioma albo nastąpiło przepełnienie.
        if y1 == y0 or not math.isfinite(y1):
            return None
        step = y1 * (x1 - x0) / (y1 - y0)
        x0, y0 = x1, y1
        x1 -= step
        y1 = f(x1)
        # Stroma sieczna daje mały krok także daleko od miejsca zerowego.
        if abs(step) <= epsilon and abs(y1) <= delta:
            return x1
    return None


def evaluate_polynomial(coefficients: list[float], x: float) -> float:
    value = 0.0
    for coefficient in coefficients:
        value = value * x + coefficient
    return value


def main() -> None:
    tokens = sys.stdin.read().split()
    _, *coefficients, x0, x1, epsilon, delta = map(float, tokens)
    f = partial(evaluate_polynomial, coefficients)
    root = find_root_secant(f, x0, x1, epsilon, delta)
    print("BRAK" if root is None else f"{root:.10f}")


if __name__ == "__main__":
    main()
