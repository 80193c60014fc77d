# Algorytm Karpa-Rabina: wyszukiwanie wzorca za pomocą hasza kroczącego.
# Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
# Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
import sys

BASE = 257
MODULUS = 1_000_000_007


def compute_hash(text: str) -> int:
    result = 0
    for symbol in text:
        result = (result * BASE + ord(symbol)) % MODULUS
    return result


def search_rabin_karp(text: str, pattern: str) -> list[int]:
    n, m = len(text), len(pattern)
    # Waga pierwszego znaku okna.
    weight = pow(BASE, m - 1, MODULUS)
    pattern_hash = compute_hash(pattern)
    window_hash = compute_hash(text[:m])
    positions = []
    for start in range(n - m + 1):
        # Równe hasze mogą być kolizją, więc sprawdzamy też znaki.
        if window_hash == pattern_hash and text.startswith(pattern, start):
            positions.append(start)
        if start + m < n:
            # W Pythonie reszta nie będzie ujemna nawet dla ujemnej różnicy.
            window_hash -= ord(text[start]) * weight
            window_hash = (window_hash * BASE + ord(text[start + m])) % MODULUS
    return positions


def main() -> None:
    text = sys.stdin.readline().rstrip("\r\n")
    pattern = sys.stdin.readline().rstrip("\r\n")
    positions = search_rabin_karp(text, pattern)
    print(len(positions))
    print(*positions)


if __name__ == "__main__":
    main()
