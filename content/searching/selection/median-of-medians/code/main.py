# Magiczne piątki: wybiera liczbę o indeksie k w kolejności niemalejącej.
# Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
# Wyjście: wybrana liczba dla każdego k, w osobnym wierszu.
import sys

GROUP_SIZE = 5


def select_by_medians(values: list[int], k: int) -> int:
    if len(values) <= GROUP_SIZE:
        return sorted(values)[k]
    pivot = find_median_of_medians(values)
    # Kopie elementu osiowego nie trafiają do żadnej z części.
    smaller = [value for value in values if value < pivot]
    larger = [value for value in values if value > pivot]
    if k < len(smaller):
        return select_by_medians(smaller, k)
    larger_start = len(values) - len(larger)
    if k >= larger_start:
        return select_by_medians(larger, k - larger_start)
    return pivot


def find_median_of_medians(values: list[int]) -> int:
    """Po każdej stronie wyniku leży najwyżej 7n/10 + 2 spośród n liczb."""
    medians = []
    for start in range(0, len(values), GROUP_SIZE):
        group = sorted(values[start : start + GROUP_SIZE])
        medians.append(group[len(group) // 2])
    # Sortowanie wszystkich median zepsułoby czas liniowy.
    return select_by_medians(medians, len(medians) // 2)


def main() -> None:
    count, query_count, *numbers = map(int, sys.stdin.read().split())
    values = numbers[:count]
    for k in numbers[count : count + query_count]:
        print(select_by_medians(values, k))


if __name__ == "__main__":
    main()
