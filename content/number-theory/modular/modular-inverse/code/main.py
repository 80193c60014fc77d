# Odwrotność modulo: znajduje takie x, że a * x przystaje do 1 modulo m.
# Wejście: liczba zapytań, a potem pary liczb a i m.
# Wyjście: dla każdej pary odwrotność od 0 do m - 1 albo BRAK.
import sys


def modular_inverse(a: int, m: int) -> int | None:
    r, s = m, a % m
    x, y = 0, 1
    # Modulo m iloczyn a * x przystaje do r, natomiast a * y do s.
    while s != 0:
        quotient = r // s
        r, s = s, r - quotient * s
        x, y = y, x - quotient * y
    # W r został NWD liczb a i m.
    return x % m if r == 1 else None


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    query_count = next(numbers)
    for _ in range(query_count):
        a, m = next(numbers), next(numbers)
        inverse = modular_inverse(a, m)
        print("BRAK" if inverse is None else inverse)


if __name__ == "__main__":
    main()
