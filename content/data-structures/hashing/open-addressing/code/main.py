# Adresowanie otwarte z haszowaniem podwójnym: zbiór liczb całkowitych.
# Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
# Wyjście: TAK lub NIE dla każdego wyszukiwania.
import math
import sys

MIN_CAPACITY = 11
TOMBSTONE = object()


class OpenAddressingSet:
    def __init__(self) -> None:
        # Komórka zawiera klucz, TOMBSTONE albo None, gdy jest pusta.
        self._cells: list[object] = [None] * MIN_CAPACITY
        self._used_count = 0  # klucze razem z nagrobkami

    def __contains__(self, key: int) -> bool:
        return self._find_index(key) is not None

    def insert(self, key: int) -> None:
        if key in self:
            return
        self._place_key(key)
        if 2 * self._used_count > len(self._cells):
            self._rebuild_table()

    def remove(self, key: int) -> None:
        index = self._find_index(key)
        if index is not None:
            self._cells[index] = TOMBSTONE

    def _get_next_index(self, index: int, key: int) -> int:
        # Liczba m jest pierwsza, więc każdy krok obchodzi całą tablicę.
        m = len(self._cells)
        step = 1 + key % (m - 1)
        return (index + step) % m

    def _find_index(self, key: int) -> int | None:
        # Pętla się skończy, bo ponad połowa komórek jest pusta.
        index = key % len(self._cells)
        while self._cells[index] is not None:
            if self._cells[index] == key:
                return index
            index = self._get_next_index(index, key)
        return None

    def _place_key(self, key: int) -> None:
        index = key % len(self._cells)
        while isinstance(self._cells[index], int):
            index = self._get_next_index(index, key)
        if self._cells[index] is None:
            self._used_count += 1
        self._cells[index] = key

    def _rebuild_table(self) -> None:
        keys = [cell for cell in self._cells if isinstance(cell, int)]
        capacity = max(MIN_CAPACITY, 4 * len(keys))
        while not is_prime(capacity):
            capacity += 1
        self._cells = [None] * capacity
        self._used_count = 0
        for key in keys:
            self._place_key(key)


def is_prime(number: int) -> bool:
    divisors = range(2, math.isqrt(number) + 1)
    return number >= 2 and all(number % divisor != 0 for divisor in divisors)


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    keys = OpenAddressingSet()
    for _ in range(int(next(tokens))):
        command, key = next(tokens), int(next(tokens))
        if command == "+":
            keys.insert(key)
        elif command == "-":
            keys.remove(key)
        else:
            print("TAK" if key in keys else "NIE")


if __name__ == "__main__":
    main()
