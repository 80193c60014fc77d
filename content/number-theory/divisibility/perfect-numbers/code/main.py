# Liczby doskonałe i zaprzyjaźnione: bada sumę dzielników właściwych.
# Wejście: liczba zapytań, a potem dodatnie liczby całkowite.
# Wyjście: dla każdej suma oraz TAK/NIE: czy doskonała, czy zaprzyjaźniona.
import math
import sys


def sum_proper_divisors(n: int) -> int:
    if n < 2:
        return 0
    # Z pary (1, n) dzielnikiem właściwym jest tylko jedynka.
    total = 1
    for d in range(2, math.isqrt(n) + 1):
        if n % d == 0:
            total += d
            # Pierwiastek z n dodajemy tylko raz.
            if d * d != n:
                total += n // d
    return total


def is_perfect(n: int) -> bool:
    return sum_proper_divisors(n) == n


def is_amicable(n: int) -> bool:
    # Tylko m może być drugą liczbą w parze.
    m = sum_proper_divisors(n)
    return m != n and sum_proper_divisors(m) == n


def main() -> None:
    query_count, *numbers = map(int, sys.stdin.read().split())
    for n in numbers[:query_count]:
        perfect = "TAK" if is_perfect(n) else "NIE"
        amicable = "TAK" if is_amicable(n) else "NIE"
        print(sum_proper_divisors(n), perfect, amicable)


if __name__ == "__main__":
    main()
