# Problem n hetmanów: zlicza ustawienia, przeszukując z nawrotami.
# Wejście: n (co najmniej 1).
# Wyjście: liczba rozwiązań, a pod nią pierwsze z nich albo BRAK.
from collections.abc import Iterator


def solve_queens(n: int) -> Iterator[list[int]]:
    """Podaje kolejne rozwiązania jako kolumny hetmanów."""
    queens = [0] * n
    used_columns = [False] * n
    # Przekątną wyznacza suma albo różnica współrzędnych pola.
    used_sums = [False] * (2 * n - 1)
    used_differences = [False] * (2 * n - 1)

    def place_queens(row: int) -> Iterator[list[int]]:
        if row == n:
            yield queens.copy()
            return
        for column in range(n):
            s = row + column
            d = row - column + n - 1
            if used_columns[column] or used_sums[s] or used_differences[d]:
                continue
            queens[row] = column
            used_columns[column] = used_sums[s] = used_differences[d] = True
            yield from place_queens(row + 1)
            # Nawrót: zwalniamy kolumnę i obie przekątne.
            used_columns[column] = used_sums[s] = used_differences[d] = False

    return place_queens(0)


def main() -> None:
    solutions = solve_queens(int(input()))
    first_solution = next(solutions, None)
    if first_solution is None:
        print(0)
        print("BRAK")
    else:
        print(1 + sum(1 for _ in solutions))
        print(*first_solution)


if __name__ == "__main__":
    main()
