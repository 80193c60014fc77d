# Sortowanie przez wstawianie: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.
import sys


def insertion_sort(values: list[int]) -> None:
    # Elementy przed indeksem i są uporządkowane między sobą.
    for i in range(1, len(values)):
        key = values[i]
        j = i
        # Ustępują tylko większe elementy, więc równe zachowują kolejność.
        while j > 0 and values[j - 1] > key:
            values[j] = values[j - 1]
            j -= 1
        values[j] = key


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    values = [next(numbers) for _ in range(count)]
    insertion_sort(values)
    print(*values)


if __name__ == "__main__":
    main()
