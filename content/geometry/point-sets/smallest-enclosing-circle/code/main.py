# Najmniejszy okrąg otaczający: dodaje punkty w losowej kolejności.
# Wejście: n (co najmniej 1), a potem n punktów x y od -10000 do 10000.
# Wyjście: środek okręgu, a pod nim promień.
import math
import sys
from typing import NamedTuple

MULTIPLIER = 48271
MODULUS = 2**31 - 1


class Point(NamedTuple):
    x: int
    y: int


class Circle(NamedTuple):
    """Koło w(x^2 + y^2) <= ux + vy, gdzie x i y liczymy od punktu origin."""

    origin: Point
    u: int
    v: int
    w: int

    def contains_point(self, point: Point) -> bool:
        x, y = point.x - self.origin.x, point.y - self.origin.y
        return self.w * (x * x + y * y) <= self.u * x + self.v * y


def create_diameter_circle(a: Point, b: Point) -> Circle:
    return Circle(a, b.x - a.x, b.y - a.y, 1)


def create_circumcircle(a: Point, b: Point, c: Point) -> Circle:
    bx, by = b.x - a.x, b.y - a.y
    cx, cy = c.x - a.x, c.y - a.y
    u = (bx * bx + by * by) * cy - (cx * cx + cy * cy) * by
    v = (cx * cx + cy * cy) * bx - (bx * bx + by * by) * cx
    w = bx * cy - by * cx
    # Ujemne w odwróciłoby nierówność opisującą koło.
    return Circle(a, u, v, w) if w > 0 else Circle(a, -u, -v, -w)


def shuffle_points(points: list[Point], seed: int) -> None:
    """Tasuje za pomocą generatora Lehmera; 0 < seed < MODULUS."""
    state = seed
    for i in range(len(points) - 1, 0, -1):
        state = state * MULTIPLIER % MODULUS
        j = state % (i + 1)
        points[i], points[j] = points[j], points[i]


def enclose_with_two_points(points: list[Point], i: int, j: int) -> Circle:
    """Okrąg przez points[i] oraz points[j], który otacza punkty sprzed j."""
    circle = create_diameter_circle(points[i], points[j])
    for k in range(j):
        if not circle.contains_point(points[k]):
            circle = create_circumcircle(points[i], points[j], points[k])
    return circle


def enclose_with_one_point(points: list[Point], i: int) -> Circle:
    """Okrąg przez points[i], który otacza wszystkie wcześniejsze punkty."""
    circle = create_diameter_circle(points[i], points[i])
    for j in range(i):
        if not circle.contains_point(points[j]):
            circle = enclose_with_two_points(points, i, j)
    return circle


def find_enclosing_circle(points: list[Point], seed: int) -> Circle:
    """Zmienia kolejność punktów."""
    shuffle_points(points, seed)
    circle = create_diameter_circle(points[0], points[0])
    for i in range(1, len(points)):
        if not circle.contains_point(points[i]):
            circle = enclose_with_one_point(points, i)
    return circle


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    points = [Point(next(numbers), next(numbers)) for _ in range(count)]
    origin, u, v, w = find_enclosing_circle(points, seed=1)
    dx, dy = u / (2 * w), v / (2 * w)
    print(f"{origin.x + dx:.4f} {origin.y + dy:.4f}")
    print(f"{math.hypot(dx, dy):.4f}")


if __name__ == "__main__":
    main()
