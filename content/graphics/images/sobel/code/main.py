# Operator Sobela: wyznacza siłę krawędzi w każdym pikselu obrazu.
# Wejście: obraz w tekstowym formacie PGM (P2).
# Wyjście: obraz PGM z długościami gradientu podzielonymi przez 4.
import math
import re
import sys

Image = list[list[int]]


def get_pixel(image: Image, y: int, x: int) -> int:
    # Powielamy skrajne piksele, żeby brzeg obrazu nie udawał krawędzi.
    row = image[min(max(y, 0), len(image) - 1)]
    return row[min(max(x, 0), len(row) - 1)]


def compute_magnitude(image: Image, y: int, x: int) -> float:
    gx = gy = 0
    for i, weight in ((-1, 1), (0, 2), (1, 1)):
        gx += weight * get_pixel(image, y + i, x + 1)
        gx -= weight * get_pixel(image, y + i, x - 1)
        gy += weight * get_pixel(image, y + 1, x + i)
        gy -= weight * get_pixel(image, y - 1, x + i)
    return math.sqrt(gx * gx + gy * gy)


def apply_sobel(image: Image, max_value: int) -> Image:
    height, width = len(image), len(image[0])
    edges = [[0] * width for _ in range(height)]
    for y in range(height):
        for x in range(width):
            # Dzielimy przez sumę wag 1 + 2 + 1, by wrócić do skali jasności.
            strength = compute_magnitude(image, y, x) / 4
            edges[y][x] = min(int(strength + 0.5), max_value)
    return edges


def main() -> None:
    # Komentarz w pliku PGM trwa od znaku # do końca wiersza.
    _signature, *tokens = re.sub(r"#.*", "", sys.stdin.read()).split()
    width, height, max_value, *pixels = map(int, tokens)
    image = [pixels[y * width : (y + 1) * width] for y in range(height)]
    print(f"P2\n{width} {height}\n{max_value}")
    for row in apply_sobel(image, max_value):
        print(*row)


if __name__ == "__main__":
    main()
