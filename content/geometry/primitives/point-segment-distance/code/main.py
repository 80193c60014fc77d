# Odległość punktu od odcinka i od prostej.
# Wejście: q, a potem q trójek punktów A, B, P (całkowite pary x y).
# Wyjście: odległość P od odcinka AB i od prostej AB (BRAK, gdy A = B).
import math
import sys
from typing import NamedTuple


class Point(NamedTuple):
    x: int
    y: int


def compute_cross_product(a: Point, b: Point, p: Point) -> int:
    return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x)


def compute_dot_product(a: Point, b: Point, p: Point) -> int:
    return (b.x - a.x) * (p.x - a.x) + (b.y - a.y) * (p.y - a.y)


def get_line_distance(a: Point, b: Point, p: Point) -> float:
    """Dzieli pole równoległoboku przez podstawę. Wymaga różnych a i b."""
    return abs(compute_cross_product(a, b, p)) / math.dist(a, b)


def get_segment_distance(a: Point, b: Point, p: Point) -> float:
    dot_product = compute_dot_product(a, b, p)
    squared_length = compute_dot_product(a, b, b)
    # Rzut wypada w a lub przed nim. Tu trafia też odcinek o długości zero.
    if dot_product <= 0:
        return math.dist(p, a)
    if dot_product >= squared_length:
        return math.dist(p, b)
    return get_line_distance(a, b, p)


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    query_count = next(numbers)
    for _ in range(query_count):
        a, b, p = (Point(next(numbers), next(numbers)) for _ in range(3))
        line_text = "BRAK" if a == b else f"{get_line_distance(a, b, p):.4f}"
        print(f"{get_segment_distance(a, b, p):.4f} {line_text}")


if __name__ == "__main__":
    main()
