// Obcinanie uszu: dzieli wielokąt prosty na trójkąty.
// Wejście: n, a potem n kolejnych wierzchołków x y.
// Wyjście: n - 2 trójek numerów wierzchołków albo BRAK, gdy zabraknie uszu.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <numeric>
#include <vector>

struct Point {
    long long x, y;
};

struct Triangle {
    int a, b, c;
};

using Polygon = std::vector<Point>;

long long compute_cross(Point a, Point b, Point p) {
    return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

bool is_clockwise(const Polygon& polygon) {
    long long doubled_area = 0;
    for (std::size_t i = 2; i < polygon.size(); ++i) {
        doubled_area += compute_cross(polygon[0], polygon[i - 1], polygon[i]);
    }
    return doubled_area < 0;
}

bool is_in_triangle(Point a, Point b, Point c, Point p) {
    // Brzeg też się liczy: cięcie nie może przejść przez wierzchołek.
    return compute_cross(a, b, p) >= 0 && compute_cross(b, c, p) >= 0 &&
           compute_cross(c, a, p) >= 0;
}

Triangle get_triangle(const std::vector<int>& remaining, std::size_t i) {
    const int previous = i == 0 ? remaining.back() : remaining[i - 1];
    return {previous, remaining[i], remaining[(i + 1) % remaining.size()]};
}

bool is_ear(const Polygon& polygon, const std::vector<int>& remaining,
            std::size_t i) {
    const auto [a, b, c] = get_triangle(remaining, i);
    if (compute_cross(polygon[a], polygon[b], polygon[c]) <= 0) {
        return false;
    }
    for (const int v : remaining) {
        if (v != a && v != b && v != c &&
            is_in_triangle(polygon[a], polygon[b], polygon[c], polygon[v])) {
            return false;
        }
    }
    return true;
}

// Zwraca pusty wektor, gdy zabraknie uszu.
std::vector<Triangle> clip_ears(const Polygon& polygon) {
    std::vector<int> remaining(polygon.size());
    std::iota(remaining.begin(), remaining.end(), 0);
    if (is_clockwise(polygon)) {
        std::reverse(remaining.begin(), remaining.end());
    }
    // Flaga ears[i] dotyczy wierzchołka remaining[i].
    std::vector<bool> ears;
    for (std::size_t i = 0; i < remaining.size(); ++i) {
        ears.push_back(is_ear(polygon, remaining, i));
    }
    std::vector<Triangle> triangles;
    while (remaining.size() >= 3) {
        const auto ear = std::find(ears.begin(), ears.end(), true);
        if (ear == ears.end()) {
            return {};
        }
        const std::size_t i = ear - ears.begin();
        triangles.push_back(get_triangle(remaining, i));
        remaining.erase(remaining.begin() + i);
        ears.erase(ear);
        // Wynik testu mógł się zmienić tylko u sąsiadów obciętego ucha.
        const std::size_t count = remaining.size();
        for (const auto neighbor : {(i + count - 1) % count, i % count}) {
            ears[neighbor] = is_ear(polygon, remaining, neighbor);
        }
    }
    return triangles;
}

int main() {
    int n = 0;
    std::cin >> n;
    Polygon polygon(n);
    for (auto& [x, y] : polygon) {
        std::cin >> x >> y;
    }
    const std::vector<Triangle> triangles = clip_ears(polygon);
    if (triangles.empty()) {
        std::cout << "BRAK\n";
    }
    for (const auto& [a, b, c] : triangles) {
        std::cout << a << ' ' << b << ' ' << c << '\n';
    }
}
