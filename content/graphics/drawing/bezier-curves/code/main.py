# Algorytm de Casteljau: przybliża krzywą Béziera łamaną.
# Wejście: stopień n, liczba odcinków k, a potem n + 1 punktów (pary x y).
# Wyjście: k + 1 punktów krzywej dla t = 0, 1/k, ..., 1.
import sys
from typing import NamedTuple


class Point(NamedTuple):
    x: float
    y: float


def interpolate_points(a: Point, b: Point, t: float) -> Point:
    return Point((1 - t) * a.x + t * b.x, (1 - t) * a.y + t * b.y)


def evaluate_bezier(control_points: list[Point], t: float) -> Point:
    points = control_points.copy()
    # Każda runda zostawia na początku listy o jeden punkt mniej.
    for point_count in range(len(points) - 1, 0, -1):
        for i in range(point_count):
            points[i] = interpolate_points(points[i], points[i + 1], t)
    return points[0]


def flatten_bezier(
    control_points: list[Point], segment_count: int
) -> list[Point]:
    # Dzielenie, inaczej niż sumowanie kroków, daje na końcu dokładnie t = 1.
    return [
        evaluate_bezier(control_points, j / segment_count)
        for j in range(segment_count + 1)
    ]


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    degree = int(next(tokens))
    segment_count = int(next(tokens))
    coordinates = map(float, tokens)
    control_points = [
        Point(next(coordinates), next(coordinates)) for _ in range(degree + 1)
    ]
    for x, y in flatten_bezier(control_points, segment_count):
        print(f"{x:.4f} {y:.4f}")


if __name__ == "__main__":
    main()
