# Sortowanie Shella: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.
import sys


def shell_sort(values: list[int]) -> None:
    # Odstępy Knutha: 1, 4, 13, 40... Dzielenie przez 3 cofa o jeden wyraz.
    gap = 1
    while gap < len(values) // 3:
        gap = 3 * gap + 1
    while gap >= 1:
        # Przed indeksem i każda grupa (co gap elementów) jest uporządkowana.
        for i in range(gap, len(values)):
            key = values[i]
            j = i
            while j >= gap and values[j - gap] > key:
                values[j] = values[j - gap]
                j -= gap
            values[j] = key
        gap //= 3


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    values = [next(numbers) for _ in range(count)]
    shell_sort(values)
    print(*values)


if __name__ == "__main__":
    main()
