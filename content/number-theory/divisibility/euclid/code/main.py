# Algorytm Euklidesa: oblicza największy wspólny dzielnik.
# Wejście: dwie liczby całkowite a i b.
# Wyjście: NWD(a, b) z wersji iteracyjnej, a pod nim z rekurencyjnej.
import sys


def euclid_gcd(a: int, b: int) -> int:
    # Przejście od pary (a, b) do (b, a mod b) nie zmienia NWD.
    while b != 0:
        a, b = b, a % b
    # Dla ujemnych danych w a może zostać NWD ze znakiem minus.
    return abs(a)


def euclid_gcd_recursive(a: int, b: int) -> int:
    if b == 0:
        return abs(a)
    return euclid_gcd_recursive(b, a % b)


def main() -> None:
    a, b = map(int, sys.stdin.read().split())
    print(euclid_gcd(a, b))
    print(euclid_gcd_recursive(a, b))


if __name__ == "__main__":
    main()
