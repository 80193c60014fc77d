# Interpolacja Lagrange'a: oblicza wartości wielomianu interpolacyjnego.
# Wejście: n i q, potem n par x y, a na końcu q argumentów.
# Wyjście: q wartości wielomianu albo BRAK, gdy węzeł się powtarza.
import sys

Point = tuple[float, float]


def interpolate_lagrange(points: list[Point], t: float) -> float:
    total = 0.0
    for i, (x_i, y_i) in enumerate(points):
        # Waga wynosi 1 w węźle i, a 0 w każdym innym węźle.
        weight = 1.0
        for j, (x_j, _) in enumerate(points):
            if j != i:
                weight *= (t - x_j) / (x_i - x_j)
        total += y_i * weight
    return total


def has_duplicate_nodes(points: list[Point]) -> bool:
    return len({x for x, _ in points}) < len(points)


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    n = int(next(tokens))
    query_count = int(next(tokens))
    points = [(float(next(tokens)), float(next(tokens))) for _ in range(n)]
    if has_duplicate_nodes(points):
        print("BRAK")
        return
    for _ in range(query_count):
        t = float(next(tokens))
        print(f"{interpolate_lagrange(points, t):.6f}")


if __name__ == "__main__":
    main()
