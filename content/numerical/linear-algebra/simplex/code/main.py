# Algorytm sympleks: maksymalizuje cx przy warunkach Ax <= b oraz x >= 0.
# Wejście: n i m, potem n współczynników c oraz m wierszy macierzy [A | b].
# Wyjście: maksimum i wartości zmiennych albo BRAK, albo INF.
import sys
from dataclasses import dataclass, field
from enum import Enum, auto

EPSILON = 1e-9


class Status(Enum):
    OPTIMAL = auto()
    INFEASIBLE = auto()
    UNBOUNDED = auto()


@dataclass
class Solution:
    status: Status
    value: float = 0.0
    x: list[float] = field(default_factory=list)


class Tableau:
    """Ostatni wiersz opisuje cel, a ostatnia kolumna prawe strony."""

    def __init__(
        self, a: list[list[float]], b: list[float], c: list[float]
    ) -> None:
        n, m = len(c), len(b)
        self.basis = list(range(n, n + m))
        self.rows = [row + [0.0] * m + [bound] for row, bound in zip(a, b)]
        for row, variable in zip(self.rows, self.basis):
            row[variable] = 1.0
        self.rows.append([-value for value in c] + [0.0] * (m + 1))

    def make_feasible(self) -> bool:
        """Usuwa ujemne prawe strony, o ile warunki nie są sprzeczne."""
        while (row := self._find_infeasible_row()) is not None:
            column = self._find_negative_column(row)
            if column is None:
                return False
            self._apply_pivot(row, column)
        return True

    def maximize_objective(self) -> bool:
        """Dochodzi do optimum, o ile funkcja celu jest ograniczona."""
        objective_row = len(self.basis)
        while (column := self._find_negative_column(objective_row)) is not None:
            row = self._find_leaving_row(column)
            if row is None:
                return False
            self._apply_pivot(row, column)
        return True

    def _find_negative_column(self, row: int) -> int | None:
        entries = enumerate(self.rows[row][:-1])
        return next((j for j, value in entries if value < -EPSILON), None)

    def _find_infeasible_row(self) -> int | None:
        constraints = enumerate(self.rows[:-1])
        candidates = [i for i, row in constraints if row[-1] < -EPSILON]
        return self._choose_by_bland(candidates)

    def _find_leaving_row(self, column: int) -> int | None:
        ratios = {
            i: row[-1] / row[column]
            for i, row in enumerate(self.rows[:-1])
            if row[column] > EPSILON
        }
        limit = min(ratios.values(), default=0.0) + EPSILON
        return self._choose_by_bland([i for i in ratios if ratios[i] <= limit])

    def _choose_by_bland(self, candidates: list[int]) -> int | None:
        # Reguła Blanda: najmniejszy numer zmiennej chroni przed zapętleniem.
        return min(candidates, key=lambda i: self.basis[i], default=None)

    def _apply_pivot(self, row: int, column: int) -> None:
        pivot = self.rows[row][column]
        pivot_row = [value / pivot for value in self.rows[row]]
        self.rows = [
            [x - values[column] * y for x, y in zip(values, pivot_row)]
            for values in self.rows
        ]
        self.rows[row] = pivot_row
        self.basis[row] = column


def simplex(a: list[list[float]], b: list[float], c: list[float]) -> Solution:
    tableau = Tableau(a, b, c)
    if not tableau.make_feasible():
        return Solution(Status.INFEASIBLE)
    if not tableau.maximize_objective():
        return Solution(Status.UNBOUNDED)
    x = [0.0] * len(c)
    for variable, row in zip(tableau.basis, tableau.rows):
        if variable < len(c):
            x[variable] = row[-1]
    return Solution(Status.OPTIMAL, tableau.rows[-1][-1], x)


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    n = int(next(tokens))
    m = int(next(tokens))
    c = [float(next(tokens)) for _ in range(n)]
    rows = [[float(next(tokens)) for _ in range(n + 1)] for _ in range(m)]
    solution = simplex([row[:n] for row in rows], [row[n] for row in rows], c)
    if solution.status is Status.OPTIMAL:
        print(f"{solution.value:.6f}")
        print(*(f"{value:.6f}" for value in solution.x))
    else:
        print("BRAK" if solution.status is Status.INFEASIBLE else "INF")


if __name__ == "__main__":
    main()
