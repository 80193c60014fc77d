// Przecinanie się odcinków: znajduje punkt wspólny odcinków AB i CD.
// Wejście: q, a potem q czwórek punktów A, B, C, D (całkowite pary x y).
// Wyjście: dla każdej czwórki TAK i punkt wspólny albo NIE.
#include <algorithm>
#include <initializer_list>
#include <iomanip>
#include <iostream>
#include <optional>

struct Point {
    long long x = 0;
    long long y = 0;
};

struct RealPoint {
    double x = 0;
    double y = 0;
};

long long compute_cross_product(Point a, Point b, Point p) {
    return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

// Nie mnożymy wyznaczników, bo iloczyn mógłby przekroczyć 64 bity.
bool have_opposite_signs(long long first, long long second) {
    return (first < 0 && second > 0) || (first > 0 && second < 0);
}

bool is_between(long long a, long long b, long long value) {
    return std::min(a, b) <= value && value <= std::max(a, b);
}

bool is_on_segment(Point a, Point b, Point p) {
    return is_between(a.x, b.x, p.x) && is_between(a.y, b.y, p.y) &&
           compute_cross_product(a, b, p) == 0;
}

std::optional<RealPoint> intersect_segments(Point a, Point b, Point c,
                                            Point d) {
    const long long det_a = compute_cross_product(c, d, a);
    const long long det_b = compute_cross_product(c, d, b);
    const long long det_c = compute_cross_product(a, b, c);
    const long long det_d = compute_cross_product(a, b, d);
    if (have_opposite_signs(det_a, det_b) &&
        have_opposite_signs(det_c, det_d)) {
        // Wzdłuż AB wyznacznik zmienia się liniowo, a t to jego miejsce zerowe.
        const double t = static_cast<double>(det_a) / (det_a - det_b);
        return RealPoint{a.x + t * (b.x - a.x), a.y + t * (b.y - a.y)};
    }
    // Odcinki, które się nie krzyżują, mogą się jeszcze stykać lub nakładać.
    for (const Point p : {a, b, c, d}) {
        if (is_on_segment(a, b, p) && is_on_segment(c, d, p)) {
            return RealPoint{static_cast<double>(p.x),
                             static_cast<double>(p.y)};
        }
    }
    return std::nullopt;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    std::cout << std::fixed << std::setprecision(4);
    for (int i = 0; i < query_count; i++) {
        Point a, b, c, d;
        std::cin >> a.x >> a.y >> b.x >> b.y >> c.x >> c.y >> d.x >> d.y;
        if (const auto point = intersect_segments(a, b, c, d)) {
            std::cout << "TAK " << point->x << ' ' << point->y << '\n';
        } else {
            std::cout << "NIE\n";
        }
    }
}
