# Metoda Simpsona: przybliża całkę z funkcji e^(-x^2) od a do b.
# Wejście: granice a i b oraz liczba par pasków m >= 1.
# Wyjście: przybliżenie z dziewięcioma cyframi po kropce.
import math
import sys
from collections.abc import Callable


def integrate_simpson(
    f: Callable[[float], float], a: float, b: float, pair_count: int
) -> float:
    n = 2 * pair_count
    h = (b - a) / n
    odd_sum = sum(f(a + i * h) for i in range(1, n, 2))
    even_sum = sum(f(a + i * h) for i in range(2, n, 2))
    # Środek pary ma wagę 4, a punkt wspólny dwóch par 1 + 1.
    return (f(a) + 4 * odd_sum + 2 * even_sum + f(b)) * h / 3


def evaluate_gaussian(x: float) -> float:
    return math.exp(-x * x)


def main() -> None:
    tokens = sys.stdin.read().split()
    a, b = map(float, tokens[:2])
    pair_count = int(tokens[2])
    print(f"{integrate_simpson(evaluate_gaussian, a, b, pair_count):.9f}")


if __name__ == "__main__":
    main()
