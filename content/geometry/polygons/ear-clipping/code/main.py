# Obcinanie uszu: dzieli wielokąt prosty na trójkąty.
# Wejście: n, a potem n kolejnych wierzchołków x y.
# Wyjście: n - 2 trójek numerów wierzchołków albo BRAK, gdy zabraknie uszu.
import sys
from itertools import pairwise
from typing import NamedTuple

Triangle = tuple[int, int, int]


class Point(NamedTuple):
    x: int
    y: int


def clip_ears(polygon: list[Point]) -> list[Triangle]:
    """Zwraca pustą listę, gdy zabraknie uszu."""
    remaining = list(range(len(polygon)))
    if is_clockwise(polygon):
        remaining.reverse()
    # Flaga ears[i] dotyczy wierzchołka remaining[i].
    ears = [is_ear(polygon, remaining, i) for i in range(len(remaining))]
    triangles = []
    while len(remaining) >= 3:
        if not any(ears):
            return []
        i = ears.index(True)
        triangles.append(get_triangle(remaining, i))
        del remaining[i]
        del ears[i]
        # Wynik testu mógł się zmienić tylko u sąsiadów obciętego ucha.
        for j in (i - 1, i):
            neighbor = j % len(remaining)
            ears[neighbor] = is_ear(polygon, remaining, neighbor)
    return triangles


def is_ear(polygon: list[Point], remaining: list[int], i: int) -> bool:
    triangle = get_triangle(remaining, i)
    a, b, c = (polygon[v] for v in triangle)
    if compute_cross(a, b, c) <= 0:
        return False
    others = (polygon[v] for v in remaining if v not in triangle)
    return not any(is_in_triangle(a, b, c, p) for p in others)


def get_triangle(remaining: list[int], i: int) -> Triangle:
    return remaining[i - 1], remaining[i], remaining[(i + 1) % len(remaining)]


def is_in_triangle(a: Point, b: Point, c: Point, p: Point) -> bool:
    # Brzeg też się liczy: cięcie nie może przejść przez wierzchołek.
    return (
        compute_cross(a, b, p) >= 0
        and compute_cross(b, c, p) >= 0
        and compute_cross(c, a, p) >= 0
    )


def is_clockwise(polygon: list[Point]) -> bool:
    edges = pairwise(polygon)
    return sum(compute_cross(polygon[0], a, b) for a, b in edges) < 0


def compute_cross(a: Point, b: Point, p: Point) -> int:
    return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x)


def main() -> None:
    n, *numbers = map(int, sys.stdin.read().split())
    polygon = [Point(numbers[2 * i], numbers[2 * i + 1]) for i in range(n)]
    triangles = clip_ears(polygon)
    if not triangles:
        print("BRAK")
    for triangle in triangles:
        print(*triangle)


if __name__ == "__main__":
    main()
