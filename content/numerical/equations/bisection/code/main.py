# Metoda bisekcji: szuka miejsca zerowego wielomianu w przedziale [a, b].
# Wejście: stopień, współczynniki od najwyższej potęgi, a, b, dokładność.
# Wyjście: miejsce zerowe albo BRAK, gdy na końcach nie ma zmiany znaku.
import sys
from collections.abc import Callable
from functools import partial


def find_root_bisection(
    f: Callable[[float], float], a: float, b: float, epsilon: float
) -> float | None:
    left_value, right_value = f(a), f(b)
    if left_value == 0:
        return a
    if right_value == 0:
        return b
    is_left_negative = left_value < 0
    if (right_value < 0) == is_left_negative:
        return None
    # Niezmiennik: f(a) i f(b) mają różne znaki.
    while b - a > 2 * epsilon:
        midpoint = (a + b) / 2
        value = f(midpoint)
        # Środek równy końcowi oznacza, że przedziału nie da się skrócić.
        if value == 0 or midpoint in (a, b):
            return midpoint
        if (value < 0) == is_left_negative:
            a = midpoint
        else:
            b = midpoint
    return (a + b) / 2


def evaluate_polynomial(coefficients: list[float], x: float) -> float:
    value = 0.0
    for coefficient in coefficients:
        value = value * x + coefficient
    return value


def main() -> None:
    _, *coefficients, a, b, epsilon = map(float, sys.stdin.read().split())
    f = partial(evaluate_polynomial, coefficients)
    root = find_root_bisection(f, a, b, epsilon)
    print("BRAK" if root is None else f"{root:.10f}")


if __name__ == "__main__":
    main()
