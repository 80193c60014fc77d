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


def binary_search_recursive(
    values: list[int], key: int, left: int, right: int
) -> int:
    """Niezbadany przedział to [left, right), na początku cała tablica."""
    if left == right:
        return left if left < len(values) and values[left] == key else -1
    middle = (left + right) // 2
    if values[middle] < key:
        return binary_search_recursive(values, key, middle + 1, right)
    return binary_search_recursive(values, key, left, middle)


def main() -> None:
    count, query_count, *numbers = map(int, sys.stdin.read().split())
    values = numbers[:count]
    for key in numbers[count : count + query_count]:
        index = binary_search(values, key)
        # Obie wersje muszą wskazać ten sam indeks.
        assert index == binary_search_recursive(values, key, 0, count)
        print(index)


if __name__ == "__main__":
    main()
