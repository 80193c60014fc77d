# Wyszukiwanie binarne: znajduje klucz w posortowanej tablicy.
# Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
# Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
import sys


def binary_search(values: list[int], key: int) -> int:
    left, right = 0, len(values)
    # Elementy przed left są mniejsze od klucza, a od right wzwyż nie są.
    while left < right:
        middle = (left + right) // 2
        if values[middle] < key:
            left = middle + 1
        else:
            right = middle
    return left if left < len(values) and values[left] == key else -1


def main() -> None:
    count, query_count, *numbers = map(int, sys.stdin.read().split())
    values = numbers[:count]
    for key in numbers[count : count + query_count]:
        print(binary_search(values, key))


if __name__ == "__main__":
    main()
