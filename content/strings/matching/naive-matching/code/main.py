# Naiwne wyszukiwanie wzorca: sprawdza każde jego położenie w tekście.
# Wejście: wiersz z tekstem i wiersz z niepustym wzorcem.
# Wyjście: liczba wystąpień, a pod nią ich indeksy.
import sys


def find_naive_matches(text: str, pattern: str) -> list[int]:
    positions = []
    for i in range(len(text) - len(pattern) + 1):
        # Pierwsze j znaków wzorca pasuje do tekstu od indeksu i.
        j = 0
        while j < len(pattern) and text[i + j] == pattern[j]:
            j += 1
        if j == len(pattern):
            positions.append(i)
    return positions


def main() -> None:
    text = sys.stdin.readline().rstrip("\r\n")
    pattern = sys.stdin.readline().rstrip("\r\n")
    positions = find_naive_matches(text, pattern)
    print(len(positions))
    print(*positions)


if __name__ == "__main__":
    main()
