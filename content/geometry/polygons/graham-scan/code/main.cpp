// Algorytm Grahama: otoczka wypukła z punktów posortowanych według kąta.
// Wejście: n (co najmniej 1), a potem n punktów x y.
// Wyjście: liczba wierzchołków i one same, przeciwnie do wskazówek zegara.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <vector>

struct Point {
    long long x;
    long long y;
};

bool operator==(Point a, Point b) {
    return a.x == b.x && a.y == b.y;
}

bool is_lower(Point a, Point b) {
    return a.y != b.y ? a.y < b.y : a.x < b.x;
}

// Wynik dodatni oznacza skręt w lewo, a zero punkty współliniowe.
long long compute_turn(Point a, Point b, Point c) {
    return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

long long compute_squared_distance(Point a, Point b) {
    return (b.x - a.x) * (b.x - a.x) + (b.y - a.y) * (b.y - a.y);
}

std::vector<Point> graham_scan(std::vector<Point> points) {
    const Point pivot =
        *std::min_element(points.begin(), points.end(), is_lower);
    points.erase(std::remove(points.begin(), points.end(), pivot),
                 points.end());
    std::sort(points.begin(), points.end(), [pivot](Point a, Point b) {
        const long long turn = compute_turn(pivot, a, b);
        if (turn != 0) {
            return turn > 0;
        }
        // Bliższy punkt musi być pierwszy, żeby dalszy zdjął go ze stosu.
        return compute_squared_distance(pivot, a) <
               compute_squared_distance(pivot, b);
    });

    // Stos zawiera otoczkę punktów rozpatrzonych do tej pory.
    std::vector<Point> hull{pivot};
    for (const Point& point : points) {
        while (hull.size() >= 2 &&
               compute_turn(hull[hull.size() - 2], hull.back(), point) <= 0) {
            hull.pop_back();
        }
        hull.push_back(point);
    }
    return hull;
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<Point> points(count);
    for (auto& [x, y] : points) {
        std::cin >> x >> y;
    }

    const std::vector<Point> hull = graham_scan(points);

    std::cout << hull.size() << '\n';
    for (const auto& [x, y] : hull) {
        std::cout << x << ' ' << y << '\n';
    }
}
