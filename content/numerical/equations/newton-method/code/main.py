# Metoda Newtona: przybliża miejsce zerowe wielomianu kolejnymi stycznymi.
# Wejście: stopień, współczynniki od najwyższej potęgi, start, dokładność.
# Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
import math
import sys
from collections.abc import Callable
from functools import partial

RealFunction = Callable[[float], float]

MAX_ITERATIONS = 100


def find_root_newton(
    f: RealFunction, derivative: RealFunction, x: float, epsilon: float
) -> float | None:
    for _ in range(MAX_ITERATIONS):
        value = f(x)
        if value == 0:
            return x
        slope = derivative(x)
        # Pozioma styczna nie przecina osi, a pionowa dałaby zerowy krok.
        if slope == 0 or not math.isfinite(slope):
            return None
        step = value / slope
        x -= step
        if abs(step) <= epsilon:
            return x
    return None


def evaluate_polynomial(coefficients: list[float], x: float) -> float:
    value = 0.0
    for coefficient in coefficients:
        value = value * x + coefficient
    return value


def differentiate_polynomial(coefficients: list[float]) -> list[float]:
    degree = len(coefficients) - 1
    return [(degree - i) * coefficients[i] for i in range(degree)]


def main() -> None:
    _, *coefficients, start, epsilon = map(float, sys.stdin.read().split())
    root = find_root_newton(
        partial(evaluate_polynomial, coefficients),
        partial(evaluate_polynomial, differentiate_polynomial(coefficients)),
        start,
        epsilon,
    )
    print("BRAK" if root is None else f"{root:.10f}")


if __name__ == "__main__":
    main()
