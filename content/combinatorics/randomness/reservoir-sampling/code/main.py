# Próbkowanie rezerwuarowe: losuje k liczb ze strumienia.
# Wejście: wiersz z k i ziarnem (od 1 do 2^31 - 2), a potem strumień liczb.
# Wyjście: wylosowana próbka w jednym wierszu.
import sys

MULTIPLIER = 48271
MODULUS = 2**31 - 1


class Reservoir:
    def __init__(self, capacity: int, seed: int) -> None:
        self.sample: list[int] = []
        self._capacity = capacity
        self._seen_count = 0
        self._random_state = seed

    def add_item(self, item: int) -> None:
        self._seen_count += 1
        if self._seen_count <= self._capacity:
            self.sample.append(item)
            return
        # Element wchodzi z prawdopodobieństwem capacity / seen_count.
        index = self._generate_index(self._seen_count)
        if index < self._capacity:
            self.sample[index] = item

    def _generate_index(self, bound: int) -> int:
        """Generator Lehmera: zwraca liczbę od 0 do bound - 1."""
        # Stany powyżej limit odrzucamy, bo faworyzowałyby małe indeksy.
        limit = MODULUS - 1 - (MODULUS - 1) % bound
        while True:
            self._random_state = self._random_state * MULTIPLIER % MODULUS
            if self._random_state <= limit:
                return (self._random_state - 1) % bound


def main() -> None:
    capacity, seed = map(int, sys.stdin.readline().split())
    reservoir = Reservoir(capacity, seed)
    for line in sys.stdin:
        for token in line.split():
            reservoir.add_item(int(token))
    print(*reservoir.sample)


if __name__ == "__main__":
    main()
