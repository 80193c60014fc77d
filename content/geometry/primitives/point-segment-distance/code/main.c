// Odległość punktu od odcinka i od prostej.
// Wejście: q, a potem q trójek punktów A, B, P (całkowite pary x y).
// Wyjście: odległość P od odcinka AB i od prostej AB (BRAK, gdy A = B).
#include <math.h>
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

static long long compute_dot_product(Point a, Point b, Point p) {
    return (b.x - a.x) * (p.x - a.x) + (b.y - a.y) * (p.y - a.y);
}

static double get_distance(Point a, Point b) {
    return hypot(b.x - a.x, b.y - a.y);
}

// Dzieli pole równoległoboku przez podstawę. Wymaga różnych a i b.
double get_line_distance(Point a, Point b, Point p) {
    return llabs(compute_cross_product(a, b, p)) / get_distance(a, b);
}

double get_segment_distance(Point a, Point b, Point p) {
    long long dot_product = compute_dot_product(a, b, p);
    long long squared_length = compute_dot_product(a, b, b);
    // Rzut wypada w a lub przed nim. Tu trafia też odcinek o długości zero.
    if (dot_product <= 0) {
        return get_distance(p, a);
    }
    if (dot_product >= squared_length) {
        return get_distance(p, b);
    }
    return get_line_distance(a, b, p);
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
        printf("%.4f ", get_segment_distance(a, b, p));
        if (a.x == b.x && a.y == b.y) {
            puts("BRAK");
        } else {
            printf("%.4f\n", get_line_distance(a, b, p));
        }
    }
    return EXIT_SUCCESS;
}
