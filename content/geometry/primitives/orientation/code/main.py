# Położenie punktu względem prostej: bada znak iloczynu wektorowego.
# Wejście: różne punkty A i B, liczba n, a potem n punktów (pary x y).
# Wyjście: dla każdego punktu LEWO, PRAWO albo NA PROSTEJ.
import sys
from enum import Enum
from typing import NamedTuple


class Point(NamedTuple):
    x: int
    y: int


class Orientation(Enum):
    LEFT = "LEWO"
    RIGHT = "PRAWO"
    COLLINEAR = "NA PROSTEJ"


def compute_cross_product(a: Point, b: Point, p: Point) -> int:
    return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x)


def get_orientation(a: Point, b: Point, p: Point) -> Orientation:
    """Podaje stronę, po której leży p, gdy patrzymy z a na b."""
    cross_product = compute_cross_product(a, b, p)
    if cross_product > 0:
        return Orientation.LEFT
    if cross_product < 0:
        return Orientation.RIGHT
    return Orientation.COLLINEAR


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    a = Point(next(numbers), next(numbers))
    b = Point(next(numbers), next(numbers))
    point_count = next(numbers)
    for _ in range(point_count):
        p = Point(next(numbers), next(numbers))
        print(get_orientation(a, b, p).value)


if __name__ == "__main__":
    main()
