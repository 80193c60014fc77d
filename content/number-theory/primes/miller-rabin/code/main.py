# Test Millera-Rabina: rozstrzyga, czy liczba jest pierwsza.
# Wejście: q, a potem q liczb od 1 do 10^18.
# Wyjście: dla każdej liczby TAK (pierwsza) albo NIE.
import sys

# Te podstawy wykrywają każdą liczbę złożoną do 10^18.
BASES = (2, 3, 5, 7, 11, 13, 17, 19, 23)


def is_witness(a: int, n: int) -> bool:
    # Zapisujemy n - 1 jako 2^s * d, gdzie d jest nieparzyste.
    d = n - 1
    s = 0
    while d % 2 == 0:
        d //= 2
        s += 1
    x = pow(a, d, n)
    if x == 1:
        return False
    # Dla liczby pierwszej kolejne kwadraty dochodzą do 1 przez n - 1.
    for _ in range(s):
        if x == n - 1:
            return False
        x = x * x % n
    return True


def miller_rabin(n: int) -> bool:
    if n < 2:
        return False
    if any(n % a == 0 for a in BASES):
        return n in BASES
    return not any(is_witness(a, n) for a in BASES)


def main() -> None:
    _, *numbers = map(int, sys.stdin.read().split())
    for n in numbers:
        print("TAK" if miller_rabin(n) else "NIE")


if __name__ == "__main__":
    main()
