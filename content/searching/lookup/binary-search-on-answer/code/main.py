# Wyszukiwanie binarne po wyniku: dobiera ładowność promu.
# Wejście: n i limit kursów k, a potem masy n kolejnych pojazdów.
# Wyjście: najmniejsza ładowność, przy której wystarcza k kursów.
import sys
from collections.abc import Callable


def binary_search_on_answer(
    left: int, right: int, is_feasible: Callable[[int], bool]
) -> int:
    """Zwraca najmniejszą liczbę z [left, right], która spełnia warunek.

    Warunek musi być monotoniczny i prawdziwy dla right.
    """
    while left < right:
        middle = (left + right) // 2
        if is_feasible(middle):
            right = middle
        else:
            left = middle + 1
    return left


def count_trips(weights: list[int], capacity: int) -> int:
    """Zakłada, że żadna masa nie przekracza capacity."""
    trip_count = 1
    load = 0
    for weight in weights:
        if load + weight > capacity:
            trip_count += 1
            load = 0
        load += weight
    return trip_count


def find_min_capacity(weights: list[int], trip_limit: int) -> int:
    return binary_search_on_answer(
        max(weights, default=0),
        sum(weights),
        lambda capacity: count_trips(weights, capacity) <= trip_limit,
    )


def main() -> None:
    count, trip_limit, *weights = map(int, sys.stdin.read().split())
    print(find_min_capacity(weights[:count], trip_limit))


if __name__ == "__main__":
    main()
