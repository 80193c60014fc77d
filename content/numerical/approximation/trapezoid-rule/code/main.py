# Metody prostokątów i trapezów: przybliżają całkę z wielomianu od a do b.
# Wejście: stopień, współczynniki od najwyższej potęgi, potem a, b i n >= 1.
# Wyjście: wynik dla n prostokątów środkowych, a niżej dla n trapezów.
import sys
from collections.abc import Callable
from functools import partial

Integrand = Callable[[float], float]


def integrate_midpoint(f: Integrand, a: float, b: float, n: int) -> float:
    h = (b - a) / n
    return h * sum(f(a + (i + 0.5) * h) for i in range(n))


def integrate_trapezoid(f: Integrand, a: float, b: float, n: int) -> float:
    h = (b - a) / n
    # Koniec przedziału należy do jednego trapezu, a inne punkty do dwóch.
    return h * ((f(a) + f(b)) / 2 + sum(f(a + i * h) for i in range(1, n)))


def evaluate_polynomial(coefficients: list[float], x: float) -> float:
    value = 0.0
    for coefficient in coefficients:
        value = value * x + coefficient
    return value


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    degree = int(next(tokens))
    coefficients = [float(next(tokens)) for _ in range(degree + 1)]
    a = float(next(tokens))
    b = float(next(tokens))
    n = int(next(tokens))
    f = partial(evaluate_polynomial, coefficients)
    print(f"{integrate_midpoint(f, a, b, n):.6f}")
    print(f"{integrate_trapezoid(f, a, b, n):.6f}")


if __name__ == "__main__":
    main()
