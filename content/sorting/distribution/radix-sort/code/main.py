# Sortowanie pozycyjne: porządkuje liczby całkowite od najmłodszej cyfry.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.
import sys
from itertools import accumulate

BASE = 256


def radix_sort(values: list[int]) -> None:
    if not values:
        return
    # Kluczem jest odległość od minimum, więc nigdy nie jest on ujemny.
    minimum = min(values)
    max_key = max(values) - minimum
    weight = 1
    while weight <= max_key:
        sort_by_digit(values, minimum, weight)
        weight *= BASE


def sort_by_digit(values: list[int], minimum: int, weight: int) -> None:
    digits = [(value - minimum) // weight % BASE for value in values]
    counts = [0] * BASE
    for digit in digits:
        counts[digit] += 1
    positions = list(accumulate(counts, initial=0))

    # Liczby o równych cyfrach zachowują kolejność z poprzedniego przebiegu.
    for value, digit in zip(values.copy(), digits, strict=True):
        values[positions[digit]] = value
        positions[digit] += 1


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    values = [next(numbers) for _ in range(count)]
    radix_sort(values)
    print(*values)


if __name__ == "__main__":
    main()
