# Optymalizacja otoczką wypukłą: skok kosztuje kwadrat długości plus c.
# Wejście: n (co najmniej 1) i c, a potem n rosnących położeń.
# Wyjście: najmniejszy koszt trasy z 0 do n - 1, a pod nim jej czujniki.
import sys
from collections import deque
from typing import NamedTuple


class Line(NamedTuple):
    slope: int
    intercept: int
    source: int

    def evaluate_at(self, x: int) -> int:
        return self.slope * x + self.intercept


def is_redundant(p: Line, q: Line, r: Line) -> bool:
    """Czy r wyprzedza q nie później, niż q wyprzedza p?"""
    left = (r.intercept - q.intercept) * (p.slope - q.slope)
    right = (q.intercept - p.intercept) * (q.slope - r.slope)
    return left <= right


class LowerEnvelope:
    def __init__(self) -> None:
        self._lines: deque[Line] = deque()

    def add_line(self, line: Line) -> None:
        """Nachylenia kolejnych prostych muszą maleć."""
        lines = self._lines
        while len(lines) >= 2 and is_redundant(lines[-2], lines[-1], line):
            lines.pop()
        lines.append(line)

    def find_lowest_line(self, x: int) -> Line:
        """Punkty kolejnych zapytań nie mogą maleć."""
        lines = self._lines
        while len(lines) >= 2:
            if lines[0].evaluate_at(x) < lines[1].evaluate_at(x):
                break
            lines.popleft()
        return lines[0]


def find_cheapest_route(
    positions: list[int], fixed_cost: int
) -> tuple[int, list[int]]:
    envelope = LowerEnvelope()
    senders = [0] * len(positions)
    cost = 0
    for i, x in enumerate(positions):
        if i > 0:
            lowest = envelope.find_lowest_line(x)
            cost = x * x + fixed_cost + lowest.evaluate_at(x)
            senders[i] = lowest.source
        envelope.add_line(Line(-2 * x, cost + x * x, i))

    sensors = [len(positions) - 1]
    while sensors[-1] != 0:
        sensors.append(senders[sensors[-1]])
    return cost, sensors[::-1]


def main() -> None:
    n, fixed_cost, *positions = map(int, sys.stdin.read().split())
    cost, sensors = find_cheapest_route(positions[:n], fixed_cost)
    print(cost)
    print(*sensors)


if __name__ == "__main__":
    main()
