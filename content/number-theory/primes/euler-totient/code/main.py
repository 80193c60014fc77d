# Funkcja Eulera: zlicza liczby od 1 do n względnie pierwsze z n.
# Wejście: q i m, a potem q liczb.
# Wyjście: wartości dla tych liczb, a pod nimi wartości dla 1, ..., m.
import sys


def compute_totient(n: int) -> int:
    totient = n
    p = 2
    while p * p <= n:
        if n % p == 0:
            # Czynnik p zmniejsza wynik raz, niezależnie od wykładnika.
            totient -= totient // p
            while n % p == 0:
                n //= p
        p += 1
    # W n mógł zostać jeszcze jeden czynnik pierwszy.
    if n > 1:
        totient -= totient // n
    return totient


def sieve_totients(limit: int) -> list[int]:
    totients = list(range(limit + 1))
    for p in range(2, limit + 1):
        # Nietknięta komórka oznacza, że p jest liczbą pierwszą.
        if totients[p] == p:
            for multiple in range(p, limit + 1, p):
                totients[multiple] -= totients[multiple] // p
    return totients


def main() -> None:
    _, limit, *numbers = map(int, sys.stdin.read().split())
    print(*map(compute_totient, numbers))
    print(*sieve_totients(limit)[1:])


if __name__ == "__main__":
    main()
