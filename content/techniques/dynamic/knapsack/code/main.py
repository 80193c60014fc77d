# Dyskretny problem plecakowy: każdy przedmiot wolno wziąć najwyżej raz.
# Wejście: n i pojemność W, a potem n par: waga i wartość.
# Wyjście: największa wartość, a pod nią indeksy wybranych przedmiotów.
import sys
from typing import NamedTuple


class Item(NamedTuple):
    weight: int
    value: int


def solve_knapsack(items: list[Item], capacity: int) -> tuple[int, list[int]]:
    """Zwraca wartość najlepszego zestawu i indeksy jego przedmiotów."""
    best = [0] * (capacity + 1)
    # taken[i][c] mówi, czy przedmiot i poprawił wynik dla pojemności c.
    taken = [bytearray(capacity + 1) for _ in items]
    for i, (weight, value) in enumerate(items):
        # Malejąco: pola po lewej nie uwzględniają jeszcze tego przedmiotu.
        for c in range(capacity, weight - 1, -1):
            candidate = best[c - weight] + value
            if candidate > best[c]:
                best[c] = candidate
                taken[i][c] = True

    indexes = []
    remaining = capacity
    for i in reversed(range(len(items))):
        if taken[i][remaining]:
            indexes.append(i)
            remaining -= items[i].weight
    return best[capacity], indexes[::-1]


def main() -> None:
    count, capacity, *numbers = map(int, sys.stdin.read().split())
    items = [Item(numbers[2 * i], numbers[2 * i + 1]) for i in range(count)]
    value, indexes = solve_knapsack(items, capacity)
    print(value)
    print(*indexes)


if __name__ == "__main__":
    main()
