# Sortowanie bąbelkowe: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.
import sys


def bubble_sort(values: list[int]) -> None:
    # Elementy za indeksem last stoją już na swoich miejscach.
    for last in range(len(values) - 1, 0, -1):
        swapped = False
        for i in range(last):
            # Ostra nierówność zachowuje kolejność równych elementów.
            if values[i] > values[i + 1]:
                values[i], values[i + 1] = values[i + 1], values[i]
                swapped = True
        if not swapped:
            break


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    values = [next(numbers) for _ in range(count)]
    bubble_sort(values)
    print(*values)


if __name__ == "__main__":
    main()
