// Najmniejszy okrąg otaczający: dodaje punkty w losowej kolejności.
// Wejście: n (co najmniej 1), a potem n punktów x y od -10000 do 10000.
// Wyjście: środek okręgu, a pod nim promień.
#include <algorithm>
#include <cmath>
#include <cstddef>
#include <iomanip>
#include <iostream>
#include <random>
#include <vector>

struct Point {
    long long x;
    long long y;
};

Point operator-(Point a, Point b) {
    return {a.x - b.x, a.y - b.y};
}

// Koło w(x^2 + y^2) <= ux + vy, gdzie x i y liczymy od punktu origin.
struct Circle {
    Point origin;
    long long u;
    long long v;
    long long w;

    bool contains_point(Point point) const {
        const auto [x, y] = point - origin;
        return w * (x * x + y * y) <= u * x + v * y;
    }
};

Circle create_diameter_circle(Point a, Point b) {
    return {a, b.x - a.x, b.y - a.y, 1};
}

Circle create_circumcircle(Point a, Point b, Point c) {
    const auto [bx, by] = b - a;
    const auto [cx, cy] = c - a;
    const long long u = (bx * bx + by * by) * cy - (cx * cx + cy * cy) * by;
    const long long v = (cx * cx + cy * cy) * bx - (bx * bx + by * by) * cx;
    const long long w = bx * cy - by * cx;
    // Ujemne w odwróciłoby nierówność opisującą koło.
    return w > 0 ? Circle{a, u, v, w} : Circle{a, -u, -v, -w};
}

// Okrąg przez points[i] oraz points[j], który otacza punkty sprzed j.
Circle enclose_with_two_points(const std::vector<Point>& points, std::size_t i,
                               std::size_t j) {
    Circle circle = create_diameter_circle(points[i], points[j]);
    for (std::size_t k = 0; k < j; ++k) {
        if (!circle.contains_point(points[k])) {
            circle = create_circumcircle(points[i], points[j], points[k]);
        }
    }
    return circle;
}

// Okrąg przez points[i], który otacza wszystkie wcześniejsze punkty.
Circle enclose_with_one_point(const std::vector<Point>& points, std::size_t i) {
    Circle circle = create_diameter_circle(points[i], points[i]);
    for (std::size_t j = 0; j < i; ++j) {
        if (!circle.contains_point(points[j])) {
            circle = enclose_with_two_points(points, i, j);
        }
    }
    return circle;
}

// Zmienia kolejność punktów: tasuje je za pomocą generatora Lehmera.
Circle find_enclosing_circle(std::vector<Point>& points, unsigned seed) {
    std::shuffle(points.begin(), points.end(), std::minstd_rand(seed));
    Circle circle = create_diameter_circle(points[0], points[0]);
    for (std::size_t i = 1; i < points.size(); ++i) {
        if (!circle.contains_point(points[i])) {
            circle = enclose_with_one_point(points, i);
        }
    }
    return circle;
}

int main() {
    constexpr unsigned default_seed = 1;
    std::size_t count = 0;
    std::cin >> count;
    std::vector<Point> points(count);
    for (auto& [x, y] : points) {
        std::cin >> x >> y;
    }

    const auto [origin, u, v, w] = find_enclosing_circle(points, default_seed);

    const double dx = u / (2.0 * w);
    const double dy = v / (2.0 * w);
    std::cout << std::fixed << std::setprecision(4);
    std::cout << origin.x + dx << ' ' << origin.y + dy << '\n';
    std::cout << std::hypot(dx, dy) << '\n';
}
