// Pole trójkąta: z boków wzorem Herona, z wierzchołków wyznacznikiem.
// Wejście: n i m, potem n trójek boków oraz m trójek punktów (pary x y).
// Wyjście: dla każdej trójki pole albo BRAK, gdy nie tworzy ona trójkąta.
#include <cmath>
#include <cstdlib>
#include <iomanip>
#include <iostream>

struct Point {
    long long x = 0;
    long long y = 0;
};

bool is_triangle(long long a, long long b, long long c) {
    // Z tych trzech nierówności wynika też, że boki są dodatnie.
    return a + b > c && a + c > b && b + c > a;
}

// Wzór Herona. Boki muszą spełniać warunek trójkąta.
double compute_area_from_sides(long long a, long long b, long long c) {
    const double p = (a + b + c) / 2.0;
    return std::sqrt(p * (p - a) * (p - b) * (p - c));
}

// Dla punktów współliniowych zwraca dokładnie zero.
double compute_area_from_vertices(Point a, Point b, Point c) {
    const long long cross_product =
        (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
    return std::abs(cross_product) / 2.0;
}

void print_area(double area) {
    if (area > 0) {
        std::cout << std::fixed << std::setprecision(4) << area << '\n';
    } else {
        std::cout << "BRAK\n";
    }
}

int main() {
    int side_query_count = 0;
    int vertex_query_count = 0;
    std::cin >> side_query_count >> vertex_query_count;
    for (int i = 0; i < side_query_count; i++) {
        long long a = 0;
        long long b = 0;
        long long c = 0;
        std::cin >> a >> b >> c;
        print_area(is_triangle(a, b, c) ? compute_area_from_sides(a, b, c) : 0);
    }
    for (int i = 0; i < vertex_query_count; i++) {
        Point a, b, c;
        std::cin >> a.x >> a.y >> b.x >> b.y >> c.x >> c.y;
        print_area(compute_area_from_vertices(a, b, c));
    }
}
