// Wypełnianie obszaru: przemalowuje jednobarwny obszar wskazanego piksela.
// Wejście: szerokość i wysokość, wiersze obrazu, piksel x y, nowy kolor (znak).
// Wyjście: liczba zmienionych pikseli i obraz po wypełnieniu.
#include <iostream>
#include <queue>
#include <string>
#include <vector>

using Image = std::vector<std::string>;

struct Point {
    int x = 0;
    int y = 0;
};

constexpr Point OFFSETS[] = {{0, -1}, {1, 0}, {0, 1}, {-1, 0}};

int flood_fill(Image& image, Point start, char new_color) {
    const char old_color = image[start.y][start.x];
    // Bez zmiany koloru nie dałoby się rozpoznać odwiedzonych pikseli.
    if (old_color == new_color) {
        return 0;
    }
    const int height = static_cast<int>(image.size());
    const int width = static_cast<int>(image.front().size());
    std::queue<Point> queue;
    image[start.y][start.x] = new_color;
    queue.push(start);
    int filled_count = 0;
    while (!queue.empty()) {
        const Point pixel = queue.front();
        queue.pop();
        filled_count++;
        for (const Point& offset : OFFSETS) {
            const int x = pixel.x + offset.x;
            const int y = pixel.y + offset.y;
            const bool is_inside = x >= 0 && x < width && y >= 0 && y < height;
            if (is_inside && image[y][x] == old_color) {
                // Malujemy od razu, aby piksel trafił do kolejki tylko raz.
                image[y][x] = new_color;
                queue.push({x, y});
            }
        }
    }
    return filled_count;
}

int main() {
    int width = 0;
    int height = 0;
    std::cin >> width >> height;
    Image image(height);
    for (std::string& row : image) {
        std::cin >> row;
    }
    Point start;
    char new_color = 0;
    std::cin >> start.x >> start.y >> new_color;
    std::cout << flood_fill(image, start, new_color) << '\n';
    for (const std::string& row : image) {
        std::cout << row << '\n';
    }
}
