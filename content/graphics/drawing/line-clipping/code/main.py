# Algorytm Cohena-Sutherlanda: obcina odcinki do prostokątnego okna.
# Wejście: n, lewy dolny i prawy górny róg okna, końce n odcinków (pary x y).
# Wyjście: dla każdego odcinka końce widocznej części albo BRAK.
import sys
from enum import Flag
from typing import NamedTuple


class Outcode(Flag):
    INSIDE = 0
    LEFT = 1
    RIGHT = 2
    BOTTOM = 4
    TOP = 8


class Point(NamedTuple):
    x: float
    y: float


class Window(NamedTuple):
    left: float
    bottom: float
    right: float
    top: float


def compute_outcode(window: Window, point: Point) -> Outcode:
    code = Outcode.INSIDE
    if point.x < window.left:
        code |= Outcode.LEFT
    elif point.x > window.right:
        code |= Outcode.RIGHT
    if point.y < window.bottom:
        code |= Outcode.BOTTOM
    elif point.y > window.top:
        code |= Outcode.TOP
    return code


def intersect_edge(window: Window, a: Point, b: Point, code: Outcode) -> Point:
    # Za wybraną prostą leży tylko jeden koniec, więc nie dzielimy przez zero.
    if code & (Outcode.LEFT | Outcode.RIGHT):
        x = window.left if Outcode.LEFT in code else window.right
        return Point(x, a.y + (b.y - a.y) * (x - a.x) / (b.x - a.x))
    y = window.bottom if Outcode.BOTTOM in code else window.top
    return Point(a.x + (b.x - a.x) * (y - a.y) / (b.y - a.y), y)


def clip_segment(
    window: Window, a: Point, b: Point
) -> tuple[Point, Point] | None:
    p, q = a, b
    while True:
        code_p = compute_outcode(window, p)
        code_q = compute_outcode(window, q)
        if (code_p | code_q) == Outcode.INSIDE:
            return p, q
        if code_p & code_q:
            return None
        # Liczymy z pierwotnych końców, aby nie gromadzić błędów zaokrągleń.
        if code_p != Outcode.INSIDE:
            p = intersect_edge(window, a, b, code_p)
        else:
            q = intersect_edge(window, a, b, code_q)


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    segment_count = next(numbers)
    window = Window(*(next(numbers) for _ in range(4)))
    for _ in range(segment_count):
        a = Point(next(numbers), next(numbers))
        b = Point(next(numbers), next(numbers))
        visible = clip_segment(window, a, b)
        if visible is None:
            print("BRAK")
        else:
            p, q = visible
            print(f"{p.x:.4f} {p.y:.4f} {q.x:.4f} {q.y:.4f}")


if __name__ == "__main__":
    main()
