# Przynależność punktu do odcinka: dokładny test na liczbach całkowitych.
# Wejście: q, a potem q trójek punktów A, B, P (pary x y).
# Wyjście: dla każdej trójki TAK, jeśli P należy do odcinka AB, albo NIE.
import sys
from typing import NamedTuple


class Point(NamedTuple):
    x: int
    y: int


def compute_cross_product(a: Point, b: Point, p: Point) -> int:
    return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x)


def is_on_segment(a: Point, b: Point, p: Point) -> bool:
    # Badamy obie współrzędne, bo odcinek może być pionowy albo poziomy.
    return (
        compute_cross_product(a, b, p) == 0
        and min(a.x, b.x) <= p.x <= max(a.x, b.x)
        and min(a.y, b.y) <= p.y <= max(a.y, b.y)
    )


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    query_count = next(numbers)
    for _ in range(query_count):
        a, b, p = (Point(next(numbers), next(numbers)) for _ in range(3))
        print("TAK" if is_on_segment(a, b, p) else "NIE")


if __name__ == "__main__":
    main()
