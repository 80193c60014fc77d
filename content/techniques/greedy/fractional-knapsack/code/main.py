# Ciągły problem plecakowy: najcenniejszy ładunek z podzielnych towarów.
# Wejście: n i udźwig, a potem n par „waga wartość” (wagi dodatnie).
# Wyjście: wartość ładunku, a pod nią zabrane ilości kolejnych towarów.
import sys
from fractions import Fraction
from typing import NamedTuple


class Item(NamedTuple):
    weight: int
    value: int


def fill_fractional_knapsack(
    items: list[Item], capacity: int
) -> tuple[float, list[int]]:
    """Zwraca wartość ładunku i ilości towarów w kolejności z items."""
    # Typ Fraction porównuje ceny jednostkowe dokładnie, bez zaokrągleń.
    prices = [Fraction(item.value, item.weight) for item in items]
    order = sorted(range(len(items)), key=lambda i: prices[i], reverse=True)

    amounts = [0] * len(items)
    total_value = 0.0
    remaining = capacity
    for i in order:
        weight, value = items[i]
        # Pierwszy za ciężki towar dopełnia plecak, a dalsze dostają zero.
        amounts[i] = min(weight, remaining)
        total_value += value * amounts[i] / weight
        remaining -= amounts[i]
    return total_value, amounts


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    capacity = next(numbers)
    items = [Item(next(numbers), next(numbers)) for _ in range(count)]
    total_value, amounts = fill_fractional_knapsack(items, capacity)
    print(f"{total_value:.4f}")
    print(*amounts)


if __name__ == "__main__":
    main()
