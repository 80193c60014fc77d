# Liniowy generator kongruencyjny: wytwarza liczby pseudolosowe.
# Wejście: n, a potem mnożnik, przyrost, moduł (do 2^32) i ziarno.
# Wyjście: n kolejnych wyrazów ciągu w jednym wierszu.
import sys
from dataclasses import dataclass


@dataclass
class LinearCongruential:
    multiplier: int
    increment: int
    modulus: int
    # Na początku ziarno, potem ostatnio wylosowana liczba.
    state: int

    def generate_value(self) -> int:
        product = self.multiplier * self.state
        self.state = (product + self.increment) % self.modulus
        return self.state


def main() -> None:
    count, a, c, m, seed = map(int, sys.stdin.read().split())
    generator = LinearCongruential(a, c, m, seed)
    print(*(generator.generate_value() for _ in range(count)))


if __name__ == "__main__":
    main()
