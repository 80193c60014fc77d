# Szybka transformata Fouriera i oparte na niej mnożenie wielomianów.
# Wejście: długości obu wielomianów, potem współczynniki od wyrazu wolnego.
# Wyjście: współczynniki iloczynu w jednym wierszu.
import cmath
import sys
from collections.abc import Sequence


def reverse_bits(index: int, n: int) -> int:
    bit_count = n.bit_length() - 1
    digits = f"{index:b}".zfill(bit_count)
    return int(digits[::-1], 2)


def fft(a: Sequence[complex], inverse: bool = False) -> list[complex]:
    """Długość ciągu musi być potęgą dwójki."""
    n = len(a)
    angle = (cmath.tau if inverse else -cmath.tau) / n
    # Każdy pierwiastek liczymy osobno, żeby błędy się nie kumulowały.
    roots = [cmath.rect(1, angle * k) for k in range(n // 2)]
    y = [complex(a[reverse_bits(j, n)]) for j in range(n)]
    # Bloki długości `half` są już gotowymi transformatami.
    half = 1
    while half < n:
        stride = n // (2 * half)
        for start in range(0, n, 2 * half):
            for k in range(half):
                p = y[start + k]
                t = roots[k * stride] * y[start + k + half]
                y[start + k] = p + t
                y[start + k + half] = p - t
        half *= 2
    return [value / n for value in y] if inverse else y


def multiply_polynomials(a: list[int], b: list[int]) -> list[int]:
    # Transformata musi pomieścić wszystkie współczynniki iloczynu.
    product_length = len(a) + len(b) - 1
    n = 1
    while n < product_length:
        n *= 2
    a_values = fft(a + [0] * (n - len(a)))
    b_values = fft(b + [0] * (n - len(b)))
    product = fft([x * y for x, y in zip(a_values, b_values)], inverse=True)
    return [round(value.real) for value in product[:product_length]]


def main() -> None:
    a_length, b_length, *values = map(int, sys.stdin.read().split())
    a = values[:a_length]
    b = values[a_length : a_length + b_length]
    print(*multiply_polynomials(a, b))


if __name__ == "__main__":
    main()
