# Krzywe eliptyczne: mnożenie punktu modulo p, tylko do nauki.
# Wejście: p, a, b, liczba zapytań, a potem trójki k, x, y.
# Wyjście: punkt k * (x, y), INF albo BRAK dla punktu spoza krzywej.
import sys
from dataclasses import dataclass

# None oznacza punkt w nieskończoności.
Point = tuple[int, int] | None


@dataclass(frozen=True)
class EllipticCurve:
    p: int
    a: int
    b: int

    def contains_point(self, x: int, y: int) -> bool:
        return (x**3 + self.a * x + self.b - y**2) % self.p == 0

    def add_points(self, first: Point, second: Point) -> Point:
        if first is None:
            return second
        if second is None:
            return first
        (x1, y1), (x2, y2) = first, second
        # Prosta pionowa, w tym styczna w punkcie z y = 0.
        if x1 == x2 and (y1 + y2) % self.p == 0:
            return None
        if x1 == x2:
            numerator, denominator = 3 * x1 * x1 + self.a, 2 * y1
        else:
            numerator, denominator = y2 - y1, x2 - x1
        slope = numerator * pow(denominator, -1, self.p) % self.p
        x3 = (slope * slope - x1 - x2) % self.p
        return x3, (slope * (x1 - x3) - y1) % self.p

    def multiply_point(self, k: int, point: Point) -> Point:
        result = None
        # Suma result + k * point jest po każdym obrocie ta sama.
        while k > 0:
            if k % 2 == 1:
                result = self.add_points(result, point)
            point = self.add_points(point, point)
            k //= 2
        return result


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    curve = EllipticCurve(next(numbers), next(numbers), next(numbers))
    for _ in range(next(numbers)):
        k, x, y = next(numbers), next(numbers), next(numbers)
        if not curve.contains_point(x, y):
            print("BRAK")
            continue
        result = curve.multiply_point(k, (x, y))
        if result is None:
            print("INF")
        else:
            print(*result)


if __name__ == "__main__":
    main()
