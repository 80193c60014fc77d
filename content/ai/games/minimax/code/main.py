# Minimaks z cięciami alfa-beta: rozwiązuje pozycje w kółku i krzyżyku.
# Wejście: q, a potem q plansz, każda jako dziewięć znaków X, O lub kropek.
# Wyjście: dla każdej planszy wartość pozycji i najlepsze pole albo -1.
from typing import NamedTuple

EMPTY = "."
# Wyniki to -1, 0 i 1, więc dwójka zastępuje nieskończoność.
INFINITE_VALUE = 2
LINES = (
    (0, 1, 2),
    (3, 4, 5),
    (6, 7, 8),
    (0, 3, 6),
    (1, 4, 7),
    (2, 5, 8),
    (0, 4, 8),
    (2, 4, 6),
)


class Choice(NamedTuple):
    value: int
    cell: int


def evaluate_board(board: list[str]) -> int:
    for a, b, c in LINES:
        if board[a] == board[b] == board[c] != EMPTY:
            return 1 if board[a] == "X" else -1
    return 0


def minimax(
    board: list[str], is_max_turn: bool, alpha: int, beta: int
) -> Choice:
    score = evaluate_board(board)
    if score != 0 or EMPTY not in board:
        return Choice(score, -1)
    best = Choice(-INFINITE_VALUE if is_max_turn else INFINITE_VALUE, -1)
    for cell, mark in enumerate(board):
        if mark != EMPTY:
            continue
        board[cell] = "X" if is_max_turn else "O"
        value = minimax(board, not is_max_turn, alpha, beta).value
        board[cell] = EMPTY
        # Nierówności są ostre, bo równy wynik może być tylko ograniczeniem.
        if is_max_turn and value > best.value:
            best = Choice(value, cell)
            alpha = max(alpha, value)
        elif not is_max_turn and value < best.value:
            best = Choice(value, cell)
            beta = min(beta, value)
        # Cięcie: przeciwnik ma wyżej co najmniej równie dobry ruch.
        if alpha >= beta:
            break
    return best


def main() -> None:
    for _ in range(int(input())):
        board = list(input().strip())
        is_max_turn = board.count(EMPTY) % 2 == 1
        best = minimax(board, is_max_turn, -INFINITE_VALUE, INFINITE_VALUE)
        print(best.value, best.cell)


if __name__ == "__main__":
    main()
