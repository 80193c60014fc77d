# Szkic Count-Min: szacuje z góry liczbę wystąpień klucza.
# Wejście: d, w i q, a potem q poleceń: + x c (dolicz), ? x (oszacuj).
# Wyjście: oszacowanie dla każdego pytania.
from dataclasses import dataclass

PRIME = 2**31 - 1
RANDOM_MULTIPLIER = 48271


@dataclass
class Row:
    a: int
    b: int
    counters: list[int]

    def get_column(self, key: int) -> int:
        return (self.a * key + self.b) % PRIME % len(self.counters)


class CountMinSketch:
    """Klucze to liczby od 0 do PRIME - 1, a ziarno od 1 do PRIME - 1."""

    def __init__(self, depth: int, width: int, seed: int) -> None:
        self._rows: list[Row] = []
        for _ in range(depth):
            # Współczynniki to kolejne stany generatora liniowego.
            a = seed * RANDOM_MULTIPLIER % PRIME
            b = a * RANDOM_MULTIPLIER % PRIME
            seed = b
            self._rows.append(Row(a, b, [0] * width))

    def add(self, key: int, count: int = 1) -> None:
        for row in self._rows:
            row.counters[row.get_column(key)] += count

    def estimate_count(self, key: int) -> int:
        # Kolizje tylko zawyżają liczniki, więc najmniejszy jest najlepszy.
        return min(row.counters[row.get_column(key)] for row in self._rows)


def main() -> None:
    depth, width, command_count = map(int, input().split())
    sketch = CountMinSketch(depth, width, seed=123456789)
    for _ in range(command_count):
        match input().split():
            case ["+", key, count]:
                sketch.add(int(key), int(count))
            case ["?", key]:
                print(sketch.estimate_count(int(key)))


if __name__ == "__main__":
    main()
