# Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.
import sys


def quicksort(values: list[int], seed: int) -> None:
    # Tasowanie burzy układy danych, które dawałyby nierówne podziały.
    shuffle_values(values, seed)
    sort_range(values, 0, len(values) - 1)


def sort_range(values: list[int], left: int, right: int) -> None:
    """Sortuje fragment od left do right włącznie."""
    # Krótszą część sortuje rekurencja, a dłuższą pętla:
    # dzięki temu stos ma głębokość O(log n).
    while left < right:
        split = partition(values, left, right)
        if split - left < right - split:
            sort_range(values, left, split)
            left = split + 1
        else:
            sort_range(values, split + 1, right)
            right = split


def partition(values: list[int], left: int, right: int) -> int:
    """Podział Hoare'a. Zwraca indeks, na którym kończy się lewa część."""
    # Środek zaokrąglony w dół gwarantuje dwie niepuste części.
    pivot = values[(left + right) // 2]
    i, j = left, right
    while True:
        # Oba indeksy stają też na elementach równych osiowemu,
        # więc powtórzenia rozkładają się na obie części.
        while values[i] < pivot:
            i += 1
        while values[j] > pivot:
            j -= 1
        if i >= j:
            return j
        values[i], values[j] = values[j], values[i]
        i += 1
        j -= 1


def shuffle_values(values: list[int], seed: int) -> None:
    """Tasowanie Fishera-Yatesa z generatorem Lehmera; 0 < seed < 2^31 - 1."""
    state = seed
    for i in range(len(values) - 1, 0, -1):
        state = state * 48271 % 2147483647
        j = state % (i + 1)
        values[i], values[j] = values[j], values[i]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    values = [next(numbers) for _ in range(count)]
    quicksort(values, seed=1)
    print(*values)


if __name__ == "__main__":
    main()
