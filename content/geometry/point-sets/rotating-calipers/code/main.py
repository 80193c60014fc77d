# Para najdalszych punktów: obraca suwmiarkę wokół otoczki wypukłej.
# Wejście: n (co najmniej 2), a potem n punktów x y.
# Wyjście: kwadrat największej odległości, a pod nim oba punkty.
import sys
from collections.abc import Iterable
from typing import NamedTuple


class Point(NamedTuple):
    x: int
    y: int


class Pair(NamedTuple):
    squared_distance: int
    first: Point
    second: Point


def compute_turn(a: Point, b: Point, c: Point) -> int:
    """Podwojone pole trójkąta, dodatnie przy skręcie w lewo."""
    return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x)


def build_chain(points: Iterable[Point]) -> list[Point]:
    """Brzeg otoczki bez ostatniego punktu, który zaczyna drugi brzeg."""
    chain: list[Point] = []
    for p in points:
        while len(chain) >= 2 and compute_turn(chain[-2], chain[-1], p) <= 0:
            chain.pop()
        chain.append(p)
    return chain[:-1]


def build_hull(points: list[Point]) -> list[Point]:
    sorted_points = sorted(points)
    return build_chain(sorted_points) + build_chain(reversed(sorted_points))


def find_farthest_pair(points: list[Point]) -> Pair:
    hull = build_hull(points)
    h = len(hull)
    best = Pair(0, hull[0], hull[0])
    j = 1
    for i, a in enumerate(hull):
        b = hull[(i + 1) % h]
        # Wierzchołek najdalszy od boku przesuwa się tylko do przodu.
        c, successor = hull[j], hull[(j + 1) % h]
        while compute_turn(a, b, successor) > compute_turn(a, b, c):
            j = (j + 1) % h
            c, successor = successor, hull[(j + 1) % h]
        squared_distance = (c.x - a.x) ** 2 + (c.y - a.y) ** 2
        if squared_distance > best.squared_distance:
            best = Pair(squared_distance, a, c)
    return best


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    points = [Point(next(numbers), next(numbers)) for _ in range(count)]
    pair = find_farthest_pair(points)
    print(pair.squared_distance)
    print(*pair.first)
    print(*pair.second)


if __name__ == "__main__":
    main()
