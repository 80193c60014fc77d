# Algorytm Myersa: najkrótsza lista różnic między dwiema wersjami pliku.
# Wejście: n i m, a potem n wierszy starej wersji i m wierszy nowej.
# Wyjście: liczba zmian i wiersze: - usunięty, + wstawiony, = wspólny.
import sys
from typing import NamedTuple


class DiffLine(NamedTuple):
    sign: str
    text: str


def is_insertion(previous: list[int], r: int) -> bool:
    """Czy najdalsza ścieżka z r usunięciami opuszcza ten front w dół?"""
    return r == 0 or (r < len(previous) and previous[r - 1] < previous[r])


def find_fronts(a: list[str], b: list[str]) -> list[list[int]]:
    """Zwraca fronty wszystkich rund poza ostatnią, która sięga celu."""
    # fronts[d][r] to największe x po d zmianach, w tym r usunięciach.
    fronts: list[list[int]] = []
    previous = [0]
    while True:
        d = len(fronts)
        front = []
        for r in range(d + 1):
            if is_insertion(previous, r):
                x = previous[r]
            else:
                x = previous[r - 1] + 1
            y = x - (2 * r - d)
            while x < len(a) and y < len(b) and a[x] == b[y]:
                x += 1
                y += 1
            if x >= len(a) and y >= len(b):
                return fronts
            front.append(x)
        fronts.append(front)
        previous = front


def compute_myers_diff(a: list[str], b: list[str]) -> list[DiffLine]:
    fronts = find_fronts(a, b)
    diff = []
    x, y = len(a), len(b)
    for d in range(len(fronts), 0, -1):
        previous = fronts[d - 1]
        r = (x - y + d) // 2
        inserted = is_insertion(previous, r)
        # Cofamy się po skosach do miejsca wejścia na przekątną.
        entry_x = previous[r] if inserted else previous[r - 1] + 1
        while x > entry_x:
            x -= 1
            y -= 1
            diff.append(DiffLine("=", a[x]))
        if inserted:
            y -= 1
            diff.append(DiffLine("+", b[y]))
        else:
            x -= 1
            diff.append(DiffLine("-", a[x]))
    # Został wspólny początek plików, pokonany w rundzie zerowej.
    return [DiffLine("=", text) for text in a[:x]] + diff[::-1]


def read_lines(count: int) -> list[str]:
    return [sys.stdin.readline().rstrip("\r\n") for _ in range(count)]


def main() -> None:
    n, m = map(int, sys.stdin.readline().split())
    a = read_lines(n)
    b = read_lines(m)
    diff = compute_myers_diff(a, b)
    print(sum(line.sign != "=" for line in diff))
    for sign, text in diff:
        print(sign, text)


if __name__ == "__main__":
    main()
