# Algorytm Strassena: mnoży dwie macierze kwadratowe liczb całkowitych.
# Wejście: n, a potem n wierszy macierzy A i n wierszy macierzy B.
# Wyjście: n wierszy iloczynu AB.
import sys

Matrix = list[list[int]]

# Bloki o takim lub mniejszym boku taniej jest mnożyć z definicji.
THRESHOLD = 16


def add_blocks(a: Matrix, b: Matrix) -> Matrix:
    return [[x + y for x, y in zip(*rows)] for rows in zip(a, b)]


def subtract_blocks(a: Matrix, b: Matrix) -> Matrix:
    return [[x - y for x, y in zip(*rows)] for rows in zip(a, b)]


def multiply_naive(a: Matrix, b: Matrix) -> Matrix:
    columns = list(zip(*b))
    return [
        [sum(x * y for x, y in zip(row, column)) for column in columns]
        for row in a
    ]


def copy_block(matrix: Matrix, top: int, left: int, size: int) -> Matrix:
    """Część bloku wystającą poza macierz wypełnia zerami."""
    block = [[0] * size for _ in range(size)]
    for i, row in enumerate(matrix[top : top + size]):
        values = row[left : left + size]
        block[i][: len(values)] = values
    return block


def split_blocks(matrix: Matrix) -> list[Matrix]:
    half = len(matrix) // 2
    corners = [(0, 0), (0, half), (half, 0), (half, half)]
    return [copy_block(matrix, top, left, half) for top, left in corners]


def join_blocks(c11: Matrix, c12: Matrix, c21: Matrix, c22: Matrix) -> Matrix:
    return [left + right for left, right in zip(c11 + c21, c12 + c22)]


def multiply_blocks(a: Matrix, b: Matrix) -> Matrix:
    """Bok obu macierzy musi być potęgą dwójki."""
    if len(a) <= THRESHOLD:
        return multiply_naive(a, b)
    a11, a12, a21, a22 = split_blocks(a)
    b11, b12, b21, b22 = split_blocks(b)

    m1 = multiply_blocks(add_blocks(a11, a22), add_blocks(b11, b22))
    m2 = multiply_blocks(add_blocks(a21, a22), b11)
    m3 = multiply_blocks(a11, subtract_blocks(b12, b22))
    m4 = multiply_blocks(a22, subtract_blocks(b21, b11))
    m5 = multiply_blocks(add_blocks(a11, a12), b22)
    m6 = multiply_blocks(subtract_blocks(a21, a11), add_blocks(b11, b12))
    m7 = multiply_blocks(subtract_blocks(a12, a22), add_blocks(b21, b22))

    c11 = add_blocks(subtract_blocks(add_blocks(m1, m4), m5), m7)
    c12 = add_blocks(m3, m5)
    c21 = add_blocks(m2, m4)
    c22 = add_blocks(subtract_blocks(m1, m2), add_blocks(m3, m6))
    return join_blocks(c11, c12, c21, c22)


def strassen(a: Matrix, b: Matrix) -> Matrix:
    # Dopisane zera nie zmieniają lewego górnego rogu iloczynu.
    size = 1
    while size < len(a):
        size *= 2
    padded_a = copy_block(a, 0, 0, size)
    padded_b = copy_block(b, 0, 0, size)
    return copy_block(multiply_blocks(padded_a, padded_b), 0, 0, len(a))


def main() -> None:
    n, *values = map(int, sys.stdin.read().split())
    rows = [values[i * n : (i + 1) * n] for i in range(2 * n)]
    for row in strassen(rows[:n], rows[n:]):
        print(*row)


if __name__ == "__main__":
    main()
