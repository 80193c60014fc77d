# Sito segmentowe: wyznacza liczby pierwsze z przedziału od a do b.
# Wejście: liczby całkowite a i b, gdzie 0 <= a <= b.
# Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
import sys
from math import isqrt

MIN_SEGMENT_SIZE = 32768


def find_base_primes(limit: int) -> list[int]:
    is_prime = [True] * (limit + 1)
    for p in range(2, isqrt(limit) + 1):
        if is_prime[p]:
            for multiple in range(p * p, limit + 1, p):
                is_prime[multiple] = False
    return [p for p in range(2, limit + 1) if is_prime[p]]


def sieve_segment(left: int, right: int, base_primes: list[int]) -> list[int]:
    is_prime = [True] * (right - left + 1)
    for p in base_primes:
        # Pierwsza wielokrotność p od left wzwyż, ale nie mniejsza od p * p.
        start = max(p * p, (left + p - 1) // p * p)
        for multiple in range(start, right + 1, p):
            is_prime[multiple - left] = False
    return [x for x in range(left, right + 1) if is_prime[x - left]]


def segmented_sieve(a: int, b: int) -> list[int]:
    limit = isqrt(b)
    base_primes = find_base_primes(limit)
    segment_size = max(limit, MIN_SEGMENT_SIZE)
    primes = []
    # Zera i jedynki nic by nie wykreśliło, więc je pomijamy.
    for left in range(max(a, 2), b + 1, segment_size):
        right = min(left + segment_size - 1, b)
        primes.extend(sieve_segment(left, right, base_primes))
    return primes


def main() -> None:
    a, b = map(int, sys.stdin.read().split())
    primes = segmented_sieve(a, b)
    print(len(primes))
    print(*primes)


if __name__ == "__main__":
    main()
