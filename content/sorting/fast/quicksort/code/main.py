# Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.
import sys


def quicksort(values: list[int], left: int, right: int) -> None:
    """Sortuje fragment od left do right włącznie."""
    # Krótszą część sortuje rekurencja, a dłuższą pętla:
    # dzięki temu stos ma głębokość O(log n).
    while left < right:
        split = partition(values, left, right)
        if split - left < right - split:
            quicksort(values, left, split)
            left = split + 1
        else:
            quicksort(values, split + 1, right)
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


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    values = [next(numbers) for _ in range(count)]
    quicksort(values, 0, count - 1)
    print(*values)


if __name__ == "__main__":
    main()
