# Metoda podziału i ograniczeń: dyskretny problem plecakowy.
# Wejście: n i udźwig, a potem n par: waga i wartość.
# Wyjście: największa wartość, a pod nią numery wziętych przedmiotów.
import sys
from fractions import Fraction
from typing import NamedTuple


class Item(NamedTuple):
    id: int
    weight: int
    value: int


def compute_bound(items: list[Item], capacity: int, value: int) -> int:
    """Dopełnia plecak zachłannie, pozwalając przeciąć ostatni przedmiot."""
    for item in items:
        if item.weight > capacity:
            return value + capacity * item.value // item.weight
        capacity -= item.weight
        value += item.value
    return value


def branch_and_bound(items: list[Item], max_weight: int) -> list[Item]:
    # Ograniczenie jest poprawne tylko dla tej kolejności.
    items = sorted(
        items, key=lambda item: Fraction(item.value, item.weight), reverse=True
    )
    taken: list[Item] = []
    best_items: list[Item] = []
    best_value = 0

    def visit_node(i: int, capacity: int, value: int) -> None:
        nonlocal best_items, best_value
        if value > best_value:
            best_value = value
            best_items = taken.copy()
        # Ten warunek kończy też rekurencję po ostatnim przedmiocie.
        if compute_bound(items[i:], capacity, value) <= best_value:
            return
        item = items[i]
        if item.weight <= capacity:
            taken.append(item)
            visit_node(i + 1, capacity - item.weight, value + item.value)
            taken.pop()
        visit_node(i + 1, capacity, value)

    visit_node(0, max_weight, 0)
    return best_items


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, max_weight = next(numbers), next(numbers)
    items = [Item(i, next(numbers), next(numbers)) for i in range(n)]

    best_items = branch_and_bound(items, max_weight)

    print(sum(item.value for item in best_items))
    print(*sorted(item.id for item in best_items))


if __name__ == "__main__":
    main()
