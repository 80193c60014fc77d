# Algorytm Jarvisa: buduje otoczkę wypukłą bok po boku.
# Wejście: n (co najmniej 1), a potem n punktów x y.
# Wyjście: liczba wierzchołków, a pod nią wierzchołki w kolejności owijania.
import sys
from typing import NamedTuple


class Point(NamedTuple):
    x: int
    y: int


def compute_squared_distance(p: Point, q: Point) -> int:
    return (q.x - p.x) ** 2 + (q.y - p.y) ** 2


def is_better_candidate(p: Point, q: Point, r: Point) -> bool:
    """Czy z punktu p widać r na prawo od q albo dokładnie za q?"""
    turn = (q.x - p.x) * (r.y - p.y) - (q.y - p.y) * (r.x - p.x)
    if turn != 0:
        return turn < 0
    return compute_squared_distance(p, r) > compute_squared_distance(p, q)


def find_next_vertex(points: list[Point], current: Point) -> Point:
    # Tego kandydata pokona pierwszy punkt różny od current.
    candidate = current
    for point in points:
        if is_better_candidate(current, candidate, point):
            candidate = point
    return candidate


def jarvis_march(points: list[Point]) -> list[Point]:
    # Remis rozstrzyga x, bo do punktu ze środka boku nigdy byśmy nie wrócili.
    start = min(points, key=lambda point: (point.y, point.x))
    hull = [start]
    while (vertex := find_next_vertex(points, hull[-1])) != start:
        hull.append(vertex)
    return hull


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    points = [Point(next(numbers), next(numbers)) for _ in range(count)]
    hull = jarvis_march(points)
    print(len(hull))
    for x, y in hull:
        print(x, y)


if __name__ == "__main__":
    main()
