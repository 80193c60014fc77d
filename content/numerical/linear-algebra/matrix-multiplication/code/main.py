# Mnożenie macierzy: oblicza iloczyn dwóch macierzy liczb całkowitych.
# Wejście: n, m, p, potem wierszami macierze A (n x m) i B (m x p).
# Wyjście: iloczyn AB, n wierszy po p liczb.
import sys
from itertools import islice

Matrix = list[list[int]]


def multiply_matrices(a: Matrix, b: Matrix) -> Matrix:
    # Kolumny B wyznaczamy raz, bo potrzebuje ich każdy wiersz A.
    columns = list(zip(*b))
    return [
        [sum(x * y for x, y in zip(row, column)) for column in columns]
        for row in a
    ]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m, p = islice(numbers, 3)
    a = [list(islice(numbers, m)) for _ in range(n)]
    b = [list(islice(numbers, p)) for _ in range(m)]
    for row in multiply_matrices(a, b):
        print(*row)


if __name__ == "__main__":
    main()
