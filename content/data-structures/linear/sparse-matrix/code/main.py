# Macierz rzadka w formacie CSR: budowa, odczyt, zapis i mnożenie przez wektor.
# Wejście: n, m, t, t trójek i j v, u, u przypisań, wektor x, q oraz q par i j.
# Wyjście: trzy tablice CSR, iloczyn Ax i odczytane elementy.
import sys
from bisect import bisect_left
from itertools import accumulate, groupby, islice
from operator import attrgetter
from typing import NamedTuple


class Entry(NamedTuple):
    row: int
    column: int
    value: int


class SparseMatrix:
    def __init__(self, row_count: int, entries: list[Entry]) -> None:
        self.columns: list[int] = []
        self.values: list[int] = []
        row_lengths = [0] * row_count
        # Po sortowaniu wpisy dotyczące tej samej komórki sąsiadują ze sobą.
        groups = groupby(sorted(entries), key=attrgetter("row", "column"))
        for (row, column), group in groups:
            value = sum(entry.value for entry in group)
            if value != 0:
                self.columns.append(column)
                self.values.append(value)
                row_lengths[row] += 1
        # Wiersz i zajmuje indeksy [row_starts[i], row_starts[i + 1]).
        self.row_starts = list(accumulate(row_lengths, initial=0))

    def get_value(self, row: int, column: int) -> int:
        start, end = self.row_starts[row], self.row_starts[row + 1]
        k = bisect_left(self.columns, column, start, end)
        return self.values[k] if k < end and self.columns[k] == column else 0

    def set_value(self, row: int, column: int, value: int) -> None:
        """Wpisanie zera usuwa element z tablic."""
        start, end = self.row_starts[row], self.row_starts[row + 1]
        k = bisect_left(self.columns, column, start, end)
        is_stored = k < end and self.columns[k] == column
        if is_stored and value != 0:
            self.values[k] = value
        elif is_stored:
            del self.columns[k]
            del self.values[k]
            self._shift_rows_after(row, -1)
        elif value != 0:
            self.columns.insert(k, column)
            self.values.insert(k, value)
            self._shift_rows_after(row, 1)

    def multiply_vector(self, x: list[int]) -> list[int]:
        product = [0] * (len(self.row_starts) - 1)
        for row in range(len(product)):
            for k in range(self.row_starts[row], self.row_starts[row + 1]):
                product[row] += self.values[k] * x[self.columns[k]]
        return product

    def _shift_rows_after(self, row: int, offset: int) -> None:
        for i in range(row + 1, len(self.row_starts)):
            self.row_starts[i] += offset


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    row_count, column_count, entry_count = islice(numbers, 3)
    entries = [Entry(*islice(numbers, 3)) for _ in range(entry_count)]
    matrix = SparseMatrix(row_count, entries)
    for _ in range(next(numbers)):
        matrix.set_value(*islice(numbers, 3))
    x = list(islice(numbers, column_count))
    print(*matrix.row_starts)
    print(*matrix.columns)
    print(*matrix.values)
    print(*matrix.multiply_vector(x))
    for _ in range(next(numbers)):
        row, column = islice(numbers, 2)
        print(matrix.get_value(row, column))


if __name__ == "__main__":
    main()
