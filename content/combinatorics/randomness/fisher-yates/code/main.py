# Tasowanie Fishera-Yatesa: ustawia liczby w losowej kolejności.
# Wejście: n i ziarno (od 1 do 2^31 - 2), a potem n liczb.
# Wyjście: potasowane liczby w jednym wierszu.
import sys

MULTIPLIER = 48271
MODULUS = 2**31 - 1


class LehmerGenerator:
    def __init__(self, seed: int) -> None:
        self._state = seed

    def generate_index(self, bound: int) -> int:
        """Zwraca liczbę od 0 do bound - 1."""
        # Stany od 1 do limit dają każdą resztę tyle samo razy.
        limit = MODULUS - 1 - (MODULUS - 1) % bound
        while True:
            self._state = self._state * MULTIPLIER % MODULUS
            if self._state <= limit:
                return (self._state - 1) % bound


def fisher_yates_shuffle(values: list[int], generator: LehmerGenerator) -> None:
    for i in range(len(values) - 1, 0, -1):
        # Pula obejmuje też indeks i: element może zostać na miejscu.
        j = generator.generate_index(i + 1)
        values[i], values[j] = values[j], values[i]


def main() -> None:
    _, seed, *values = map(int, sys.stdin.read().split())
    fisher_yates_shuffle(values, LehmerGenerator(seed))
    print(*values)


if __name__ == "__main__":
    main()
