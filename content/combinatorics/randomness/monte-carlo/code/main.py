# Metoda Monte Carlo: przybliża liczbę pi, losując punkty w kwadracie.
# Wejście: liczba punktów n >= 1 i ziarno (od 1 do 2^31 - 2).
# Wyjście: przybliżenie z sześcioma cyframi po kropce.
import sys

MULTIPLIER = 48271
MODULUS = 2**31 - 1


class LehmerGenerator:
    def __init__(self, seed: int) -> None:
        self._state = seed

    def generate_real(self) -> float:
        """Zwraca liczbę z przedziału (0, 1)."""
        self._state = self._state * MULTIPLIER % MODULUS
        return self._state / MODULUS


def estimate_pi_monte_carlo(point_count: int, seed: int) -> float:
    generator = LehmerGenerator(seed)
    hit_count = 0
    for _ in range(point_count):
        x = generator.generate_real()
        y = generator.generate_real()
        if x * x + y * y <= 1:
            hit_count += 1
    # Ćwiartka koła zajmuje pi / 4 pola kwadratu.
    return 4 * hit_count / point_count


def main() -> None:
    point_count, seed = map(int, sys.stdin.read().split())
    print(f"{estimate_pi_monte_carlo(point_count, seed):.6f}")


if __name__ == "__main__":
    main()
