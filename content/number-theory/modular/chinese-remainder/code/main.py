# Chińskie twierdzenie o resztach: rozwiązuje układ kongruencji.
# Wejście: n, a potem n par: reszta i moduł.
# Wyjście: najmniejsze nieujemne rozwiązanie i okres albo BRAK.
import sys
from typing import NamedTuple


class Congruence(NamedTuple):
    remainder: int
    modulus: int


def chinese_remainder(congruences: list[Congruence]) -> Congruence | None:
    x, period = 0, 1
    # Rozwiązania dotychczasowych kongruencji to liczby x + k * period.
    for remainder, modulus in congruences:
        gcd, u = compute_extended_gcd(period, modulus)
        difference = (remainder - x) % modulus
        if difference % gcd != 0:
            return None
        factor = modulus // gcd
        # Dzięki k < factor rozwiązanie jest mniejsze od nowego okresu.
        k = difference // gcd * u % factor
        x += k * period
        period *= factor
    return Congruence(x, period)


def compute_extended_gcd(a: int, b: int) -> tuple[int, int]:
    """Zwraca NWD(a, b) i takie u, że u * a przystaje do NWD modulo b."""
    u, next_u = 1, 0
    while b != 0:
        u, next_u = next_u, u - a // b * next_u
        a, b = b, a % b
    return a, u


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    congruences = [
        Congruence(next(numbers), next(numbers)) for _ in range(count)
    ]
    solution = chinese_remainder(congruences)
    if solution is None:
        print("BRAK")
    else:
        print(solution.remainder, solution.modulus)


if __name__ == "__main__":
    main()
