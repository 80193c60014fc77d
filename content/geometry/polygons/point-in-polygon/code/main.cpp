// Punkt w wielokącie: liczy przecięcia brzegu z półprostą biegnącą w prawo.
// Wejście: n i q, n kolejnych wierzchołków x y, a potem q punktów x y.
// Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.
#include <iostream>
#include <vector>

struct Point {
    long long x = 0;
    long long y = 0;
};

enum class Location { inside, boundary, outside };

bool is_between(Point u, Point v, Point p) {
    // Punkt prostej leży poza odcinkiem, gdy ma oba końce po jednej stronie.
    return (u.x - p.x) * (v.x - p.x) + (u.y - p.y) * (v.y - p.y) <= 0;
}

Location locate_in_polygon(const std::vector<Point>& polygon, Point p) {
    int crossing_count = 0;
    Point u = polygon.back();
    for (const Point& v : polygon) {
        const long long cross =
            (v.x - u.x) * (p.y - u.y) - (v.y - u.y) * (p.x - u.x);
        if (cross == 0 && is_between(u, v, p)) {
            return Location::boundary;
        }
        // Wierzchołek na wysokości p traktujemy jak leżący pod półprostą.
        const bool is_upward = u.y <= p.y && p.y < v.y;
        const bool is_downward = v.y <= p.y && p.y < u.y;
        if ((is_upward && cross > 0) || (is_downward && cross < 0)) {
            ++crossing_count;
        }
        u = v;
    }
    return crossing_count % 2 == 1 ? Location::inside : Location::outside;
}

int main() {
    const char* const labels[] = {"TAK", "BRZEG", "NIE"};
    int n = 0;
    int q = 0;
    std::cin >> n >> q;
    std::vector<Point> polygon(n);
    for (auto& [x, y] : polygon) {
        std::cin >> x >> y;
    }
    for (int i = 0; i < q; ++i) {
        Point p;
        std::cin >> p.x >> p.y;
        const Location location = locate_in_polygon(polygon, p);
        std::cout << labels[static_cast<int>(location)] << '\n';
    }
}
