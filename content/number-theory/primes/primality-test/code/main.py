# Test pierwszości: szuka dzielnika nie większego od pierwiastka z liczby.
# Wejście: q, a potem q liczb całkowitych.
# Wyjście: dla każdej liczby wiersz TAK (pierwsza) albo NIE.
import sys
from math import isqrt


def is_prime(n: int) -> bool:
    if n < 2:
        return False
    if n % 2 == 0:
        return n == 2
    # Liczba nieparzysta ma tylko nieparzyste dzielniki.
    # Dodajemy 1, aby zakres objął także sam pierwiastek.
    for divisor in range(3, isqrt(n) + 1, 2):
        if n % divisor == 0:
            return False
    return True


def main() -> None:
    query_count, *values = map(int, sys.stdin.read().split())
    for n in values[:query_count]:
        print("TAK" if is_prime(n) else "NIE")


if __name__ == "__main__":
    main()
