# Szyfr Playfaira: zamienia pary liter według kwadratu. Kod służy do nauki.
# Wejście: hasło, q, a potem q poleceń `E tekst` lub `D szyfrogram`.
# Wyjście: dla każdego polecenia pary liter rozdzielone spacjami.
import re
from collections.abc import Iterator
from string import ascii_uppercase

SIDE = 5
ENCRYPT_STEP = 1
DECRYPT_STEP = SIDE - 1


def normalize_text(text: str) -> str:
    return re.sub("[^A-Za-z]", "", text).upper().replace("J", "I")


def build_square(key: str) -> str:
    """Zwraca 25 liter kwadratu, wiersz po wierszu."""
    # Słownik zachowuje kolejność pierwszych wystąpień.
    return "".join(dict.fromkeys(normalize_text(key + ascii_uppercase)))


def split_pairs(letters: str) -> Iterator[str]:
    i = 0
    while i < len(letters):
        first = letters[i]
        i += 1
        if i < len(letters) and letters[i] != first:
            yield first + letters[i]
            i += 1
        else:
            # Wypełniacz nie zużywa litery tekstu.
            yield first + ("Q" if first == "X" else "X")


def substitute_pair(square: str, pair: str, step: int) -> str:
    row1, column1 = divmod(square.index(pair[0]), SIDE)
    row2, column2 = divmod(square.index(pair[1]), SIDE)
    if row1 == row2:
        column1 = (column1 + step) % SIDE
        column2 = (column2 + step) % SIDE
    elif column1 == column2:
        row1 = (row1 + step) % SIDE
        row2 = (row2 + step) % SIDE
    else:
        column1, column2 = column2, column1
    return square[row1 * SIDE + column1] + square[row2 * SIDE + column2]


def apply_playfair(text: str, square: str, step: int) -> list[str]:
    pairs = split_pairs(normalize_text(text))
    return [substitute_pair(square, pair, step) for pair in pairs]


def main() -> None:
    square = build_square(input())
    query_count = int(input())
    for _ in range(query_count):
        line = input()
        step = ENCRYPT_STEP if line.startswith("E") else DECRYPT_STEP
        print(" ".join(apply_playfair(line[1:], square, step)))


if __name__ == "__main__":
    main()
