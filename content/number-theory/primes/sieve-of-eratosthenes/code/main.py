# Sito Eratostenesa: wyznacza wszystkie liczby pierwsze od 2 do n.
# Wejście: nieujemna liczba całkowita n.
# Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
from math import isqrt


def sieve_of_eratosthenes(n: int) -> list[int]:
    is_prime = [i >= 2 for i in range(n + 1)]
    for p in range(2, isqrt(n) + 1):
        if is_prime[p]:
            # Wielokrotności poniżej p * p są już wykreślone.
            for multiple in range(p * p, n + 1, p):
                is_prime[multiple] = False
    return [i for i in range(2, n + 1) if is_prime[i]]


def main() -> None:
    primes = sieve_of_eratosthenes(int(input()))
    print(len(primes))
    print(*primes)


if __name__ == "__main__":
    main()
