// Odległość punktu od odcinka i od prostej.
// Wejście: q, a potem q trójek punktów A, B, P (całkowite pary x y).
// Wyjście: odległość P od odcinka AB i od prostej AB (BRAK, gdy A = B).
#include <cmath>
#include <cstdlib>
#include <iomanip>
#include <iostream>

struct Point {
    long long x = 0;
    long long y = 0;
};

long long compute_cross_product(Point a, Point b, Point p) {
    return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

long long compute_dot_product(Point a, Point b, Point p) {
    return (b.x - a.x) * (p.x - a.x) + (b.y - a.y) * (p.y - a.y);
}

double get_distance(Point a, Point b) {
    return std::hypot(b.x - a.x, b.y - a.y);
}

// Dzieli pole równoległoboku przez podstawę. Wymaga różnych a i b.
double get_line_distance(Point a, Point b, Point p) {
    return std::abs(compute_cross_product(a, b, p)) / get_distance(a, b);
}

double get_segment_distance(Point a, Point b, Point p) {
    const long long dot_product = compute_dot_product(a, b, p);
    const long long squared_length = compute_dot_product(a, b, b);
    // Rzut wypada w a lub przed nim. Tu trafia też odcinek o długości zero.
    if (dot_product <= 0) {
        return get_distance(p, a);
    }
    if (dot_product >= squared_length) {
        return get_distance(p, b);
    }
    return get_line_distance(a, b, p);
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    std::cout << std::fixed << std::setprecision(4);
    for (int i = 0; i < query_count; i++) {
        Point a, b, p;
        std::cin >> a.x >> a.y >> b.x >> b.y >> p.x >> p.y;
        std::cout << get_segment_distance(a, b, p) << ' ';
        if (a.x == b.x && a.y == b.y) {
            std::cout << "BRAK\n";
        } else {
            std::cout << get_line_distance(a, b, p) << '\n';
        }
    }
}
