# Algorytm Douglasa-Peuckera: upraszcza łamaną z zadaną tolerancją.
# Wejście: n i tolerancja, a potem n kolejnych punktów x y.
# Wyjście: liczba zachowanych punktów, a pod nią ich indeksy.
import sys
from typing import NamedTuple


class Point(NamedTuple):
    x: int
    y: int


def douglas_peucker(points: list[Point], tolerance: int) -> list[int]:
    n = len(points)
    is_kept = [i in (0, n - 1) for i in range(n)]
    stack = [(0, n - 1)]
    while stack:
        first, last = stack.pop()
        if last - first < 2:
            continue
        a, b = points[first], points[last]
        errors = [compute_error(a, b, p) for p in points[first + 1 : last]]
        max_error = max(errors)
        if max_error > tolerance**2 * compute_scale(a, b):
            farthest = first + 1 + errors.index(max_error)
            is_kept[farthest] = True
            stack.append((farthest, last))
            stack.append((first, farthest))
    return [i for i in range(n) if is_kept[i]]


def compute_error(a: Point, b: Point, p: Point) -> int:
    """Zwraca kwadrat odległości p od odcinka ab pomnożony przez skalę."""
    scale = compute_scale(a, b)
    # Iloczyn skalarny mówi, czy rzut p wypada poza odcinkiem.
    dot = (b.x - a.x) * (p.x - a.x) + (b.y - a.y) * (p.y - a.y)
    if dot <= 0:
        return compute_squared_distance(a, p) * scale
    if dot >= scale:
        return compute_squared_distance(b, p) * scale
    cross = (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x)
    return cross**2


def compute_scale(a: Point, b: Point) -> int:
    # Skala zastępuje dzielenie. Musi być dodatnia także dla a = b.
    return max(compute_squared_distance(a, b), 1)


def compute_squared_distance(a: Point, b: Point) -> int:
    return (b.x - a.x) ** 2 + (b.y - a.y) ** 2


def main() -> None:
    n, tolerance, *numbers = map(int, sys.stdin.read().split())
    points = [Point(numbers[2 * i], numbers[2 * i + 1]) for i in range(n)]
    indexes = douglas_peucker(points, tolerance)
    print(len(indexes))
    print(*indexes)


if __name__ == "__main__":
    main()
