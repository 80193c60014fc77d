// Przynależność punktu do odcinka: dokładny test na liczbach całkowitych.
// Wejście: q, a potem q trójek punktów A, B, P (pary x y).
// Wyjście: dla każdej trójki TAK, jeśli P należy do odcinka AB, albo NIE.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long x;
    long long y;
} Point;

static long long compute_cross_product(Point a, Point b, Point p) {
    return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

// Granice a i b mogą być podane w dowolnej kolejności.
static bool is_between(long long a, long long b, long long value) {
    return (a <= value && value <= b) || (b <= value && value <= a);
}

bool is_on_segment(Point a, Point b, Point p) {
    if (compute_cross_product(a, b, p) != 0) {
        return false;
    }
    // Badamy obie współrzędne, bo odcinek może być pionowy albo poziomy.
    return is_between(a.x, b.x, p.x) && is_between(a.y, b.y, p.y);
}

static bool read_point(Point *point) {
    return scanf("%lld %lld", &point->x, &point->y) == 2;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        Point a, b, p;
        if (!read_point(&a) || !read_point(&b) || !read_point(&p)) {
            return EXIT_FAILURE;
        }
        puts(is_on_segment(a, b, p) ? "TAK" : "NIE");
    }
    return EXIT_SUCCESS;
}
