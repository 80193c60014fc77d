// Punkt w trójkącie: porównuje znaki trzech iloczynów wektorowych.
// Wejście: q, trzy wierzchołki x y, a potem q badanych punktów x y.
// Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.
#include <algorithm>
#include <iostream>

struct Point {
    long long x = 0;
    long long y = 0;
};

enum class Location { inside, boundary, outside };

// Wynik jest dodatni, gdy p leży na lewo od wektora z a do b.
long long compute_cross(Point a, Point b, Point p) {
    return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

bool is_in_bounding_box(Point a, Point b, Point c, Point p) {
    const auto [min_x, max_x] = std::minmax({a.x, b.x, c.x});
    const auto [min_y, max_y] = std::minmax({a.y, b.y, c.y});
    return min_x <= p.x && p.x <= max_x && min_y <= p.y && p.y <= max_y;
}

Location locate_in_triangle(Point a, Point b, Point c, Point p) {
    // Bez tego testu współliniowe wierzchołki miałyby za brzeg całą prostą.
    if (!is_in_bounding_box(a, b, c, p)) {
        return Location::outside;
    }
    const long long d1 = compute_cross(a, b, p);
    const long long d2 = compute_cross(b, c, p);
    const long long d3 = compute_cross(c, a, p);
    // Przeciwne znaki wykluczają punkt przy obu kierunkach obiegu.
    if (std::max({d1, d2, d3}) > 0 && std::min({d1, d2, d3}) < 0) {
        return Location::outside;
    }
    const bool has_zero = d1 == 0 || d2 == 0 || d3 == 0;
    return has_zero ? Location::boundary : Location::inside;
}

Point read_point() {
    Point point;
    std::cin >> point.x >> point.y;
    return point;
}

int main() {
    const char* const labels[] = {"TAK", "BRZEG", "NIE"};
    int q = 0;
    std::cin >> q;
    const Point a = read_point();
    const Point b = read_point();
    const Point c = read_point();
    for (int i = 0; i < q; ++i) {
        const Location location = locate_in_triangle(a, b, c, read_point());
        std::cout << labels[static_cast<int>(location)] << '\n';
    }
}
