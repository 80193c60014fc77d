# Funkcja Möbiusa: pojedyncze wartości, sito i pary względnie pierwsze.
# Wejście: q i m, a potem q liczb.
# Wyjście: wartości dla tych liczb, wartości dla 1, ..., m i liczba par.
import sys


def compute_mobius(n: int) -> int:
    sign = 1
    p = 2
    while p * p <= n:
        if n % p == 0:
            n //= p
            if n % p == 0:
                return 0
            sign = -sign
        p += 1
    # Czynnik pierwszy, który został w n, też zmienia znak.
    return -sign if n > 1 else sign


def sieve_mobius(limit: int) -> list[int]:
    mobius = [0] * (limit + 1)
    mobius[1] = 1
    # Wartości dla dzielników liczby większej od 1 sumują się do zera.
    for d in range(1, limit // 2 + 1):
        for multiple in range(2 * d, limit + 1, d):
            mobius[multiple] -= mobius[d]
    return mobius


def count_coprime_pairs(mobius: list[int], limit: int) -> int:
    # Każda para wielokrotności d wnosi do sumy mobius[d].
    return sum(mobius[d] * (limit // d) ** 2 for d in range(1, limit + 1))


def main() -> None:
    _, limit, *numbers = map(int, sys.stdin.read().split())
    mobius = sieve_mobius(limit)
    print(*map(compute_mobius, numbers))
    print(*mobius[1:])
    print(count_coprime_pairs(mobius, limit))


if __name__ == "__main__":
    main()
