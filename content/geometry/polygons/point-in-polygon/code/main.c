// Punkt w wielokącie: liczy przecięcia brzegu z półprostą biegnącą w prawo.
// Wejście: n i q, n kolejnych wierzchołków x y, a potem q punktów x y.
// Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long x;
    long long y;
} Point;

typedef enum { INSIDE, BOUNDARY, OUTSIDE } Location;

static bool is_between(Point u, Point v, Point p) {
    // Punkt prostej leży poza odcinkiem, gdy ma oba końce po jednej stronie.
    return (u.x - p.x) * (v.x - p.x) + (u.y - p.y) * (v.y - p.y) <= 0;
}

Location locate_in_polygon(const Point polygon[], int n, Point p) {
    int crossing_count = 0;
    for (int i = 0; i < n; i++) {
        Point u = polygon[i];
        Point v = polygon[(i + 1) % n];
        long long cross = (v.x - u.x) * (p.y - u.y) - (v.y - u.y) * (p.x - u.x);
        if (cross == 0 && is_between(u, v, p)) {
            return BOUNDARY;
        }
        // Wierzchołek na wysokości p traktujemy jak leżący pod półprostą.
        bool is_upward = u.y <= p.y && p.y < v.y;
        bool is_downward = v.y <= p.y && p.y < u.y;
        if ((is_upward && cross > 0) || (is_downward && cross < 0)) {
            crossing_count++;
        }
    }
    return crossing_count % 2 == 1 ? INSIDE : OUTSIDE;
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
    int n, q;
    if (scanf("%d %d", &n, &q) != 2 || n < 3) {
        return EXIT_FAILURE;
    }
    Point *polygon = malloc(n * sizeof *polygon);
    if (polygon == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < n; i++) {
        polygon[i] = read_point();
    }
    for (int i = 0; i < q; i++) {
        puts(labels[locate_in_polygon(polygon, n, read_point())]);
    }
    free(polygon);
    return EXIT_SUCCESS;
}
