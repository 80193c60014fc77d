// Algorytm Jarvisa: buduje otoczkę wypukłą bok po boku.
// Wejście: n (co najmniej 1), a potem n punktów x y.
// Wyjście: liczba wierzchołków, a pod nią wierzchołki w kolejności owijania.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long x;
    long long y;
} Point;

static long long compute_squared_distance(Point p, Point q) {
    return (q.x - p.x) * (q.x - p.x) + (q.y - p.y) * (q.y - p.y);
}

// Czy z punktu p widać r na prawo od q albo dokładnie za q?
static bool is_better_candidate(Point p, Point q, Point r) {
    long long turn = (q.x - p.x) * (r.y - p.y) - (q.y - p.y) * (r.x - p.x);
    if (turn != 0) {
        return turn < 0;
    }
    return compute_squared_distance(p, r) > compute_squared_distance(p, q);
}

static Point find_next_vertex(const Point points[], int count, Point current) {
    // Tego kandydata pokona pierwszy punkt różny od current.
    Point candidate = current;
    for (int i = 0; i < count; i++) {
        if (is_better_candidate(current, candidate, points[i])) {
            candidate = points[i];
        }
    }
    return candidate;
}

// Zwraca liczbę wierzchołków zapisanych w hull, nie większą niż count.
int jarvis_march(const Point points[], int count, Point hull[]) {
    // Remis rozstrzyga x, bo do punktu ze środka boku nigdy byśmy nie wrócili.
    Point start = points[0];
    for (int i = 1; i < count; i++) {
        Point point = points[i];
        if (point.y < start.y || (point.y == start.y && point.x < start.x)) {
            start = point;
        }
    }

    int size = 0;
    Point current = start;
    do {
        hull[size++] = current;
        current = find_next_vertex(points, count, current);
    } while (current.x != start.x || current.y != start.y);
    return size;
}

static bool read_points(Point points[], int count) {
    for (int i = 0; i < count; i++) {
        if (scanf("%lld %lld", &points[i].x, &points[i].y) != 2) {
            return false;
        }
    }
    return true;
}

int main(void) {
    int count;
    if (scanf("%d", &count) != 1 || count < 1) {
        return EXIT_FAILURE;
    }
    Point *points = malloc((size_t)count * sizeof *points);
    Point *hull = malloc((size_t)count * sizeof *hull);
    if (points == NULL || hull == NULL || !read_points(points, count)) {
        free(points);
        free(hull);
        return EXIT_FAILURE;
    }

    int size = jarvis_march(points, count, hull);

    printf("%d\n", size);
    for (int i = 0; i < size; i++) {
        printf("%lld %lld\n", hull[i].x, hull[i].y);
    }
    free(points);
    free(hull);
    return EXIT_SUCCESS;
}
