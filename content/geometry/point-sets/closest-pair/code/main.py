# Para najbliższych punktów metodą dziel i zwyciężaj.
# Wejście: n (co najmniej 2), a potem n punktów x y.
# Wyjście: kwadrat najmniejszej odległości, a pod nim oba punkty.
import heapq
import sys
from typing import NamedTuple

INFINITY = 2**63 - 1


class Point(NamedTuple):
    x: int
    y: int


class Pair(NamedTuple):
    squared_distance: int
    first: Point
    second: Point


def scan_strip(strip: list[Point], best: Pair) -> Pair:
    for i, a in enumerate(strip):
        # Ta pętla zmierzy najwyżej siedem odległości.
        for j in range(i + 1, len(strip)):
            b = strip[j]
            if (b.y - a.y) ** 2 >= best.squared_distance:
                break
            squared_distance = (b.x - a.x) ** 2 + (b.y - a.y) ** 2
            if squared_distance < best.squared_distance:
                best = Pair(squared_distance, a, b)
    return best


def search_halves(points: list[Point]) -> Pair:
    """Dostaje punkty ułożone według x, a zostawia ułożone według y."""
    if len(points) == 1:
        return Pair(INFINITY, points[0], points[0])
    middle = len(points) // 2
    middle_x = points[middle].x
    left, right = points[:middle], points[middle:]
    best = min(search_halves(left), search_halves(right))

    points[:] = heapq.merge(left, right, key=lambda point: point.y)
    strip = [p for p in points if (p.x - middle_x) ** 2 < best.squared_distance]
    return scan_strip(strip, best)


def find_closest_pair(points: list[Point]) -> Pair:
    return search_halves(sorted(points))


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    points = [Point(next(numbers), next(numbers)) for _ in range(count)]
    pair = find_closest_pair(points)
    print(pair.squared_distance)
    print(*pair.first)
    print(*pair.second)


if __name__ == "__main__":
    main()
