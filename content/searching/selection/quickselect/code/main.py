# Algorytm Hoare'a: znajduje liczbę, która po posortowaniu ma indeks k.
# Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
# Wyjście: znaleziona liczba dla każdego k, w osobnym wierszu.
import sys


def quickselect(values: list[int], k: int, seed: int) -> int:
    """Przestawia tablicę. Losuje generatorem Lehmera; 0 < seed < 2^31 - 1."""
    state = seed
    left, right = 0, len(values)
    # Indeks k przez cały czas leży w [left, right).
    while True:
        state = state * 48271 % 2147483647
        pivot = values[left + state % (right - left)]
        equal_start, larger_start = partition_range(values, left, right, pivot)
        if k < equal_start:
            right = equal_start
        elif k >= larger_start:
            left = larger_start
        else:
            return pivot


def partition_range(
    values: list[int], left: int, right: int, pivot: int
) -> tuple[int, int]:
    """Dzieli [left, right) na liczby mniejsze od pivot, równe i większe."""
    equal_start, larger_start = left, right
    i = left
    while i < larger_start:
        if values[i] < pivot:
            values[i], values[equal_start] = values[equal_start], values[i]
            equal_start += 1
            i += 1
        elif values[i] > pivot:
            # Zamiana przynosi niezbadaną liczbę, więc i stoi w miejscu.
            larger_start -= 1
            values[i], values[larger_start] = values[larger_start], values[i]
        else:
            i += 1
    return equal_start, larger_start


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    query_count = next(numbers)
    values = [next(numbers) for _ in range(count)]
    for _ in range(query_count):
        print(quickselect(values, next(numbers), seed=1))


if __name__ == "__main__":
    main()
