// Pole trójkąta: z boków wzorem Herona, z wierzchołków wyznacznikiem.
// Wejście: n i m, potem n trójek boków oraz m trójek punktów (pary x y).
// Wyjście: dla każdej trójki pole albo BRAK, gdy nie tworzy ona trójkąta.
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long x;
    long long y;
} Point;

bool is_triangle(long long a, long long b, long long c) {
    // Z tych trzech nierówności wynika też, że boki są dodatnie.
    return a + b > c && a + c > b && b + c > a;
}

// Wzór Herona. Boki muszą spełniać warunek trójkąta.
double compute_area_from_sides(long long a, long long b, long long c) {
    double p = (a + b + c) / 2.0;
    return sqrt(p * (p - a) * (p - b) * (p - c));
}

// Dla punktów współliniowych zwraca dokładnie zero.
double compute_area_from_vertices(Point a, Point b, Point c) {
    long long cross_product =
        (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
    return llabs(cross_product) / 2.0;
}

static bool read_point(Point *point) {
    return scanf("%lld %lld", &point->x, &point->y) == 2;
}

static void print_area(double area) {
    if (area > 0) {
        printf("%.4f\n", area);
    } else {
        puts("BRAK");
    }
}

int main(void) {
    int side_query_count, vertex_query_count;
    if (scanf("%d %d", &side_query_count, &vertex_query_count) != 2) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < side_query_count; i++) {
        long long a, b, c;
        if (scanf("%lld %lld %lld", &a, &b, &c) != 3) {
            return EXIT_FAILURE;
        }
        print_area(is_triangle(a, b, c) ? compute_area_from_sides(a, b, c) : 0);
    }
    for (int i = 0; i < vertex_query_count; i++) {
        Point a, b, c;
        if (!read_point(&a) || !read_point(&b) || !read_point(&c)) {
            return EXIT_FAILURE;
        }
        print_area(compute_area_from_vertices(a, b, c));
    }
    return EXIT_SUCCESS;
}
