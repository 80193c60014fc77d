# Sortowanie koktajlowe: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.
import sys


def cocktail_sort(values: list[int]) -> None:
    # Elementy spoza zakresu od left do right są już na swoich miejscach.
    left = 0
    right = len(values) - 1
    while left < right:
        last_swap = left
        for i in range(left, right):
            if values[i] > values[i + 1]:
                values[i], values[i + 1] = values[i + 1], values[i]
                last_swap = i
        # Za ostatnią zamianą wszystko jest uporządkowane.
        right = last_swap

        for i in range(right, left, -1):
            if values[i - 1] > values[i]:
                values[i - 1], values[i] = values[i], values[i - 1]
                last_swap = i
        # Po przebiegu bez zamian granice się spotykają.
        left = last_swap


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    values = [next(numbers) for _ in range(count)]
    cocktail_sort(values)
    print(*values)


if __name__ == "__main__":
    main()
