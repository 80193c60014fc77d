# Dodawanie i odejmowanie dużych liczb, zapisanych od cyfry jedności.
# Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
# Wyjście: suma a + b, a pod nią różnica a - b.
import sys
from itertools import zip_longest


def add_big(a: list[int], b: list[int]) -> list[int]:
    total = []
    carry = 0
    for a_digit, b_digit in zip_longest(a, b, fillvalue=0):
        carry, digit = divmod(a_digit + b_digit + carry, 10)
        total.append(digit)
    if carry > 0:
        total.append(carry)
    return total


def subtract_big(a: list[int], b: list[int]) -> list[int]:
    """Wymaga, aby a >= b."""
    difference = []
    borrow = 0
    for a_digit, b_digit in zip_longest(a, b, fillvalue=0):
        column = a_digit - b_digit - borrow
        borrow = 1 if column < 0 else 0
        difference.append(column + 10 * borrow)
    trim_zeros(difference)
    return difference


def is_less(a: list[int], b: list[int]) -> bool:
    # Bez zer wiodących krótsza liczba jest zawsze mniejsza.
    if len(a) != len(b):
        return len(a) < len(b)
    return a[::-1] < b[::-1]


def trim_zeros(digits: list[int]) -> None:
    while len(digits) > 1 and digits[-1] == 0:
        digits.pop()


def parse_number(text: str) -> list[int]:
    digits = [int(symbol) for symbol in reversed(text)]
    trim_zeros(digits)
    return digits


def format_number(digits: list[int]) -> str:
    return "".join(map(str, reversed(digits)))


def main() -> None:
    a, b = map(parse_number, sys.stdin.read().split())
    print(format_number(add_big(a, b)))
    if is_less(a, b):
        print("-" + format_number(subtract_big(b, a)))
    else:
        print(format_number(subtract_big(a, b)))


if __name__ == "__main__":
    main()
