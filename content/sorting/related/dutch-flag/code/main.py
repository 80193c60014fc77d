# Flaga holenderska: dzieli liczby na mniejsze od x, równe x i większe.
# Wejście: n i x, a potem n liczb.
# Wyjście: granice [l, r) liczb równych x, a pod nimi tablica po podziale.
import sys


def partition_dutch_flag(values: list[int], pivot: int) -> tuple[int, int]:
    # Mniejsze są przed left, równe w [left, i), a większe od right.
    left = 0
    i = 0
    right = len(values)
    while i < right:
        if values[i] < pivot:
            values[i], values[left] = values[left], values[i]
            left += 1
            i += 1
        elif values[i] > pivot:
            # Z prawej przychodzi element niezbadany, więc i nie rośnie.
            right -= 1
            values[i], values[right] = values[right], values[i]
        else:
            i += 1
    return left, right


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    pivot = next(numbers)
    values = [next(numbers) for _ in range(count)]
    left, right = partition_dutch_flag(values, pivot)
    print(left, right)
    print(*values)


if __name__ == "__main__":
    main()
