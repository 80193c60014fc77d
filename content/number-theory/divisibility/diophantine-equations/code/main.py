# Równanie diofantyczne: rozwiązuje a * x + b * y = c w liczbach całkowitych.
# Wejście: liczba równań, a potem trójki a, b, c, gdzie a > 0 i b > 0.
# Wyjście: x, y, ich kroki i liczba rozwiązań nieujemnych albo BRAK.
import sys
from typing import NamedTuple


# Opisuje pary (x + x_step * t, y - y_step * t), gdzie 0 <= x < x_step.
class Solution(NamedTuple):
    x: int
    y: int
    x_step: int
    y_step: int


# Zwraca takie (d, u, v), że d = NWD(a, b) = a * u + b * v.
def extended_euclid(a: int, b: int) -> tuple[int, int, int]:
    if b == 0:
        return a, 1, 0
    d, u, v = extended_euclid(b, a % b)
    return d, v, u - a // b * v


def solve_diophantine(a: int, b: int, c: int) -> Solution | None:
    d, u, _ = extended_euclid(a, b)
    if c % d != 0:
        return None
    x_step = b // d
    # Przy dodatnim dzielniku operator % zawsze daje nieujemną resztę.
    x = u * (c // d) % x_step
    return Solution(x, (c - a * x) // b, x_step, a // d)


def count_nonnegative(solution: Solution) -> int:
    return 0 if solution.y < 0 else solution.y // solution.y_step + 1


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    query_count = next(numbers)
    for _ in range(query_count):
        a, b, c = next(numbers), next(numbers), next(numbers)
        solution = solve_diophantine(a, b, c)
        if solution is None:
            print("BRAK")
        else:
            print(*solution, count_nonnegative(solution))


if __name__ == "__main__":
    main()
