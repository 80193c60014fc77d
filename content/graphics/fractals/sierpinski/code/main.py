# Trójkąt i dywan Sierpińskiego: maluje fraktal na kwadratowej planszy.
# Wejście: litera T (trójkąt) albo D (dywan) i stopień n.
# Wyjście: plansza, na której # to kratka zamalowana, a kropka to pusta.
import sys
from itertools import product

Board = list[list[str]]


def fill_triangle(board: Board, row: int, column: int, size: int) -> None:
    """Bok musi być potęgą dwójki. Prawa górna ćwiartka zostaje pusta."""
    if size == 1:
        board[row][column] = "#"
        return
    half = size // 2
    fill_triangle(board, row, column, half)
    fill_triangle(board, row + half, column, half)
    fill_triangle(board, row + half, column + half, half)


def fill_carpet(board: Board, row: int, column: int, size: int) -> None:
    """Bok musi być potęgą trójki. Środkowy kwadrat zostaje pusty."""
    if size == 1:
        board[row][column] = "#"
        return
    third = size // 3
    for i, j in product(range(3), repeat=2):
        if (i, j) != (1, 1):
            fill_carpet(board, row + i * third, column + j * third, third)


def main() -> None:
    shape, level = sys.stdin.read().split()
    base, fill_shape = (2, fill_triangle) if shape == "T" else (3, fill_carpet)
    size = base ** int(level)
    board = [["."] * size for _ in range(size)]
    fill_shape(board, 0, 0, size)
    for line in board:
        print("".join(line))


if __name__ == "__main__":
    main()
