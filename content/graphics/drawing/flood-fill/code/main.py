# Wypełnianie obszaru: przemalowuje jednobarwny obszar wskazanego piksela.
# Wejście: szerokość i wysokość, wiersze obrazu, piksel x y, nowy kolor (znak).
# Wyjście: liczba zmienionych pikseli i obraz po wypełnieniu.
import sys
from collections import deque

Image = list[list[str]]


def flood_fill(image: Image, start_x: int, start_y: int, new_color: str) -> int:
    old_color = image[start_y][start_x]
    # Bez zmiany koloru nie dałoby się rozpoznać odwiedzonych pikseli.
    if old_color == new_color:
        return 0
    width, height = len(image[0]), len(image)
    image[start_y][start_x] = new_color
    queue = deque([(start_x, start_y)])
    filled_count = 0
    while queue:
        pixel_x, pixel_y = queue.popleft()
        filled_count += 1
        for dx, dy in ((0, -1), (1, 0), (0, 1), (-1, 0)):
            x, y = pixel_x + dx, pixel_y + dy
            if 0 <= x < width and 0 <= y < height and image[y][x] == old_color:
                # Malujemy od razu, aby piksel trafił do kolejki tylko raz.
                image[y][x] = new_color
                queue.append((x, y))
    return filled_count


def main() -> None:
    _width, _height, *rows, x, y, new_color = sys.stdin.read().split()
    image = [list(row) for row in rows]
    print(flood_fill(image, int(x), int(y), new_color))
    for row in image:
        print("".join(row))


if __name__ == "__main__":
    main()
