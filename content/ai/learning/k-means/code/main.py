# Algorytm k-średnich: dzieli punkty na k skupień wokół ich średnich.
# Wejście: n, d, k, potem n punktów i k środków początkowych, po d liczb.
# Wyjście: koszt, numery skupień kolejnych punktów i końcowe środki.
import sys
from itertools import islice
from typing import NamedTuple

Point = list[float]


class Clustering(NamedTuple):
    cost: float
    assignment: list[int]
    centers: list[Point]


def compute_squared_distance(a: Point, b: Point) -> float:
    return sum((x - y) ** 2 for x, y in zip(a, b, strict=True))


def find_nearest_center(point: Point, centers: list[Point]) -> int:
    """Przy remisie wybiera środek o mniejszym numerze."""
    distances = [compute_squared_distance(point, center) for center in centers]
    return distances.index(min(distances))


def move_centers(
    points: list[Point], assignment: list[int], centers: list[Point]
) -> None:
    clusters: list[list[Point]] = [[] for _ in centers]
    for point, j in zip(points, assignment, strict=True):
        clusters[j].append(point)
    for j, members in enumerate(clusters):
        # Puste skupienie nie ma średniej, więc jego środek zostaje.
        if members:
            columns = zip(*members, strict=True)
            centers[j] = [sum(column) / len(members) for column in columns]


def run_k_means(
    points: list[Point], initial_centers: list[Point]
) -> Clustering:
    centers = initial_centers.copy()
    assignment: list[int] = []
    while True:
        nearest = [find_nearest_center(point, centers) for point in points]
        if nearest == assignment:
            break
        assignment = nearest
        move_centers(points, assignment, centers)
    cost = sum(
        compute_squared_distance(point, centers[j])
        for point, j in zip(points, assignment, strict=True)
    )
    return Clustering(cost, assignment, centers)


def main() -> None:
    tokens = sys.stdin.read().split()
    count, dimension, k = map(int, tokens[:3])
    numbers = map(float, tokens[3:])
    points = [list(islice(numbers, dimension)) for _ in range(count)]
    centers = [list(islice(numbers, dimension)) for _ in range(k)]

    clustering = run_k_means(points, centers)

    print(f"{clustering.cost:.4f}")
    print(*clustering.assignment)
    for center in clustering.centers:
        print(*(f"{value:.4f}" for value in center))


if __name__ == "__main__":
    main()
