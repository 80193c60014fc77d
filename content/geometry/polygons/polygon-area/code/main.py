# Wzory Gaussa i Picka: pole wielokąta prostego i jego punkty kratowe.
# Wejście: n, a potem n kolejnych wierzchołków x y.
# Wyjście: pole, a pod nim liczby punktów kratowych brzegu i wnętrza.
import math
import sys
from itertools import pairwise

Point = tuple[int, int]


def compute_shoelace_sum(polygon: list[Point]) -> int:
    """Zwraca podwojone pole, ujemne przy obiegu zgodnym z zegarem."""
    edges = pairwise(polygon + polygon[:1])
    return sum(x1 * y2 - x2 * y1 for (x1, y1), (x2, y2) in edges)


def count_boundary_points(polygon: list[Point]) -> int:
    edges = pairwise(polygon + polygon[:1])
    # NWD liczy punkty boku bez końca, który należy do następnego boku.
    return sum(math.gcd(x2 - x1, y2 - y1) for (x1, y1), (x2, y2) in edges)


def count_interior_points(doubled_area: int, boundary_count: int) -> int:
    # Wzór Picka pomnożony przez 2 to 2S = 2W + B - 2.
    return (doubled_area - boundary_count + 2) // 2


def main() -> None:
    n, *numbers = map(int, sys.stdin.read().split())
    polygon = [(numbers[2 * i], numbers[2 * i + 1]) for i in range(n)]

    doubled_area = abs(compute_shoelace_sum(polygon))
    boundary_count = count_boundary_points(polygon)

    print(f"{doubled_area / 2:.1f}")
    print(boundary_count, count_interior_points(doubled_area, boundary_count))


if __name__ == "__main__":
    main()
