// Położenie punktu względem prostej: bada znak iloczynu wektorowego.
// Wejście: różne punkty A i B, liczba n, a potem n punktów (pary x y).
// Wyjście: dla każdego punktu LEWO, PRAWO albo NA PROSTEJ.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long x;
    long long y;
} Point;

typedef enum { LEFT, RIGHT, COLLINEAR } Orientation;

// Dla współrzędnych od -10^9 do 10^9 wynik mieści się w 64 bitach.
long long compute_cross_product(Point a, Point b, Point p) {
    return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

// Podaje stronę, po której leży p, gdy patrzymy z a na b.
Orientation get_orientation(Point a, Point b, Point p) {
    long long cross_product = compute_cross_product(a, b, p);
    if (cross_product > 0) {
        return LEFT;
    }
    if (cross_product < 0) {
        return RIGHT;
    }
    return COLLINEAR;
}

static bool read_point(Point *point) {
    return scanf("%lld %lld", &point->x, &point->y) == 2;
}

int main(void) {
    const char *labels[] = {
        [LEFT] = "LEWO",
        [RIGHT] = "PRAWO",
        [COLLINEAR] = "NA PROSTEJ",
    };
    Point a, b;
    int point_count;
    if (!read_point(&a) || !read_point(&b) || scanf("%d", &point_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < point_count; i++) {
        Point p;
        if (!read_point(&p)) {
            return EXIT_FAILURE;
        }
        puts(labels[get_orientation(a, b, p)]);
    }
    return EXIT_SUCCESS;
}
