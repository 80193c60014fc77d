# Algorytm A*: najtańsza trasa z S do M na planszy (# to ściana, ~ to bagno).
# Wejście: wysokość i szerokość planszy, a potem jej wiersze.
# Wyjście: koszt i kolejne pola trasy (wiersz, kolumna) albo BRAK.
import heapq
import sys
from collections.abc import Iterator

SWAMP_COST = 3

Cell = tuple[int, int]


def a_star(
    board: list[str], source: Cell, target: Cell
) -> tuple[int, list[Cell]] | None:
    """Zwraca koszt i pola trasy albo None, gdy cel jest nieosiągalny."""
    costs = {source: 0}
    previous: dict[Cell, Cell] = {}
    # Wpis to (f, h, pole): przy równych f wygrywa pole bliższe celu.
    estimate = estimate_cost(source, target)
    queue = [(estimate, estimate, source)]
    while queue:
        f, h, u = heapq.heappop(queue)
        if u == target:
            return costs[u], restore_path(previous, target)
        # Nieaktualny wpis: znamy już tańsze dojście do tego pola.
        if f > costs[u] + h:
            continue
        for v, weight in generate_moves(board, u):
            candidate = costs[u] + weight
            if v not in costs or candidate < costs[v]:
                costs[v] = candidate
                previous[v] = u
                estimate = estimate_cost(v, target)
                heapq.heappush(queue, (candidate + estimate, estimate, v))
    return None


def estimate_cost(cell: Cell, target: Cell) -> int:
    """Odległość Manhattan nie zawyża, bo krok kosztuje co najmniej 1."""
    return abs(cell[0] - target[0]) + abs(cell[1] - target[1])


def generate_moves(board: list[str], cell: Cell) -> Iterator[tuple[Cell, int]]:
    for dy, dx in (-1, 0), (0, -1), (0, 1), (1, 0):
        y, x = cell[0] + dy, cell[1] + dx
        is_inside = 0 <= y < len(board) and 0 <= x < len(board[y])
        if is_inside and board[y][x] != "#":
            yield (y, x), SWAMP_COST if board[y][x] == "~" else 1


def restore_path(previous: dict[Cell, Cell], target: Cell) -> list[Cell]:
    path = [target]
    while path[-1] in previous:
        path.append(previous[path[-1]])
    return path[::-1]


def find_cell(board: list[str], symbol: str) -> Cell:
    return divmod("".join(board).index(symbol), len(board[0]))


def main() -> None:
    _height, _width, *board = sys.stdin.read().split()

    route = a_star(board, find_cell(board, "S"), find_cell(board, "M"))

    if route is None:
        print("BRAK")
        return
    cost, path = route
    print(cost)
    for y, x in path:
        print(y, x)


if __name__ == "__main__":
    main()
