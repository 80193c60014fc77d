# Błądzenie losowe: symuluje ruchy Browna krokami długości 1.
# Wejście: liczba kroków n i ziarno (od 1 do 2^31 - 2).
# Wyjście: x i y po każdym kroku, a na końcu odległość od startu.
import math
import sys
from typing import NamedTuple

MULTIPLIER = 48271
MODULUS = 2**31 - 1


class Point(NamedTuple):
    x: float
    y: float


class LehmerGenerator:
    def __init__(self, seed: int) -> None:
        self._state = seed

    def generate_real(self) -> float:
        """Zwraca liczbę z przedziału (0, 1)."""
        self._state = self._state * MULTIPLIER % MODULUS
        return self._state / MODULUS


def advance_random_walk(position: Point, generator: LehmerGenerator) -> Point:
    # Kąt jest w radianach i obejmuje pełny obrót.
    angle = 2 * math.pi * generator.generate_real()
    return Point(position.x + math.cos(angle), position.y + math.sin(angle))


def main() -> None:
    step_count, seed = map(int, sys.stdin.read().split())
    generator = LehmerGenerator(seed)
    position = Point(0.0, 0.0)
    for _ in range(step_count):
        position = advance_random_walk(position, generator)
        print(f"{position.x:.4f} {position.y:.4f}")
    print(f"{math.hypot(position.x, position.y):.4f}")


if __name__ == "__main__":
    main()
