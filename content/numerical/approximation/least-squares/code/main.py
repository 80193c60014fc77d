# Metoda najmniejszych kwadratów: dopasowuje do punktów prostą y = ax + b.
# Wejście: n, a potem n par x y.
# Wyjście: a i b, niżej suma kwadratów reszt; BRAK, gdy x się nie zmienia.
import sys
from statistics import fmean
from typing import NamedTuple

Point = tuple[float, float]


class Line(NamedTuple):
    slope: float
    intercept: float
    mean: Point


def fit_least_squares(points: list[Point]) -> Line | None:
    # Porównujemy same x: zaokrąglona średnia może dać niezerowy mianownik.
    if all(x == points[0][0] for x, _ in points):
        return None
    mean_x = fmean(x for x, _ in points)
    mean_y = fmean(y for _, y in points)
    sum_xx = sum((x - mean_x) ** 2 for x, _ in points)
    sum_xy = sum((x - mean_x) * (y - mean_y) for x, y in points)
    slope = sum_xy / sum_xx
    # Najlepsza prosta przechodzi przez środek ciężkości.
    return Line(slope, mean_y - slope * mean_x, (mean_x, mean_y))


def compute_squared_error(points: list[Point], line: Line) -> float:
    # Odchylenia od średnich, bo przy dużych x wyrazy ax i b prawie się znoszą.
    mean_x, mean_y = line.mean
    residuals = ((y - mean_y) - line.slope * (x - mean_x) for x, y in points)
    return sum(residual**2 for residual in residuals)


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    n = int(next(tokens))
    points = [(float(next(tokens)), float(next(tokens))) for _ in range(n)]
    line = fit_least_squares(points)
    if line is None:
        print("BRAK")
    else:
        print(f"{line.slope:.6f} {line.intercept:.6f}")
        print(f"{compute_squared_error(points, line):.6f}")


if __name__ == "__main__":
    main()
