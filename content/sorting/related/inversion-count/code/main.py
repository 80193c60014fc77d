# Zliczanie inwersji: liczy pary, w których większa liczba stoi wcześniej.
# Wejście: n, a potem n liczb całkowitych.
# Wyjście: liczba inwersji.
import sys


def count_inversions(values: list[int]) -> int:
    # Sortujemy kopię, żeby nie zmienić danych.
    return sort_and_count(values.copy(), [0] * len(values), 0, len(values))


def sort_and_count(
    values: list[int], buffer: list[int], start: int, end: int
) -> int:
    """Sortuje fragment [start, end) i zwraca liczbę jego inwersji."""
    if end - start < 2:
        return 0
    middle = (start + end) // 2
    inversions = sort_and_count(values, buffer, start, middle)
    inversions += sort_and_count(values, buffer, middle, end)

    buffer[start:end] = values[start:end]
    i, j = start, middle
    for k in range(start, end):
        if i < middle and (j == end or buffer[i] <= buffer[j]):
            values[k] = buffer[i]
            i += 1
        else:
            values[k] = buffer[j]
            j += 1
            # Cała reszta lewej połowy jest większa od tego elementu.
            inversions += middle - i
    return inversions


def main() -> None:
    count, *numbers = map(int, sys.stdin.read().split())
    print(count_inversions(numbers[:count]))


if __name__ == "__main__":
    main()
