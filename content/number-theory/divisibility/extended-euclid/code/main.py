# Rozszerzony algorytm Euklidesa: znajduje d = NWD(a, b) = a * x + b * y.
# Wejście: liczba par, a potem pary liczb całkowitych a i b.
# Wyjście: d, x, y z wersji iteracyjnej, a pod nimi z rekurencyjnej.
import sys
from typing import NamedTuple


# Każdy wiersz spełnia równość r = a * x + b * y.
class Row(NamedTuple):
    r: int
    x: int
    y: int


# Dla ujemnych danych r może wyjść ujemne; znak zmieniamy w całym wierszu.
def normalize_sign(row: Row) -> Row:
    return Row(-row.r, -row.x, -row.y) if row.r < 0 else row


def extended_euclid(a: int, b: int) -> Row:
    u = Row(a, 1, 0)
    v = Row(b, 0, 1)
    while v.r != 0:
        q = u.r // v.r
        u, v = v, Row(u.r - q * v.r, u.x - q * v.x, u.y - q * v.y)
    return normalize_sign(u)


def extended_euclid_recursive(a: int, b: int) -> Row:
    if b == 0:
        return normalize_sign(Row(a, 1, 0))
    d, x, y = extended_euclid_recursive(b, a % b)
    # Do równości dla mniejszej pary wstawiamy a mod b = a - q * b.
    q = a // b
    return Row(d, y, x - q * y)


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    query_count = next(numbers)
    for _ in range(query_count):
        a, b = next(numbers), next(numbers)
        print(*extended_euclid(a, b))
        print(*extended_euclid_recursive(a, b))


if __name__ == "__main__":
    main()
