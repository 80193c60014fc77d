# Wieże Hanoi: przenosi wieżę ze słupka A na C w najmniejszej liczbie ruchów.
# Wejście: liczba krążków n.
# Wyjście: ruchy (krążek, skąd, dokąd), a na końcu ich liczba.
from collections.abc import Callable

MoveHandler = Callable[[int, str, str], None]


def solve_hanoi(
    n: int, source: str, target: str, auxiliary: str, on_move: MoveHandler
) -> int:
    """Przekazuje kolejne ruchy do on_move i zwraca ich liczbę."""
    if n == 0:
        return 0
    before = solve_hanoi(n - 1, source, auxiliary, target, on_move)
    # Mniejsze krążki leżą na słupku pomocniczym, więc ruch jest dozwolony.
    on_move(n, source, target)
    after = solve_hanoi(n - 1, auxiliary, target, source, on_move)
    return before + 1 + after


def main() -> None:
    n = int(input())
    move_count = solve_hanoi(n, "A", "C", "B", on_move=print)
    print(move_count)


if __name__ == "__main__":
    main()
