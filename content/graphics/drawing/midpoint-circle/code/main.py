# Rysowanie okręgu: algorytm punktu środkowego na obrazie ze znaków.
# Wejście: szerokość, wysokość i q, a potem q okręgów (środek x y, promień).
# Wyjście: obraz, w którym # oznacza piksel okręgu, a kropka tło.
import sys

Image = list[list[str]]


def set_pixel(image: Image, x: int, y: int) -> None:
    if 0 <= y < len(image) and 0 <= x < len(image[y]):
        image[y][x] = "#"


def draw_midpoint_circle(
    image: Image, center_x: int, center_y: int, radius: int
) -> None:
    x, y = 0, radius
    # Ujemna wartość oznacza, że punkt (x + 1, y - 1/2) leży w kole.
    decision = 1 - radius
    while x <= y:
        for dx, dy in ((x, y), (-x, y), (x, -y), (-x, -y)):
            set_pixel(image, center_x + dx, center_y + dy)
            set_pixel(image, center_x + dy, center_y + dx)
        # Przyrosty liczymy ze współrzędnych sprzed kroku.
        if decision < 0:
            decision += 2 * x + 3
        else:
            decision += 2 * (x - y) + 5
            y -= 1
        x += 1


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    width, height, circle_count = (next(numbers) for _ in range(3))
    image = [["."] * width for _ in range(height)]
    for _ in range(circle_count):
        center_x, center_y, radius = (next(numbers) for _ in range(3))
        draw_midpoint_circle(image, center_x, center_y, radius)
    for row in image:
        print("".join(row))


if __name__ == "__main__":
    main()
