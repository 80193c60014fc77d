# Pole trójkąta: z boków wzorem Herona, z wierzchołków wyznacznikiem.
# Wejście: n i m, potem n trójek boków oraz m trójek punktów (pary x y).
# Wyjście: dla każdej trójki pole albo BRAK, gdy nie tworzy ona trójkąta.
import math
import sys
from itertools import islice
from typing import NamedTuple


class Point(NamedTuple):
    x: int
    y: int


def is_triangle(a: int, b: int, c: int) -> bool:
    # Z tych trzech nierówności wynika też, że boki są dodatnie.
    return a + b > c and a + c > b and b + c > a


def compute_area_from_sides(a: int, b: int, c: int) -> float:
    """Wzór Herona. Boki muszą spełniać warunek trójkąta."""
    p = (a + b + c) / 2
    return math.sqrt(p * (p - a) * (p - b) * (p - c))


def compute_area_from_vertices(a: Point, b: Point, c: Point) -> float:
    """Dla punktów współliniowych zwraca dokładnie zero."""
    cross_product = (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x)
    return abs(cross_product) / 2


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    side_query_count, vertex_query_count = islice(numbers, 2)
    for _ in range(side_query_count):
        a, b, c = islice(numbers, 3)
        if is_triangle(a, b, c):
            print(f"{compute_area_from_sides(a, b, c):.4f}")
        else:
            print("BRAK")
    for _ in range(vertex_query_count):
        vertices = [Point(next(numbers), next(numbers)) for _ in range(3)]
        area = compute_area_from_vertices(*vertices)
        print(f"{area:.4f}" if area > 0 else "BRAK")


if __name__ == "__main__":
    main()
