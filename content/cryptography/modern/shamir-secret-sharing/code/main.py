# Dzielenie sekretu Shamira: podział i odtwarzanie, tylko do nauki.
# Wejście: p, n, k, współczynniki, liczba zebranych udziałów i pary x, y.
# Wyjście: wartości n udziałów, a w drugim wierszu odtworzony sekret.
import sys
from typing import NamedTuple


class Share(NamedTuple):
    x: int
    y: int


def split_secret(coefficients: list[int], n: int, p: int) -> list[Share]:
    """Pierwszy współczynnik to sekret, a pozostałe muszą być losowe."""
    shares = []
    # Numery zaczynają się od 1, bo wartość w zerze jest sekretem.
    for x in range(1, n + 1):
        y = 0
        for coefficient in reversed(coefficients):
            y = (y * x + coefficient) % p
        shares.append(Share(x, y))
    return shares


def recover_secret(shares: list[Share], p: int) -> int:
    """Interpolacja Lagrange'a w zerze. Numery udziałów muszą być różne."""
    secret = 0
    for share in shares:
        numerator = denominator = 1
        for other in shares:
            if other.x != share.x:
                numerator = numerator * other.x % p
                denominator = denominator * (other.x - share.x) % p
        weight = numerator * pow(denominator, -1, p) % p
        secret = (secret + weight * share.y) % p
    return secret


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    p, n, k = next(numbers), next(numbers), next(numbers)
    coefficients = [next(numbers) for _ in range(k)]
    count = next(numbers)
    collected = [Share(next(numbers), next(numbers)) for _ in range(count)]
    print(*(share.y for share in split_secret(coefficients, n, p)))
    print(recover_secret(collected, p))


if __name__ == "__main__":
    main()
