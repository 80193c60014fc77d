# Algorytm Bresenhama: wyznacza piksele leżące najbliżej odcinka AB.
# Wejście: q, a potem q odcinków (całkowite współrzędne końców A i B).
# Wyjście: dla każdego odcinka liczba pikseli i ich pary x y od A do B.
import sys

Pixel = tuple[int, int]


def get_sign(value: int) -> int:
    return (value > 0) - (value < 0)


def compute_bresenham_line(a: Pixel, b: Pixel) -> list[Pixel]:
    x, y = a
    dx, dy = b[0] - x, b[1] - y
    m, n = sorted((abs(dx), abs(dy)))
    diagonal = (get_sign(dx), get_sign(dy))
    straight = (get_sign(dx), 0) if abs(dx) >= abs(dy) else (0, get_sign(dy))
    # Dodatnia wartość oznacza, że bliżej odcinka leży piksel na ukos.
    decision = 2 * m - n
    pixels = [a]
    for _ in range(n):
        if decision > 0:
            step_x, step_y = diagonal
            decision += 2 * (m - n)
        else:
            step_x, step_y = straight
            decision += 2 * m
        x += step_x
        y += step_y
        pixels.append((x, y))
    return pixels


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    segment_count = next(numbers)
    for _ in range(segment_count):
        a = (next(numbers), next(numbers))
        b = (next(numbers), next(numbers))
        pixels = compute_bresenham_line(a, b)
        print(len(pixels))
        for x, y in pixels:
            print(x, y)


if __name__ == "__main__":
    main()
