# Rozkład na czynniki pierwsze metodą dzielenia próbnego.
# Wejście: liczba całkowita n, co najmniej 2.
# Wyjście: czynniki pierwsze n, niemalejąco, w jednym wierszu.
import sys


def find_prime_factors(n: int) -> list[int]:
    factors = []
    divisor = 2
    # Liczba n nie ma dzielników od 2 do divisor - 1, więc znaleziony
    # dzielnik jest zawsze pierwszy.
    while divisor * divisor <= n:
        if n % divisor == 0:
            factors.append(divisor)
            n //= divisor
        else:
            divisor += 1
    # Została liczba pierwsza, chyba że funkcję wywołano dla n = 1.
    if n > 1:
        factors.append(n)
    return factors


def main() -> None:
    n = int(sys.stdin.read())
    print(*find_prime_factors(n))


if __name__ == "__main__":
    main()
