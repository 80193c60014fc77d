# Nieograniczony problem plecakowy: przedmioty mogą się powtarzać.
# Wejście: n i pojemność W, a potem n par: dodatnia waga i wartość.
# Wyjście: największa wartość, a pod nią liczby sztuk kolejnych rodzajów.
import sys
from typing import NamedTuple


class Item(NamedTuple):
    weight: int
    value: int


def solve_unbounded_knapsack(
    items: list[Item], capacity: int
) -> tuple[int, list[int]]:
    """Zwraca największą wartość i liczbę sztuk każdego rodzaju."""
    best = [0] * (capacity + 1)
    # Rodzaj ostatniej sztuki w najlepszym zestawie dla każdej pojemności.
    last_item: list[int | None] = [None] * (capacity + 1)
    for c in range(1, capacity + 1):
        for i, (weight, value) in enumerate(items):
            # Mniejszy zestaw może już zawierać ten sam rodzaj.
            if weight <= c and best[c - weight] + value > best[c]:
                best[c] = best[c - weight] + value
                last_item[c] = i

    quantities = [0] * len(items)
    remaining = capacity
    while (index := last_item[remaining]) is not None:
        quantities[index] += 1
        remaining -= items[index].weight
    return best[capacity], quantities


def main() -> None:
    count, capacity, *numbers = map(int, sys.stdin.read().split())
    items = [Item(numbers[2 * i], numbers[2 * i + 1]) for i in range(count)]
    value, quantities = solve_unbounded_knapsack(items, capacity)
    print(value)
    print(*quantities)


if __name__ == "__main__":
    main()
