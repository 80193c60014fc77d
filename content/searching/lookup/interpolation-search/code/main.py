# Wyszukiwanie interpolacyjne: szacuje indeks klucza z jego wartości.
# Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
# Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
import sys


def estimate_index(values: list[int], left: int, right: int, key: int) -> int:
    """Wymaga values[left] < key <= values[right]: nie dzieli przez zero."""
    # W serii kopii klucza wzór cofałby się tylko o jedną komórkę.
    if values[right - 1] == values[right] == key:
        return (left + right) // 2
    offset = key - values[left]
    span = values[right] - values[left]
    return left + offset * (right - left) // span


def interpolation_search(values: list[int], key: int) -> int:
    left, right = 0, len(values) - 1
    found = -1
    while left <= right and values[left] <= key <= values[right]:
        if values[left] == key:
            return left
        probe = estimate_index(values, left, right, key)
        # Po trafieniu szukamy jeszcze wcześniejszej kopii klucza.
        if values[probe] == key:
            found = probe
        if values[probe] < key:
            left = probe + 1
        else:
            right = probe - 1
    return found


def main() -> None:
    count, query_count, *numbers = map(int, sys.stdin.read().split())
    values = numbers[:count]
    for key in numbers[count : count + query_count]:
        print(interpolation_search(values, key))


if __name__ == "__main__":
    main()
