# Przecięcie okręgów: znajduje punkty wspólne dwóch okręgów.
# Wejście: q, a potem q par okręgów (całkowite trójki x y r, r > 0).
# Wyjście: liczba punktów i ich współrzędne albo INF (ten sam okrąg).
import math
import sys
from itertools import islice
from typing import NamedTuple


class Circle(NamedTuple):
    x: int
    y: int
    radius: int


class Point(NamedTuple):
    x: float
    y: float


def intersect_circles(a: Circle, b: Circle) -> list[Point]:
    """Okręgi a i b nie mogą się pokrywać."""
    dx = b.x - a.x
    dy = b.y - a.y
    # O liczbie punktów decydują znaki dwóch dokładnych liczb całkowitych.
    squared_distance = dx**2 + dy**2
    outer_slack = (a.radius + b.radius) ** 2 - squared_distance
    inner_slack = squared_distance - (a.radius - b.radius) ** 2
    if outer_slack < 0 or inner_slack < 0:
        return []

    denominator = 2 * squared_distance
    t = (squared_distance + a.radius**2 - b.radius**2) / denominator
    midpoint = Point(a.x + t * dx, a.y + t * dy)
    if outer_slack == 0 or inner_slack == 0:
        return [midpoint]

    # Ze środka cięciwy idziemy w obie strony wzdłuż wektora (-dy, dx).
    k = math.sqrt(outer_slack * inner_slack) / denominator
    return [
        Point(midpoint.x - k * dy, midpoint.y + k * dx),
        Point(midpoint.x + k * dy, midpoint.y - k * dx),
    ]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    query_count = next(numbers)
    for _ in range(query_count):
        a = Circle(*islice(numbers, 3))
        b = Circle(*islice(numbers, 3))
        if a == b:
            print("INF")
        else:
            points = intersect_circles(a, b)
            print(len(points), *(f"{x:.4f} {y:.4f}" for x, y in points))


if __name__ == "__main__":
    main()
