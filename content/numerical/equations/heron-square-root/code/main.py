# Metoda Herona: przybliża pierwiastek kwadratowy, uśredniając boki.
# Wejście: n, dokładność względna (co najmniej 1e-15), a potem n liczb.
# Wyjście: pierwiastki w osobnych wierszach, BRAK dla liczby ujemnej.
import sys


def compute_sqrt_heron(a: float, epsilon: float) -> float:
    """Wymaga a >= 0."""
    if a == 0:
        return 0.0
    x = max(a, 1.0)
    y = a / x
    # Prostokąt x na y ma pole a, więc pierwiastek leży między y i x.
    while x - y > epsilon * x:
        x = (x + y) / 2
        y = a / x
    return x


def main() -> None:
    _, epsilon, *values = map(float, sys.stdin.read().split())
    for a in values:
        print("BRAK" if a < 0 else f"{compute_sqrt_heron(a, epsilon):.10f}")


if __name__ == "__main__":
    main()
