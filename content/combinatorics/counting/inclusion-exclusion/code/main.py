# Zasada włączeń i wyłączeń: zlicza wielokrotności podanych dzielników.
# Wejście: n i k, a potem k dodatnich dzielników.
# Wyjście: ile liczb od 1 do n dzieli się przez co najmniej jeden z nich.
import math
import sys


def count_by_inclusion_exclusion(n: int, divisors: list[int]) -> int:
    # Zlicza wielokrotności lcm podzielne przez coś z divisors[start:].
    def count_multiples(start: int, lcm: int) -> int:
        total = 0
        for i in range(start, len(divisors)):
            next_lcm = math.lcm(lcm, divisors[i])
            # Gdy NWW przekracza n, cała gałąź składa się z zer.
            if next_lcm <= n:
                total += n // next_lcm - count_multiples(i + 1, next_lcm)
        return total

    return count_multiples(0, 1)


def main() -> None:
    n, k, *divisors = map(int, sys.stdin.read().split())
    print(count_by_inclusion_exclusion(n, divisors[:k]))


if __name__ == "__main__":
    main()
