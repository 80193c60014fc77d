// Algorytm Bresenhama: wyznacza piksele leżące najbliżej odcinka AB.
// Wejście: q, a potem q odcinków (całkowite współrzędne końców A i B).
// Wyjście: dla każdego odcinka liczba pikseli i ich pary x y od A do B.
#include <algorithm>
#include <cstdlib>
#include <iostream>
#include <vector>

struct Point {
    int x = 0;
    int y = 0;
};

Point operator+(Point point, Point step) {
    return {point.x + step.x, point.y + step.y};
}

int get_sign(int value) {
    return (value > 0) - (value < 0);
}

std::vector<Point> compute_bresenham_line(Point a, Point b) {
    const int width = std::abs(b.x - a.x);
    const int height = std::abs(b.y - a.y);
    const int n = std::max(width, height);
    const int m = std::min(width, height);
    const Point diagonal{get_sign(b.x - a.x), get_sign(b.y - a.y)};
    const Point straight =
        width >= height ? Point{diagonal.x, 0} : Point{0, diagonal.y};

    std::vector<Point> pixels{a};
    // Dodatnia wartość oznacza, że bliżej odcinka leży piksel na ukos.
    int decision = 2 * m - n;
    for (int i = 0; i < n; i++) {
        if (decision > 0) {
            pixels.push_back(pixels.back() + diagonal);
            decision += 2 * (m - n);
        } else {
            pixels.push_back(pixels.back() + straight);
            decision += 2 * m;
        }
    }
    return pixels;
}

int main() {
    int segment_count = 0;
    std::cin >> segment_count;
    for (int i = 0; i < segment_count; i++) {
        Point a, b;
        std::cin >> a.x >> a.y >> b.x >> b.y;
        const std::vector<Point> pixels = compute_bresenham_line(a, b);
        std::cout << pixels.size() << '\n';
        for (const auto& [x, y] : pixels) {
            std::cout << x << ' ' << y << '\n';
        }
    }
}
