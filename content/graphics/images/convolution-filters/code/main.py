# Filtr splotowy: zastępuje każdy piksel ważoną sumą jego otoczenia.
# Wejście: obraz PGM (P2), nieparzyste k i maska k na k.
# Wyjście: przefiltrowany obraz PGM.
import re
import sys
from itertools import islice

Matrix = list[list[int]]


def clamp_value(value: int, limit: int) -> int:
    return min(max(value, 0), limit)


def compute_weighted_sum(image: Matrix, kernel: Matrix, y: int, x: int) -> int:
    radius = len(kernel) // 2
    total = 0
    # Odejmowanie indeksów obraca maskę o 180 stopni, a ich przycinanie
    # powiela piksele z brzegu obrazu.
    for i, weights in enumerate(kernel):
        row = image[clamp_value(y + radius - i, len(image) - 1)]
        for j, weight in enumerate(weights):
            total += weight * row[clamp_value(x + radius - j, len(row) - 1)]
    return total


def convolve_image(image: Matrix, kernel: Matrix, max_value: int) -> Matrix:
    divisor = max(sum(map(sum, kernel)), 1)
    height, width = len(image), len(image[0])
    result = [[0] * width for _ in range(height)]
    for y in range(height):
        for x in range(width):
            total = compute_weighted_sum(image, kernel, y, x)
            rounded = (total + divisor // 2) // divisor
            result[y][x] = clamp_value(rounded, max_value)
    return result


def main() -> None:
    # Komentarz w pliku PGM trwa od znaku # do końca wiersza.
    _signature, *tokens = re.sub(r"#.*", "", sys.stdin.read()).split()
    numbers = map(int, tokens)
    width, height, max_value = islice(numbers, 3)
    image = [list(islice(numbers, width)) for _ in range(height)]
    k = next(numbers)
    kernel = [list(islice(numbers, k)) for _ in range(k)]
    print(f"P2\n{width} {height}\n{max_value}")
    for row in convolve_image(image, kernel, max_value):
        print(*row)


if __name__ == "__main__":
    main()
