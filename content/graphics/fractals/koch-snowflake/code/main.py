# Płatek Kocha: obchodzi brzeg fraktala za pomocą grafiki żółwia.
# Wejście: stopień n i bok początkowego trójkąta.
# Wyjście: współrzędne kolejnych wierzchołków, zaczynając od (0, 0).
import math
import sys
from collections.abc import Callable
from dataclasses import dataclass

VertexHandler = Callable[[float, float], None]


@dataclass
class Turtle:
    on_vertex: VertexHandler
    x: float = 0.0
    y: float = 0.0
    # Kierunek to całkowita liczba stopni, więc skręty nie gromadzą błędów.
    heading: int = 0

    def move_forward(self, length: float) -> None:
        """Zgłasza początek kroku, więc każdy wierzchołek pojawia się raz."""
        self.on_vertex(self.x, self.y)
        radians = math.radians(self.heading)
        self.x += length * math.cos(radians)
        self.y += length * math.sin(radians)


def trace_koch_curve(turtle: Turtle, n: int, length: float) -> None:
    """Żółw kończy w tym samym miejscu i kierunku co po prostym kroku."""
    if n == 0:
        turtle.move_forward(length)
        return
    trace_koch_curve(turtle, n - 1, length / 3)
    turtle.heading += 60
    trace_koch_curve(turtle, n - 1, length / 3)
    turtle.heading -= 120
    trace_koch_curve(turtle, n - 1, length / 3)
    turtle.heading += 60
    trace_koch_curve(turtle, n - 1, length / 3)


def trace_koch_snowflake(n: int, side: float, on_vertex: VertexHandler) -> None:
    turtle = Turtle(on_vertex)
    for _ in range(3):
        trace_koch_curve(turtle, n, side)
        turtle.heading -= 120


def main() -> None:
    tokens = sys.stdin.read().split()
    n, side = int(tokens[0]), float(tokens[1])
    trace_koch_snowflake(n, side, lambda x, y: print(f"{x:.4f} {y:.4f}"))


if __name__ == "__main__":
    main()
