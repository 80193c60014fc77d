# Pierwiastek pierwotny: znajduje najmniejszy generator modulo p.
# Wejście: liczba zapytań, a potem liczby pierwsze p.
# Wyjście: dla każdego p najmniejszy pierwiastek pierwotny.
import sys


def primitive_root(p: int) -> int:
    factors = find_prime_factors(p - 1)
    # Jedynka przechodzi test tylko dla p = 2.
    g = 1
    while not is_primitive_root(g, p, factors):
        g += 1
    return g


def is_primitive_root(g: int, p: int, factors: list[int]) -> bool:
    # Każdy rząd mniejszy od p - 1 dzieli któryś z badanych wykładników.
    return all(pow(g, (p - 1) // q, p) != 1 for q in factors)


def find_prime_factors(value: int) -> list[int]:
    """Zwraca dzielniki pierwsze bez powtórzeń."""
    factors = []
    divisor = 2
    while divisor * divisor <= value:
        if value % divisor == 0:
            factors.append(divisor)
            while value % divisor == 0:
                value //= divisor
        divisor += 1
    if value > 1:
        factors.append(value)
    return factors


def main() -> None:
    query_count, *primes = map(int, sys.stdin.read().split())
    for p in primes[:query_count]:
        print(primitive_root(p))


if __name__ == "__main__":
    main()
