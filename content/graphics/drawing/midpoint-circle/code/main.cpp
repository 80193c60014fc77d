// Rysowanie okręgu: algorytm punktu środkowego na obrazie ze znaków.
// Wejście: szerokość, wysokość i q, a potem q okręgów (środek x y, promień).
// Wyjście: obraz, w którym # oznacza piksel okręgu, a kropka tło.
#include <iostream>
#include <string>
#include <vector>

using Image = std::vector<std::string>;

struct Point {
    int x = 0;
    int y = 0;
};

void set_pixel(Image& image, int x, int y) {
    const int height = static_cast<int>(image.size());
    const int width = static_cast<int>(image.front().size());
    if (x >= 0 && x < width && y >= 0 && y < height) {
        image[y][x] = '#';
    }
}

void set_mirrored_pixels(Image& image, Point center, int dx, int dy) {
    set_pixel(image, center.x + dx, center.y + dy);
    set_pixel(image, center.x - dx, center.y + dy);
    set_pixel(image, center.x + dx, center.y - dy);
    set_pixel(image, center.x - dx, center.y - dy);
}

void draw_midpoint_circle(Image& image, Point center, int radius) {
    int y = radius;
    // Ujemna wartość oznacza, że punkt (x + 1, y - 1/2) leży w kole.
    int decision = 1 - radius;
    for (int x = 0; x <= y; x++) {
        set_mirrored_pixels(image, center, x, y);
        set_mirrored_pixels(image, center, y, x);
        // Przyrosty liczymy ze współrzędnych sprzed kroku.
        if (decision < 0) {
            decision += 2 * x + 3;
        } else {
            decision += 2 * (x - y) + 5;
            y--;
        }
    }
}

int main() {
    int width = 0;
    int height = 0;
    int circle_count = 0;
    std::cin >> width >> height >> circle_count;
    Image image(height, std::string(width, '.'));
    for (int i = 0; i < circle_count; i++) {
        Point center;
        int radius = 0;
        std::cin >> center.x >> center.y >> radius;
        draw_midpoint_circle(image, center, radius);
    }
    for (const std::string& row : image) {
        std::cout << row << '\n';
    }
}
