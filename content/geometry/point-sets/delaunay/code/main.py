# Triangulacja Delaunaya: algorytm Bowyera-Watsona na liczbach całkowitych.
# Wejście: n, a potem n punktów x y o współrzędnych od -10000 do 10000.
# Wyjście: liczba trójkątów, a potem numery wierzchołków każdego z nich.
import sys
from typing import NamedTuple

INFINITE_VERTEX = -1

# Numery punktów, przeciwnie do ruchu wskazówek zegara.
# Wierzchołek w nieskończoności stoi zawsze na końcu.
Triangle = tuple[int, int, int]


class Point(NamedTuple):
    x: int
    y: int


def compute_cross(a: Point, b: Point, c: Point) -> int:
    return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x)


def get_squared_distance(a: Point, b: Point) -> int:
    return (a.x - b.x) ** 2 + (a.y - b.y) ** 2


def has_conflict(points: list[Point], triangle: Triangle, p: Point) -> bool:
    a, b = points[triangle[0]], points[triangle[1]]
    pa, pb = get_squared_distance(p, a), get_squared_distance(p, b)
    side = compute_cross(p, a, b)
    if triangle[2] == INFINITE_VERTEX:
        # Punkt leży za krawędzią otoczki albo na niej, między końcami.
        return side > 0 or (side == 0 and pa + pb < get_squared_distance(a, b))
    c = points[triangle[2]]
    determinant = (
        pa * compute_cross(p, b, c)
        + pb * compute_cross(p, c, a)
        + get_squared_distance(p, c) * side
    )
    return determinant > 0


def insert_point(
    points: list[Point], triangles: list[Triangle], index: int
) -> list[Triangle]:
    result = []
    edges: set[tuple[int, int]] = set()
    for triangle in triangles:
        if has_conflict(points, triangle, points[index]):
            a, b, c = triangle
            edges.update([(a, b), (b, c), (c, a)])
        else:
            result.append(triangle)
    for u, v in edges:
        # Krawędź brzegu wnęki występuje tylko w jednym kierunku.
        if (v, u) not in edges:
            added = (v, index, u) if u == INFINITE_VERTEX else (index, u, v)
            result.append(added)
    return result


def triangulate_delaunay(points: list[Point]) -> list[Triangle]:
    # Na start potrzeba trzech punktów, które nie leżą na jednej prostej.
    second = 0
    for third, point in enumerate(points):
        if points[second] == points[0]:
            second = third
        elif compute_cross(points[0], points[second], point) != 0:
            break
    else:
        return []

    triangles = [(0, second, INFINITE_VERTEX), (second, 0, INFINITE_VERTEX)]
    # Ponowne wstawienie punktu niczego nie zmienia.
    for index in [third, *range(len(points))]:
        triangles = insert_point(points, triangles, index)
    return [(a, b, c) for a, b, c in triangles if c != INFINITE_VERTEX]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n = next(numbers)
    points = [Point(next(numbers), next(numbers)) for _ in range(n)]
    triangles = triangulate_delaunay(points)
    print(len(triangles))
    for vertices in sorted(map(sorted, triangles)):
        print(*vertices)


if __name__ == "__main__":
    main()
