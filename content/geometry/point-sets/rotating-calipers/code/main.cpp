// Para najdalszych punktów: obraca suwmiarkę wokół otoczki wypukłej.
// Wejście: n (co najmniej 2), a potem n punktów x y.
// Wyjście: kwadrat największej odległości, a pod nim oba punkty.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <vector>

struct Point {
    long long x;
    long long y;
};

struct Pair {
    long long squared_distance;
    Point first;
    Point second;
};

bool operator<(Point a, Point b) {
    return a.x != b.x ? a.x < b.x : a.y < b.y;
}

// Podwojone pole trójkąta, dodatnie przy skręcie w lewo.
long long compute_turn(Point a, Point b, Point c) {
    return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

// Brzeg otoczki bez ostatniego punktu, który zaczyna drugi brzeg.
std::vector<Point> build_chain(const std::vector<Point>& points) {
    std::vector<Point> chain;
    for (const Point& p : points) {
        while (chain.size() >= 2 &&
               compute_turn(chain[chain.size() - 2], chain.back(), p) <= 0) {
            chain.pop_back();
        }
        chain.push_back(p);
    }
    chain.pop_back();
    return chain;
}

std::vector<Point> build_hull(std::vector<Point> points) {
    std::sort(points.begin(), points.end());
    std::vector<Point> hull = build_chain(points);
    std::reverse(points.begin(), points.end());
    const std::vector<Point> upper = build_chain(points);
    hull.insert(hull.end(), upper.begin(), upper.end());
    return hull;
}

Pair find_farthest_pair(const std::vector<Point>& points) {
    const std::vector<Point> hull = build_hull(points);
    const std::size_t h = hull.size();
    Pair best{0, hull[0], hull[0]};
    std::size_t j = 1;
    for (std::size_t i = 0; i < h; ++i) {
        const Point a = hull[i];
        const Point b = hull[(i + 1) % h];
        // Wierzchołek najdalszy od boku przesuwa się tylko do przodu.
        while (compute_turn(a, b, hull[(j + 1) % h]) >
               compute_turn(a, b, hull[j])) {
            j = (j + 1) % h;
        }
        const long long dx = hull[j].x - a.x;
        const long long dy = hull[j].y - a.y;
        if (dx * dx + dy * dy > best.squared_distance) {
            best = {dx * dx + dy * dy, a, hull[j]};
        }
    }
    return best;
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<Point> points(count);
    for (auto& [x, y] : points) {
        std::cin >> x >> y;
    }

    const auto [squared_distance, first, second] = find_farthest_pair(points);

    std::cout << squared_distance << '\n';
    std::cout << first.x << ' ' << first.y << '\n';
    std::cout << second.x << ' ' << second.y << '\n';
}
