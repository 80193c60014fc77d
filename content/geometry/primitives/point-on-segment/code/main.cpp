// Przynależność punktu do odcinka: dokładny test na liczbach całkowitych.
// Wejście: q, a potem q trójek punktów A, B, P (pary x y).
// Wyjście: dla każdej trójki TAK, jeśli P należy do odcinka AB, albo NIE.
#include <algorithm>
#include <iostream>

struct Point {
    long long x = 0;
    long long y = 0;
};

long long compute_cross_product(Point a, Point b, Point p) {
    return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

// Granice a i b mogą być podane w dowolnej kolejności.
bool is_between(long long a, long long b, long long value) {
    return std::min(a, b) <= value && value <= std::max(a, b);
}

bool is_on_segment(Point a, Point b, Point p) {
    if (compute_cross_product(a, b, p) != 0) {
        return false;
    }
    // Badamy obie współrzędne, bo odcinek może być pionowy albo poziomy.
    return is_between(a.x, b.x, p.x) && is_between(a.y, b.y, p.y);
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; i++) {
        Point a, b, p;
        std::cin >> a.x >> a.y >> b.x >> b.y >> p.x >> p.y;
        std::cout << (is_on_segment(a, b, p) ? "TAK" : "NIE") << '\n';
    }
}
