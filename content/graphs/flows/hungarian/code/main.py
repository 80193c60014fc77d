# Metoda węgierska: najtańszy przydział różnych kolumn do wierszy tabeli.
# Wejście: n i m (n <= m), a potem n wierszy po m kosztów.
# Wyjście: najmniejszy koszt, a pod nim kolumny kolejnych wierszy.
import math
import sys

NONE = -1


def hungarian(costs: list[list[int]]) -> list[int]:
    """Zwraca kolumnę przydzieloną każdemu wierszowi."""
    n = len(costs)
    m = len(costs[0]) if costs else 0
    u = [0] * n
    v = [0] * m
    column_of_row = [NONE] * n
    row_of_column = [NONE] * m
    previous_rows = [NONE] * m

    def find_free_column(start_row: int) -> int:
        # Zapas nieodwiedzonej kolumny: jej najmniejszy koszt zredukowany
        # w odwiedzonych wierszach.
        slack = dict.fromkeys(range(m), math.inf)
        visited_columns: list[int] = []
        row = start_row
        while True:
            for j in slack:
                reduced_cost = costs[row][j] - u[row] - v[j]
                if reduced_cost < slack[j]:
                    slack[j] = reduced_cost
                    previous_rows[j] = row
            column = min(slack, key=slack.get)
            delta = slack.pop(column)
            # Zmiana potencjałów tworzy nowe zero i zachowuje zera w parach.
            u[start_row] += delta
            for j in visited_columns:
                u[row_of_column[j]] += delta
                v[j] -= delta
            for j in slack:
                slack[j] -= delta
            visited_columns.append(column)
            row = row_of_column[column]
            if row == NONE:
                return column

    for start_row in range(n):
        column = find_free_column(start_row)
        # Wiersze ze ścieżki biorą nowe kolumny i zwalniają dotychczasowe.
        while column != NONE:
            row = previous_rows[column]
            released_column = column_of_row[row]
            column_of_row[row] = column
            row_of_column[column] = row
            column = released_column
    return column_of_row


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    costs = [[next(numbers) for _ in range(m)] for _ in range(n)]

    columns = hungarian(costs)

    print(sum(costs[row][column] for row, column in enumerate(columns)))
    print(*columns)


if __name__ == "__main__":
    main()
