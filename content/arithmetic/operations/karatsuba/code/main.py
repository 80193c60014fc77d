# Algorytm Karacuby: mnoży duże liczby, zapisane od cyfry jedności.
# Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
# Wyjście: iloczyn a * b.
import sys
from itertools import zip_longest

THRESHOLD = 32


def karatsuba(a: list[int], b: list[int]) -> list[int]:
    """Mnoży tablice długości n bez przeniesień; wynik ma 2n elementów."""
    if len(a) <= THRESHOLD:
        return multiply_naive(a, b)
    k = len(a) // 2
    a0, a1 = a[:k], a[k:]
    b0, b1 = b[:k], b[k:]
    z2 = karatsuba(a1, b1)
    z0 = karatsuba(a0, b0)
    s = karatsuba(add_halves(a1, a0), add_halves(b1, b0))

    # z0 ma dokładnie 2k elementów, więc z2 zaczyna się tuż za nim.
    product = z0 + z2
    # Dodajemy z1 = s - z2 - z0 z przesunięciem o k pozycji.
    for i, (total, high, low) in enumerate(zip_longest(s, z2, z0, fillvalue=0)):
        product[k + i] += total - high - low
    return product


def multiply_naive(a: list[int], b: list[int]) -> list[int]:
    product = [0] * (len(a) + len(b))
    for i, a_value in enumerate(a):
        for j, b_value in enumerate(b):
            product[i + j] += a_value * b_value
    return product


def add_halves(high: list[int], low: list[int]) -> list[int]:
    # Dla nieparzystej długości starsza połowa ma o jeden element więcej.
    return [sum(pair) for pair in zip_longest(high, low, fillvalue=0)]


def propagate_carries(columns: list[int]) -> list[int]:
    digits = []
    carry = 0
    for column in columns:
        carry, digit = divmod(column + carry, 10)
        digits.append(digit)
    while len(digits) > 1 and digits[-1] == 0:
        digits.pop()
    return digits


def parse_number(text: str, length: int) -> list[int]:
    return [int(symbol) for symbol in reversed(text.zfill(length))]


def main() -> None:
    a, b = sys.stdin.read().split()
    n = max(len(a), len(b))
    product = karatsuba(parse_number(a, n), parse_number(b, n))
    print(*reversed(propagate_carries(product)), sep="")


if __name__ == "__main__":
    main()
