# Funkcja Z: długość wspólnego prefiksu napisu i każdego jego sufiksu.
# Wejście: wiersz małych liter, być może pusty.
# Wyjście: tablica Z w jednym wierszu; Z[0] to długość napisu.
import sys


def compute_z_function(text: str) -> list[int]:
    if not text:
        return []
    n = len(text)
    z = [n]
    # Okno [left, right) to kopia prefiksu, która sięga najdalej w prawo.
    left = right = 0
    for i in range(1, n):
        # Wcześniejszemu wynikowi wolno ufać tylko do brzegu okna.
        length = min(z[i - left], right - i) if i < right else 0
        while i + length < n and text[length] == text[i + length]:
            length += 1
        z.append(length)
        if i + length > right:
            left, right = i, i + length
    return z


def main() -> None:
    text = sys.stdin.readline().rstrip("\r\n")
    print(*compute_z_function(text))


if __name__ == "__main__":
    main()
