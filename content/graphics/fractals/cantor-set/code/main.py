# Zbiór Cantora: wyznacza odcinki stopnia n i bada przynależność ułamków.
# Wejście: stopień n i liczba k, a potem k ułamków p q z przedziału [0, 1].
# Wyjście: końce kawałków odcinka [0, 3^n], a potem k słów TAK lub NIE.
import sys
from collections.abc import Iterator

Segment = tuple[int, int]


def generate_cantor(start: int, length: int, n: int) -> Iterator[Segment]:
    """Długość musi być podzielna przez 3^n."""
    if n == 0:
        yield start, start + length
        return
    third = length // 3
    yield from generate_cantor(start, third, n - 1)
    yield from generate_cantor(start + 2 * third, third, n - 1)


def is_in_cantor_set(p: int, q: int) -> bool:
    # Licznik ma q + 1 możliwych wartości, więc później tylko się powtarza.
    for _ in range(q + 1):
        p *= 3
        if q < p < 2 * q:
            return False
        if p >= 2 * q:
            p -= 2 * q
    return True


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, fraction_count = next(numbers), next(numbers)
    for start, end in generate_cantor(0, 3**n, n):
        print(start, end)
    for _ in range(fraction_count):
        p, q = next(numbers), next(numbers)
        print("TAK" if is_in_cantor_set(p, q) else "NIE")


if __name__ == "__main__":
    main()
