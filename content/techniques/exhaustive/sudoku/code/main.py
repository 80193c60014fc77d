# Sudoku: nawroty z wyborem pola o najmniejszej liczbie kandydatów.
# Wejście: 81 znaków planszy; 0 albo kropka oznacza puste pole.
# Wyjście: dziewięć wierszy rozwiązania albo BRAK.
import sys


def get_units(cell: int) -> tuple[int, int, int]:
    """Zwraca wiersz, kolumnę i blok pola o numerze od 0 do 80."""
    row, column = divmod(cell, 9)
    return row, column, row // 3 * 3 + column // 3


def solve_sudoku(givens: list[int]) -> list[int] | None:
    board = [0] * 81
    # Bit numer x mówi, że cyfra x jest już użyta.
    row_masks = [0] * 9
    column_masks = [0] * 9
    block_masks = [0] * 9

    def list_candidates(cell: int) -> list[int]:
        row, column, block = get_units(cell)
        used = row_masks[row] | column_masks[column] | block_masks[block]
        return [digit for digit in range(1, 10) if not used & (1 << digit)]

    # Wpisuje cyfrę w puste pole, a wywołana ponownie ją wymazuje.
    def toggle_digit(cell: int, digit: int) -> None:
        row, column, block = get_units(cell)
        board[cell] = digit if board[cell] == 0 else 0
        row_masks[row] ^= 1 << digit
        column_masks[column] ^= 1 << digit
        block_masks[block] ^= 1 << digit

    def fill_board() -> bool:
        empty_cells = [cell for cell in range(81) if board[cell] == 0]
        if not empty_cells:
            return True
        # Pole bez kandydatów wygrywa i od razu wymusza nawrót.
        cell = min(empty_cells, key=lambda cell: len(list_candidates(cell)))
        for digit in list_candidates(cell):
            toggle_digit(cell, digit)
            if fill_board():
                return True
            toggle_digit(cell, digit)
        return False

    # Podane cyfry też mogą być ze sobą sprzeczne.
    for cell, digit in enumerate(givens):
        if digit == 0:
            continue
        if digit not in list_candidates(cell):
            return None
        toggle_digit(cell, digit)
    return board if fill_board() else None


def main() -> None:
    symbols = "".join(sys.stdin.read().split()).replace(".", "0")
    solution = solve_sudoku([int(symbol) for symbol in symbols])
    if solution is None:
        print("BRAK")
        return
    for start in range(0, 81, 9):
        print(*solution[start : start + 9], sep="")


if __name__ == "__main__":
    main()
