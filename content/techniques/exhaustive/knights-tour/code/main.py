# Trasa skoczka: przeszukiwanie z nawrotami i regułą Warnsdorffa.
# Wejście: bok szachownicy n (do 30), wiersz i kolumna startu.
# Wyjście: plansza z numerami kolejnych pól trasy albo BRAK.
import sys

Cell = tuple[int, int]

ROW_OFFSETS = (-2, -1, 1, 2, 2, 1, -1, -2)
COLUMN_OFFSETS = (1, 2, 2, 1, -1, -2, -2, -1)


def find_knights_tour(n: int, start: Cell) -> list[list[int]] | None:
    # Przy nieparzystym boku trasa musi się zacząć na kolorze rogów.
    if n % 2 == 1 and sum(start) % 2 == 1:
        return None
    board = [[0] * n for _ in range(n)]
    center = (n - 1) / 2

    def list_exits(cell: Cell) -> list[Cell]:
        exits = []
        for row_offset, column_offset in zip(ROW_OFFSETS, COLUMN_OFFSETS):
            row = cell[0] + row_offset
            column = cell[1] + column_offset
            if 0 <= row < n and 0 <= column < n and board[row][column] == 0:
                exits.append((row, column))
        return exits

    # Najpierw mniej wyjść, a przy remisie dalej od środka.
    def rank_move(cell: Cell) -> tuple[int, float]:
        row, column = cell
        squared_distance = (row - center) ** 2 + (column - center) ** 2
        return len(list_exits(cell)), -squared_distance

    def extend_tour(cell: Cell, step: int) -> bool:
        row, column = cell
        board[row][column] = step
        if step == n * n:
            return True
        for move in sorted(list_exits(cell), key=rank_move):
            if extend_tour(move, step + 1):
                return True
            # Na pole bez wyjść nie da się wskoczyć później.
            if not list_exits(move):
                break
        board[row][column] = 0
        return False

    return board if extend_tour(start, 1) else None


def main() -> None:
    n, row, column = map(int, sys.stdin.read().split())
    board = find_knights_tour(n, (row, column))
    if board is None:
        print("BRAK")
        return
    for numbers in board:
        print(*numbers)


if __name__ == "__main__":
    main()
