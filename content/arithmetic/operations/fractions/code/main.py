# Działania na ułamkach: liczy dokładnie i skraca każdy wynik.
# Wejście: liczba zapytań, a potem czwórki a b c d, czyli ułamki a/b i c/d.
# Wyjście: suma, różnica, iloczyn, iloraz (albo BRAK) i wynik porównania.
from __future__ import annotations

import math
import sys


class Fraction:
    def __init__(self, numerator: int, denominator: int) -> None:
        if denominator == 0:
            raise ZeroDivisionError("denominator is 0")
        divisor = math.gcd(numerator, denominator)
        # Ujemny dzielnik przenosi minus z mianownika do licznika.
        if denominator < 0:
            divisor = -divisor
        self.numerator = numerator // divisor
        self.denominator = denominator // divisor

    def __add__(self, other: Fraction) -> Fraction:
        common = math.lcm(self.denominator, other.denominator)
        left = self.numerator * (common // self.denominator)
        right = other.numerator * (common // other.denominator)
        return Fraction(left + right, common)

    def __sub__(self, other: Fraction) -> Fraction:
        return self + Fraction(-other.numerator, other.denominator)

    def __mul__(self, other: Fraction) -> Fraction:
        return Fraction(
            self.numerator * other.numerator,
            self.denominator * other.denominator,
        )

    def __truediv__(self, other: Fraction) -> Fraction:
        return self * Fraction(other.denominator, other.numerator)

    def compare_to(self, other: Fraction) -> int:
        # Mianowniki są dodatnie, więc mnożenie nie odwraca nierówności.
        left = self.numerator * other.denominator
        right = other.numerator * self.denominator
        return (left > right) - (left < right)

    def __str__(self) -> str:
        return f"{self.numerator}/{self.denominator}"


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    for _ in range(next(numbers)):
        x = Fraction(next(numbers), next(numbers))
        y = Fraction(next(numbers), next(numbers))
        quotient = "BRAK" if y.numerator == 0 else x / y
        print(x + y, x - y, x * y, quotient, x.compare_to(y))


if __name__ == "__main__":
    main()
