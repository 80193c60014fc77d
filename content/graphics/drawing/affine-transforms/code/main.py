# Przekształcenia afiniczne: składa je w jedną macierz i przelicza punkty.
# Wejście: k i n, k przekształceń (T e f, S a d, H b, R stopnie), n par x y.
# Wyjście: dwa górne wiersze macierzy, a potem przekształcone punkty.
import math
import sys
from collections.abc import Iterator

Matrix = list[list[float]]


def create_translation(dx: float, dy: float) -> Matrix:
    return [[1, 0, dx], [0, 1, dy], [0, 0, 1]]


def create_scaling(scale_x: float, scale_y: float) -> Matrix:
    return [[scale_x, 0, 0], [0, scale_y, 0], [0, 0, 1]]


def create_shear(factor: float) -> Matrix:
    return [[1, factor, 0], [0, 1, 0], [0, 0, 1]]


def create_rotation(degrees: float) -> Matrix:
    radians = math.radians(degrees)
    sine, cosine = math.sin(radians), math.cos(radians)
    return [[cosine, -sine, 0], [sine, cosine, 0], [0, 0, 1]]


def compose_transforms(first: Matrix, second: Matrix) -> Matrix:
    # Punkt jest kolumną, więc późniejszy ruch stoi w iloczynie po lewej.
    return [
        [sum(row[k] * first[k][j] for k in range(3)) for j in range(3)]
        for row in second
    ]


def transform_point(matrix: Matrix, x: float, y: float) -> tuple[float, float]:
    (a, b, e), (c, d, f), _ = matrix
    return a * x + b * y + e, c * x + d * y + f


def read_transform(tokens: Iterator[str]) -> Matrix:
    match next(tokens):
        case "T":
            return create_translation(float(next(tokens)), float(next(tokens)))
        case "S":
            return create_scaling(float(next(tokens)), float(next(tokens)))
        case "H":
            return create_shear(float(next(tokens)))
        case "R":
            return create_rotation(float(next(tokens)))
        case symbol:
            raise ValueError(f"Unknown transform symbol: {symbol}")


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    transform_count = int(next(tokens))
    point_count = int(next(tokens))
    matrix: Matrix = [[1, 0, 0], [0, 1, 0], [0, 0, 1]]
    for _ in range(transform_count):
        matrix = compose_transforms(matrix, read_transform(tokens))
    for row in matrix[:2]:
        print(" ".join(f"{value:.4f}" for value in row))
    for _ in range(point_count):
        x, y = transform_point(matrix, float(next(tokens)), float(next(tokens)))
        print(f"{x:.4f} {y:.4f}")


if __name__ == "__main__":
    main()
