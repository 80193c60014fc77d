# Punkt w wielokącie: liczy przecięcia brzegu z półprostą biegnącą w prawo.
# Wejście: n i q, n kolejnych wierzchołków x y, a potem q punktów x y.
# Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.
import sys
from enum import Enum
from typing import NamedTuple


class Point(NamedTuple):
    x: int
    y: int


class Location(Enum):
    INSIDE = "TAK"
    BOUNDARY = "BRZEG"
    OUTSIDE = "NIE"


def locate_in_polygon(polygon: list[Point], p: Point) -> Location:
    crossing_count = 0
    for i, v in enumerate(polygon):
        u = polygon[i - 1]
        cross = (v.x - u.x) * (p.y - u.y) - (v.y - u.y) * (p.x - u.x)
        if cross == 0 and is_between(u, v, p):
            return Location.BOUNDARY
        # Wierzchołek na wysokości p traktujemy jak leżący pod półprostą.
        is_upward = u.y <= p.y < v.y
        is_downward = v.y <= p.y < u.y
        if (is_upward and cross > 0) or (is_downward and cross < 0):
            crossing_count += 1
    return Location.INSIDE if crossing_count % 2 == 1 else Location.OUTSIDE


def is_between(u: Point, v: Point, p: Point) -> bool:
    # Punkt prostej leży poza odcinkiem, gdy ma oba końce po jednej stronie.
    return (u.x - p.x) * (v.x - p.x) + (u.y - p.y) * (v.y - p.y) <= 0


def main() -> None:
    n, q, *numbers = map(int, sys.stdin.read().split())
    points = [Point(numbers[2 * i], numbers[2 * i + 1]) for i in range(n + q)]
    polygon = points[:n]
    for p in points[n:]:
        print(locate_in_polygon(polygon, p).value)


if __name__ == "__main__":
    main()
