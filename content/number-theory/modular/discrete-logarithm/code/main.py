# Logarytm dyskretny: szuka najmniejszego x, dla którego a^x mod m = b.
# Wejście: liczba zapytań, a potem trójki a, b, m, gdzie 0 <= a, b < m.
# Wyjście: dla każdej trójki wykładnik x albo BRAK.
import math
import sys


def baby_step_giant_step(start: int, a: int, b: int, m: int) -> int | None:
    """Rozwiązuje start * a^x = b (mod m) dla względnie pierwszych a i m."""
    if start % m == b % m:
        return 0
    n = math.isqrt(m) + 1
    baby_steps: dict[int, int] = {}
    multiplier = 1
    for j in range(n):
        # Większe j nadpisuje mniejsze, bo daje mniejszy wykładnik.
        baby_steps[b * multiplier % m] = j
        multiplier = multiplier * a % m
    value = start
    for i in range(1, n + 1):
        value = value * multiplier % m
        if value in baby_steps:
            return i * n - baby_steps[value]
    return None


def discrete_logarithm(a: int, b: int, m: int) -> int | None:
    power = 1 % m
    offset = 0
    coprime_part = m
    # Usuwamy z modułu czynniki wspólne z a i sprawdzamy początkowe potęgi.
    while (gcd := math.gcd(a, coprime_part)) > 1:
        if power == b:
            return offset
        coprime_part //= gcd
        power = power * a % m
        offset += 1
    # Usunięta część modułu dzieli każdą dalszą potęgę, więc musi dzielić b.
    if b % (m // coprime_part) != 0:
        return None
    exponent = baby_step_giant_step(power, a, b, coprime_part)
    return None if exponent is None else offset + exponent


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    query_count = next(numbers)
    for _ in range(query_count):
        a, b, m = next(numbers), next(numbers), next(numbers)
        exponent = discrete_logarithm(a, b, m)
        print("BRAK" if exponent is None else exponent)


if __name__ == "__main__":
    main()
