# Algorytm rho Pollarda: rozkłada duże liczby na czynniki pierwsze.
# Wejście: q, a potem q liczb od 2 do 10^18.
# Wyjście: dla każdej liczby wiersz z jej czynnikami, niemalejąco.
import math
import sys

# Z tymi podstawami test Millera-Rabina nie myli się do 10^18.
BASES = (2, 3, 5, 7, 11, 13, 17, 19, 23)


def get_next_term(x: int, c: int, n: int) -> int:
    return (x * x + c) % n


def pollard_rho(n: int) -> int:
    """Zwraca dzielnik liczby złożonej n różny od 1 i od n."""
    if n % 2 == 0:
        return 2
    c = 1
    while True:
        x = y = 2
        divisor = 1
        while divisor == 1:
            x = get_next_term(x, c, n)
            y = get_next_term(get_next_term(y, c, n), c, n)
            divisor = math.gcd(x - y, n)
        if divisor < n:
            return divisor
        # Wynik n oznacza, że x = y. Próbujemy wtedy z następnym c.
        c += 1


def is_witness(a: int, n: int) -> bool:
    """Próba Millera-Rabina: czy podstawa a dowodzi złożoności n?"""
    exponent = n - 1
    while exponent % 2 == 0:
        exponent //= 2
    power = pow(a, exponent, n)
    if power == 1:
        return False
    while exponent < n - 1:
        if power == n - 1:
            return False
        power = power * power % n
        exponent *= 2
    return True


def is_prime(n: int) -> bool:
    if any(n % a == 0 for a in BASES):
        return n in BASES
    return n > 1 and not any(is_witness(a, n) for a in BASES)


def find_prime_factors(n: int) -> list[int]:
    """Zwraca czynniki w dowolnej kolejności."""
    if n == 1:
        return []
    if is_prime(n):
        return [n]
    divisor = pollard_rho(n)
    return find_prime_factors(divisor) + find_prime_factors(n // divisor)


def main() -> None:
    _, *numbers = map(int, sys.stdin.read().split())
    for n in numbers:
        print(*sorted(find_prime_factors(n)))


if __name__ == "__main__":
    main()
