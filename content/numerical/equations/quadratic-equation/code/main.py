# Równanie kwadratowe: wyznacza pierwiastki stabilnym wzorem.
# Wejście: n, a potem n trójek współczynników a, b, c (a różne od 0).
# Wyjście: dla każdego równania pierwiastki rosnąco albo BRAK.
import math
import sys


def solve_quadratic(a: float, b: float, c: float) -> list[float]:
    discriminant = b * b - 4 * a * c
    if discriminant < 0:
        return []
    if discriminant == 0:
        return [-b / (2 * a)]
    # Oba składniki mają ten sam znak, więc ich cyfry się nie znoszą.
    q = -(b + math.copysign(math.sqrt(discriminant), b)) / 2
    # Iloczyn pierwiastków wynosi c / a.
    return sorted([q / a, c / q])


def format_root(root: float) -> str:
    # Ujemne zero wypisujemy bez minusa.
    return format(0.0 if root == 0 else root, ".10f")


def main() -> None:
    coefficients = [float(token) for token in sys.stdin.read().split()[1:]]
    for i in range(0, len(coefficients), 3):
        roots = solve_quadratic(*coefficients[i : i + 3])
        print(" ".join(map(format_root, roots)) if roots else "BRAK")


if __name__ == "__main__":
    main()
