# Minimum i maksimum: znajduje oba naraz, porównując liczby parami.
# Wejście: n >= 1, a potem n liczb.
# Wyjście: minimum i maksimum z pętli, a pod nimi z rekurencji.
import sys


def find_min_max(values: list[int]) -> tuple[int, int]:
    # Zaczynamy tak, żeby reszta tablicy dzieliła się na pełne pary.
    if len(values) % 2 == 0:
        minimum, maximum = order_pair(values[0], values[1])
        start = 2
    else:
        minimum = maximum = values[0]
        start = 1
    for i in range(start, len(values), 2):
        smaller, larger = order_pair(values[i], values[i + 1])
        # Jedna para może poprawić obie wartości naraz.
        if smaller < minimum:
            minimum = smaller
        if larger > maximum:
            maximum = larger
    return minimum, maximum


def find_min_max_recursive(
    values: list[int], left: int, right: int
) -> tuple[int, int]:
    """Przeszukuje fragment od left do right włącznie."""
    if left == right:
        return values[left], values[left]
    # Tu powstaje oszczędność: para kosztuje jedno porównanie, nie dwa.
    if left + 1 == right:
        return order_pair(values[left], values[right])
    middle = (left + right) // 2
    left_min, left_max = find_min_max_recursive(values, left, middle)
    right_min, right_max = find_min_max_recursive(values, middle + 1, right)
    return min(left_min, right_min), max(left_max, right_max)


def order_pair(first: int, second: int) -> tuple[int, int]:
    return (first, second) if first < second else (second, first)


def main() -> None:
    count, *numbers = map(int, sys.stdin.read().split())
    values = numbers[:count]
    print(*find_min_max(values))
    print(*find_min_max_recursive(values, 0, count - 1))


if __name__ == "__main__":
    main()
