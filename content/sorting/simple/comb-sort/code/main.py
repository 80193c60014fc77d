# Sortowanie grzebieniowe: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.
import sys


def comb_sort(values: list[int]) -> None:
    gap = len(values)
    swapped = True
    # Porządek potwierdza dopiero przebieg z odstępem 1 i bez zamian.
    while gap > 1 or swapped:
        # Dzielimy odstęp przez 1,3, ale nie schodzimy poniżej 1.
        gap = max(1, gap * 10 // 13)
        swapped = False
        for i in range(len(values) - gap):
            if values[i] > values[i + gap]:
                values[i], values[i + gap] = values[i + gap], values[i]
                swapped = True


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    values = [next(numbers) for _ in range(count)]
    comb_sort(values)
    print(*values)


if __name__ == "__main__":
    main()
