# Algorytm Floyda-Steinberga: oddaje szarości czarnymi i białymi pikselami.
# Wejście: obraz w tekstowym formacie PGM (P2).
# Wyjście: czarno-biały obraz PGM po rozproszeniu błędu.
import re
import sys


def apply_floyd_steinberg(image: list[list[int]], max_value: int) -> None:
    """Zmienia obraz w miejscu."""
    width = len(image[0])
    # Kolumna x ma indeks x + 1, a skrajne pola leżą poza obrazem.
    errors = [0.0] * (width + 2)
    for row in image:
        next_errors = [0.0] * (width + 2)
        for x in range(width):
            value = row[x] + errors[x + 1]
            row[x] = 0 if value < max_value / 2 else max_value
            # Błąd dostaje prawy sąsiad i trzej dolni, licząc od lewej.
            error = value - row[x]
            errors[x + 2] += error * 7 / 16
            next_errors[x] += error * 3 / 16
            next_errors[x + 1] += error * 5 / 16
            next_errors[x + 2] += error / 16
        errors = next_errors


def main() -> None:
    # Komentarz w pliku PGM trwa od znaku # do końca wiersza.
    _signature, *tokens = re.sub(r"#.*", "", sys.stdin.read()).split()
    width, height, max_value, *pixels = map(int, tokens)
    image = [pixels[y * width : (y + 1) * width] for y in range(height)]
    apply_floyd_steinberg(image, max_value)
    print(f"P2\n{width} {height}\n{max_value}")
    for row in image:
        print(*row)


if __name__ == "__main__":
    main()
