# Sortowanie przez wybieranie: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.
import sys


def selection_sort(values: list[int]) -> None:
    # Przed indeksem i stoją najmniejsze elementy, już uporządkowane.
    for i in range(len(values) - 1):
        min_index = i
        for j in range(i + 1, len(values)):
            if values[j] < values[min_index]:
                min_index = j
        # Minimum znamy dopiero po obejrzeniu całej reszty tablicy.
        if min_index != i:
            values[i], values[min_index] = values[min_index], values[i]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    values = [next(numbers) for _ in range(count)]
    selection_sort(values)
    print(*values)


if __name__ == "__main__":
    main()
