# Wyszukiwanie wykładnicze: podwaja skoki, a potem połowi ostatni z nich.
# Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
# Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
import sys
from bisect import bisect_left


def exponential_search(values: list[int], key: int) -> int:
    left = right = 0
    # Sprawdzamy indeksy 0, 1, 3, 7, ... Elementy przed left są za małe.
    while right < len(values) and values[right] < key:
        left = right + 1
        right = 2 * right + 1
    # Ostatni skok mógł wyjść poza tablicę.
    right = min(right, len(values))
    index = bisect_left(values, key, left, right)
    return index if index < len(values) and values[index] == key else -1


def main() -> None:
    count, query_count, *numbers = map(int, sys.stdin.read().split())
    values = numbers[:count]
    for key in numbers[count : count + query_count]:
        print(exponential_search(values, key))


if __name__ == "__main__":
    main()
