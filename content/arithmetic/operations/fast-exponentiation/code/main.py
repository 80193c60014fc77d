# Szybkie potęgowanie: oblicza a^n przez podnoszenie do kwadratu.
# Wejście: q, a potem q par: podstawa a i nieujemny wykładnik n.
# Wyjście: dla każdej pary a^n z wersji iteracyjnej i z rekurencyjnej.
import sys


def fast_power(base: int, exponent: int) -> int:
    result = 1
    # Iloczyn result * base**exponent jest stale równy szukanej potędze.
    while exponent > 0:
        if exponent % 2 == 1:
            result *= base
        exponent //= 2
        # Ostatni kwadrat byłby zbędny, a kosztowałby najwięcej.
        if exponent > 0:
            base *= base
    return result


def fast_power_recursive(base: int, exponent: int) -> int:
    if exponent == 0:
        return 1
    half = fast_power_recursive(base, exponent // 2)
    if exponent % 2 == 0:
        return half * half
    return half * half * base


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    for _ in range(next(numbers)):
        a, n = next(numbers), next(numbers)
        print(fast_power(a, n), fast_power_recursive(a, n))


if __name__ == "__main__":
    main()
