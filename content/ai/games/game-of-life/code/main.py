# Gra w życie: oblicza kolejne pokolenia na planszy o sklejonych brzegach.
# Wejście: n, m, liczba pokoleń t, a potem n wierszy (# żywa, . martwa).
# Wyjście: plansza po t pokoleniach.
import sys

ALIVE = "#"
DEAD = "."
OFFSETS = [(dr, dc) for dr in (-1, 0, 1) for dc in (-1, 0, 1) if dr or dc]


def count_neighbors(board: list[str], row: int, column: int) -> int:
    n = len(board)
    m = len(board[0])
    # W Pythonie -1 % n daje n - 1, więc sama reszta skleja brzegi.
    return sum(
        board[(row + dr) % n][(column + dc) % m] == ALIVE for dr, dc in OFFSETS
    )


def compute_next_state(board: list[str], row: int, column: int) -> str:
    neighbor_count = count_neighbors(board, row, column)
    if neighbor_count == 3:
        return ALIVE
    if neighbor_count == 2:
        return board[row][column]
    return DEAD


def simulate_life(board: list[str], generation_count: int) -> list[str]:
    rows = range(len(board))
    columns = range(len(board[0]))
    for _ in range(generation_count):
        # Nowa plansza zastępuje starą dopiero wtedy, gdy jest cała gotowa.
        board = [
            "".join(compute_next_state(board, r, c) for c in columns)
            for r in rows
        ]
    return board


def main() -> None:
    _, _, generation_count, *board = sys.stdin.read().split()
    print("\n".join(simulate_life(board, int(generation_count))))


if __name__ == "__main__":
    main()
