# Wyrównywanie histogramu: rozkłada jasności pikseli na całą skalę.
# Wejście: obraz w tekstowym formacie PGM (P2).
# Wyjście: obraz PGM o wyrównanym histogramie.
import re
import sys
from collections import Counter


def equalize_histogram(pixels: list[int], max_value: int) -> list[int]:
    histogram = Counter(pixels)
    darkest = min(histogram)
    brighter_count = len(pixels) - histogram[darkest]
    # W jednolitym obrazie nie ma czego rozsuwać.
    if brighter_count == 0:
        return pixels.copy()
    table = [0] * (max_value + 1)
    rank = 0
    for v in range(darkest + 1, max_value + 1):
        rank += histogram[v]
        # Dodanie połowy dzielnika zaokrągla iloraz do najbliższej liczby.
        table[v] = (max_value * rank + brighter_count // 2) // brighter_count
    return [table[value] for value in pixels]


def main() -> None:
    # Komentarz w pliku PGM trwa od znaku # do końca wiersza.
    _signature, *tokens = re.sub(r"#.*", "", sys.stdin.read()).split()
    width, height, max_value, *pixels = map(int, tokens)
    equalized = equalize_histogram(pixels, max_value)
    print(f"P2\n{width} {height}\n{max_value}")
    for start in range(0, len(equalized), width):
        print(*equalized[start : start + width])


if __name__ == "__main__":
    main()
