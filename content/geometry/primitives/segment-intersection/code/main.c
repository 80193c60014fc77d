// Przecinanie się odcinków: znajduje punkt wspólny odcinków AB i CD.
// Wejście: q, a potem q czwórek punktów A, B, C, D (całkowite pary x y).
// Wyjście: dla każdej czwórki TAK i punkt wspólny albo NIE.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long x;
    long long y;
} Point;

typedef struct {
    double x;
    double y;
} RealPoint;

static long long compute_cross_product(Point a, Point b, Point p) {
    return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

// Nie mnożymy wyznaczników, bo iloczyn mógłby przekroczyć 64 bity.
static bool have_opposite_signs(long long first, long long second) {
    return (first < 0 && second > 0) || (first > 0 && second < 0);
}

static bool is_between(long long a, long long b, long long value) {
    return (a <= value && value <= b) || (b <= value && value <= a);
}

static bool is_on_segment(Point a, Point b, Point p) {
    bool is_in_box = is_between(a.x, b.x, p.x) && is_between(a.y, b.y, p.y);
    return is_in_box && compute_cross_product(a, b, p) == 0;
}

// Jeśli punkt wspólny istnieje, zapisuje go w result i zwraca true.
bool intersect_segments(Point a, Point b, Point c, Point d, RealPoint *result) {
    long long det_a = compute_cross_product(c, d, a);
    long long det_b = compute_cross_product(c, d, b);
    long long det_c = compute_cross_product(a, b, c);
    long long det_d = compute_cross_product(a, b, d);
    if (have_opposite_signs(det_a, det_b) &&
        have_opposite_signs(det_c, det_d)) {
        // Wzdłuż AB wyznacznik zmienia się liniowo, a t to jego miejsce zerowe.
        double t = (double)det_a / (det_a - det_b);
        *result = (RealPoint){a.x + t * (b.x - a.x), a.y + t * (b.y - a.y)};
        return true;
    }
    // Odcinki, które się nie krzyżują, mogą się jeszcze stykać lub nakładać.
    const Point endpoints[] = {a, b, c, d};
    for (int i = 0; i < 4; i++) {
        Point p = endpoints[i];
        if (is_on_segment(a, b, p) && is_on_segment(c, d, p)) {
            *result = (RealPoint){p.x, p.y};
            return true;
        }
    }
    return false;
}

static bool read_segment(Point *a, Point *b) {
    return scanf("%lld %lld %lld %lld", &a->x, &a->y, &b->x, &b->y) == 4;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        Point a, b, c, d;
        if (!read_segment(&a, &b) || !read_segment(&c, &d)) {
            return EXIT_FAILURE;
        }
        RealPoint intersection;
        if (intersect_segments(a, b, c, d, &intersection)) {
            printf("TAK %.4f %.4f\n", intersection.x, intersection.y);
        } else {
            puts("NIE");
        }
    }
    return EXIT_SUCCESS;
}
