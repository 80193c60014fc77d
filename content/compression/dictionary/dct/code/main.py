# Transformata kosinusowa: koduje i dekoduje bloki obrazu tak jak JPEG.
# Wejście: jakość od 1 do 100, a potem obraz PGM (P2) o jasnościach do 255.
# Wyjście: wiersz współczynników na każdy blok i odtworzony obraz PGM.
import math
import re
import sys
from itertools import product

Image = list[list[int]]
Block = list[list[float]]

SIZE = 8
LEVEL_SHIFT = 128
BASE_STEPS = [
    [16, 11, 10, 16, 24, 40, 51, 61],
    [12, 12, 14, 19, 26, 58, 60, 55],
    [14, 13, 16, 24, 40, 57, 69, 56],
    [14, 17, 22, 29, 51, 87, 80, 62],
    [18, 22, 37, 56, 68, 109, 103, 77],
    [24, 35, 55, 64, 81, 104, 113, 92],
    [49, 64, 78, 87, 103, 121, 120, 101],
    [72, 92, 95, 98, 112, 100, 103, 99],
]


def compute_basis_value(k: int, j: int) -> float:
    scale = math.sqrt((1 if k == 0 else 2) / SIZE)
    return scale * math.cos((2 * j + 1) * k * math.pi / (2 * SIZE))


def get_zigzag_key(cell: tuple[int, int]) -> tuple[int, int]:
    # Nieparzyste przekątne biegną w dół, a parzyste w górę.
    u, v = cell
    return u + v, u if (u + v) % 2 == 1 else v


BASIS = [[compute_basis_value(k, j) for j in range(SIZE)] for k in range(SIZE)]
ZIGZAG = sorted(product(range(SIZE), repeat=2), key=get_zigzag_key)


def transform_rows(block: Block, inverse: bool) -> Block:
    """Wynik jest transponowany, więc drugie wywołanie przekształci kolumny."""
    matrix = zip(*BASIS) if inverse else BASIS
    return [
        [sum(w * value for w, value in zip(weights, row)) for row in block]
        for weights in matrix
    ]


def dct(block: Block, inverse: bool = False) -> Block:
    return transform_rows(transform_rows(block, inverse), inverse)


def round_half_up(value: float) -> int:
    # Margines 1e-9 zaokrągla w górę także połówki obliczone z niedomiarem.
    return math.floor(value + 0.5 + 1e-9)


def compute_step(u: int, v: int, quality: int) -> int:
    percent = 5000 // quality if quality < 50 else 200 - 2 * quality
    return min(max((BASE_STEPS[u][v] * percent + 50) // 100, 1), 255)


def encode_block(image: Image, top: int, left: int, quality: int) -> list[int]:
    # Poza obrazem powtarzamy skrajne piksele.
    rows = [min(top + y, len(image) - 1) for y in range(SIZE)]
    columns = [min(left + x, len(image[0]) - 1) for x in range(SIZE)]
    f = dct([[image[y][x] - LEVEL_SHIFT for x in columns] for y in rows])
    code = [
        round_half_up(f[u][v] / compute_step(u, v, quality)) for u, v in ZIGZAG
    ]
    while len(code) > 1 and code[-1] == 0:
        code.pop()
    return code


def decode_block(
    code: list[int], image: Image, top: int, left: int, quality: int
) -> None:
    f = [[0.0] * SIZE for _ in range(SIZE)]
    for value, (u, v) in zip(code, ZIGZAG):
        f[u][v] = value * compute_step(u, v, quality)
    block = dct(f, inverse=True)
    for y, row in enumerate(image[top : top + SIZE]):
        for x in range(min(SIZE, len(row) - left)):
            pixel = round_half_up(block[y][x] + LEVEL_SHIFT)
            row[left + x] = min(max(pixel, 0), 255)


def main() -> None:
    # Komentarz w pliku PGM trwa od znaku # do końca wiersza.
    tokens = re.sub(r"#.*", "", sys.stdin.read()).split()
    quality, width, height = int(tokens[0]), int(tokens[2]), int(tokens[3])
    pixels = [int(token) for token in tokens[5:]]
    image = [pixels[y * width : (y + 1) * width] for y in range(height)]
    decoded = [[0] * width for _ in range(height)]
    for top, left in product(range(0, height, SIZE), range(0, width, SIZE)):
        code = encode_block(image, top, left, quality)
        print(*code)
        decode_block(code, decoded, top, left, quality)
    print(f"P2\n{width} {height}\n255")
    for row in decoded:
        print(*row)


if __name__ == "__main__":
    main()
