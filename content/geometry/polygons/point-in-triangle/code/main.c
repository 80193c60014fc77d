// Punkt w trójkącie: porównuje znaki trzech iloczynów wektorowych.
// Wejście: q, trzy wierzchołki x y, a potem q badanych punktów x y.
// Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long x;
    long long y;
} Point;

typedef enum { INSIDE, BOUNDARY, OUTSIDE } Location;

// Wynik jest dodatni, gdy p leży na lewo od wektora z a do b.
static long long compute_cross(Point a, Point b, Point p) {
    return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

static bool is_in_range(long long a, long long b, long long c, long long p) {
    return (a <= p || b <= p || c <= p) && (p <= a || p <= b || p <= c);
}

Location locate_in_triangle(Point a, Point b, Point c, Point p) {
    // Bez tego testu współliniowe wierzchołki miałyby za brzeg całą prostą.
    if (!is_in_range(a.x, b.x, c.x, p.x) || !is_in_range(a.y, b.y, c.y, p.y)) {
        return OUTSIDE;
    }
    long long d1 = compute_cross(a, b, p);
    long long d2 = compute_cross(b, c, p);
    long long d3 = compute_cross(c, a, p);
    bool has_positive = d1 > 0 || d2 > 0 || d3 > 0;
    bool has_negative = d1 < 0 || d2 < 0 || d3 < 0;
    // Przeciwne znaki wykluczają punkt przy obu kierunkach obiegu.
    if (has_positive && has_negative) {
        return OUTSIDE;
    }
    return d1 == 0 || d2 == 0 || d3 == 0 ? BOUNDARY : INSIDE;
}

static Point read_point(void) {
    Point point;
    if (scanf("%lld %lld", &point.x, &point.y) != 2) {
        exit(EXIT_FAILURE);
    }
    return point;
}

int main(void) {
    const char *labels[] = {"TAK", "BRZEG", "NIE"};
    int q;
    if (scanf("%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    Point a = read_point();
    Point b = read_point();
    Point c = read_point();
    for (int i = 0; i < q; i++) {
        puts(labels[locate_in_triangle(a, b, c, read_point())]);
    }
    return EXIT_SUCCESS;
}
