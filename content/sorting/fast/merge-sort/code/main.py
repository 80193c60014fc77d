# Sortowanie przez scalanie: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.
import sys


def merge_sort(values: list[int]) -> None:
    # Jeden bufor wystarcza wszystkim scaleniom.
    sort_range(values, [0] * len(values), 0, len(values) - 1)


def sort_range(
    values: list[int], buffer: list[int], left: int, right: int
) -> None:
    """Sortuje fragment od left do right włącznie."""
    if left >= right:
        return
    middle = (left + right) // 2
    sort_range(values, buffer, left, middle)
    sort_range(values, buffer, middle + 1, right)
    merge_halves(values, buffer, left, middle, right)


def merge_halves(
    values: list[int], buffer: list[int], left: int, middle: int, right: int
) -> None:
    buffer[left : right + 1] = values[left : right + 1]
    i, j, k = left, middle + 1, left
    while i <= middle and j <= right:
        # Przy remisie wygrywa lewa połowa: stąd stabilność.
        if buffer[i] <= buffer[j]:
            values[k] = buffer[i]
            i += 1
        else:
            values[k] = buffer[j]
            j += 1
        k += 1
    # Dopisujemy resztę lewej połowy. Reszta prawej już jest na miejscu.
    values[k:j] = buffer[i : middle + 1]


def main() -> None:
    count, *numbers = map(int, sys.stdin.read().split())
    values = numbers[:count]
    merge_sort(values)
    print(*values)


if __name__ == "__main__":
    main()
