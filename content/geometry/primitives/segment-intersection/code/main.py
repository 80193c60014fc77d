# Przecinanie się odcinków: znajduje punkt wspólny odcinków AB i CD.
# Wejście: q, a potem q czwórek punktów A, B, C, D (całkowite pary x y).
# Wyjście: dla każdej czwórki TAK i punkt wspólny albo NIE.
import sys
from typing import NamedTuple


class Point(NamedTuple):
    x: int
    y: int


def compute_cross_product(a: Point, b: Point, p: Point) -> int:
    return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x)


def have_opposite_signs(first: int, second: int) -> bool:
    return first < 0 < second or second < 0 < first


def is_on_segment(a: Point, b: Point, p: Point) -> bool:
    return (
        compute_cross_product(a, b, p) == 0
        and min(a.x, b.x) <= p.x <= max(a.x, b.x)
        and min(a.y, b.y) <= p.y <= max(a.y, b.y)
    )


def intersect_segments(
    a: Point, b: Point, c: Point, d: Point
) -> tuple[float, float] | None:
    det_a = compute_cross_product(c, d, a)
    det_b = compute_cross_product(c, d, b)
    det_c = compute_cross_product(a, b, c)
    det_d = compute_cross_product(a, b, d)
    if have_opposite_signs(det_a, det_b) and have_opposite_signs(det_c, det_d):
        # Wzdłuż AB wyznacznik zmienia się liniowo, a t to jego miejsce zerowe.
        t = det_a / (det_a - det_b)
        return a.x + t * (b.x - a.x), a.y + t * (b.y - a.y)
    # Odcinki, które się nie krzyżują, mogą się jeszcze stykać lub nakładać.
    for p in (a, b, c, d):
        if is_on_segment(a, b, p) and is_on_segment(c, d, p):
            return p
    return None


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    query_count = next(numbers)
    for _ in range(query_count):
        a, b, c, d = (Point(next(numbers), next(numbers)) for _ in range(4))
        intersection = intersect_segments(a, b, c, d)
        if intersection is None:
            print("NIE")
        else:
            x, y = intersection
            print(f"TAK {x:.4f} {y:.4f}")


if __name__ == "__main__":
    main()
