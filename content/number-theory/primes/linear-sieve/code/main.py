# Sito liniowe: wyznacza liczby pierwsze i najmniejsze dzielniki pierwsze.
# Wejście: n i q, a potem q liczb od 2 do n.
# Wyjście: wiersz liczb pierwszych do n i po wierszu czynników każdej liczby.
import sys


def linear_sieve(n: int) -> tuple[list[int], list[int]]:
    primes = []
    smallest_factors = [0] * (n + 1)
    for i in range(2, n + 1):
        if smallest_factors[i] == 0:
            smallest_factors[i] = i
            primes.append(i)
        for p in primes:
            # Tworzymy tylko iloczyny, których najmniejszym czynnikiem jest p.
            if p > smallest_factors[i] or p * i > n:
                break
            smallest_factors[p * i] = p
    return primes, smallest_factors


def find_factors(value: int, smallest_factors: list[int]) -> list[int]:
    factors = []
    while value > 1:
        factors.append(smallest_factors[value])
        value //= smallest_factors[value]
    return factors


def main() -> None:
    n, query_count, *values = map(int, sys.stdin.read().split())
    primes, smallest_factors = linear_sieve(n)
    print(*primes)
    for value in values[:query_count]:
        print(*find_factors(value, smallest_factors))


if __name__ == "__main__":
    main()
