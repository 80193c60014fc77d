# Sortowanie przez zliczanie: porządkuje liczby z wąskiego zakresu.
# Wejście: n, a potem n liczb całkowitych różniących się najwyżej o milion.
# Wyjście: posortowane liczby w jednym wierszu.
import sys
from itertools import accumulate


def counting_sort(values: list[int]) -> list[int]:
    if not values:
        return []
    # Po odjęciu minimum także liczby ujemne są poprawnymi indeksami.
    minimum = min(values)
    counts = [0] * (max(values) - minimum + 1)
    for value in values:
        counts[value - minimum] += 1

    # Blok danej wartości zaczyna się za wszystkimi mniejszymi.
    positions = list(accumulate(counts, initial=0))

    # Bloki wypełniamy od lewej, więc równe klucze zachowują kolejność.
    result = [0] * len(values)
    for value in values:
        result[positions[value - minimum]] = value
        positions[value - minimum] += 1
    return result


def main() -> None:
    count, *numbers = map(int, sys.stdin.read().split())
    print(*counting_sort(numbers[:count]))


if __name__ == "__main__":
    main()
