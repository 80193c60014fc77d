# Metody Eulera i Rungego-Kutty: rozwiązują równanie y' = t - y.
# Wejście: chwile a i b, wartość y(a) oraz liczba kroków n >= 1.
# Wyjście: y(b) według metody Eulera, a niżej według RK4.
import sys
from collections.abc import Callable

Derivative = Callable[[float, float], float]


def solve_euler(f: Derivative, a: float, b: float, y0: float, n: int) -> float:
    h = (b - a) / n
    y = y0
    for i in range(n):
        y += h * f(a + i * h, y)
    return y


def solve_runge_kutta(
    f: Derivative, a: float, b: float, y0: float, n: int
) -> float:
    h = (b - a) / n
    y = y0
    for i in range(n):
        t = a + i * h
        # Każda próba wychodzi z (t, y), z nachyleniem z poprzedniej próby.
        k1 = f(t, y)
        k2 = f(t + h / 2, y + k1 * h / 2)
        k3 = f(t + h / 2, y + k2 * h / 2)
        k4 = f(t + h, y + k3 * h)
        y += h * (k1 + 2 * k2 + 2 * k3 + k4) / 6
    return y


def evaluate_slope(t: float, y: float) -> float:
    return t - y


def main() -> None:
    tokens = sys.stdin.read().split()
    a, b, y0 = map(float, tokens[:3])
    n = int(tokens[3])
    print(f"{solve_euler(evaluate_slope, a, b, y0, n):.6f}")
    print(f"{solve_runge_kutta(evaluate_slope, a, b, y0, n):.6f}")


if __name__ == "__main__":
    main()
