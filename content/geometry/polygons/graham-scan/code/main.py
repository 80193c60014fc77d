# Algorytm Grahama: otoczka wypukła z punktów posortowanych według kąta.
# Wejście: n (co najmniej 1), a potem n punktów x y.
# Wyjście: liczba wierzchołków i one same, przeciwnie do wskazówek zegara.
import sys
from functools import cmp_to_key
from typing import NamedTuple


class Point(NamedTuple):
    x: int
    y: int


def compute_turn(a: Point, b: Point, c: Point) -> int:
    """Wynik dodatni oznacza skręt w lewo, a zero punkty współliniowe."""
    return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x)


def compute_squared_distance(a: Point, b: Point) -> int:
    return (b.x - a.x) ** 2 + (b.y - a.y) ** 2


def compare_angles(pivot: Point, a: Point, b: Point) -> int:
    turn = compute_turn(pivot, a, b)
    if turn != 0:
        return -turn
    # Bliższy punkt musi być pierwszy, żeby dalszy zdjął go ze stosu.
    distance_to_a = compute_squared_distance(pivot, a)
    distance_to_b = compute_squared_distance(pivot, b)
    return distance_to_a - distance_to_b


def graham_scan(points: list[Point]) -> list[Point]:
    pivot = min(points, key=lambda point: (point.y, point.x))
    others = [point for point in points if point != pivot]
    others.sort(key=cmp_to_key(lambda a, b: compare_angles(pivot, a, b)))

    # Stos zawiera otoczkę punktów rozpatrzonych do tej pory.
    hull = [pivot]
    for point in others:
        while len(hull) >= 2 and compute_turn(hull[-2], hull[-1], point) <= 0:
            hull.pop()
        hull.append(point)
    return hull


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    points = [Point(next(numbers), next(numbers)) for _ in range(count)]
    hull = graham_scan(points)
    print(len(hull))
    for x, y in hull:
        print(x, y)


if __name__ == "__main__":
    main()
