// Najmniejszy okrąg otaczający: dodaje punkty w losowej kolejności.
// Wejście: n (co najmniej 1), a potem n punktów x y od -10000 do 10000.
// Wyjście: środek okręgu, a pod nim promień.
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define MULTIPLIER 48271
#define MODULUS 2147483647
#define DEFAULT_SEED 1

typedef struct {
    long long x;
    long long y;
} Point;

// Koło w(x^2 + y^2) <= ux + vy, gdzie x i y liczymy od punktu origin.
typedef struct {
    Point origin;
    long long u;
    long long v;
    long long w;
} Circle;

static bool contains_point(Circle circle, Point point) {
    long long x = point.x - circle.origin.x;
    long long y = point.y - circle.origin.y;
    return circle.w * (x * x + y * y) <= circle.u * x + circle.v * y;
}

static Circle create_diameter_circle(Point a, Point b) {
    return (Circle){a, b.x - a.x, b.y - a.y, 1};
}

static Circle create_circumcircle(Point a, Point b, Point c) {
    long long bx = b.x - a.x;
    long long by = b.y - a.y;
    long long cx = c.x - a.x;
    long long cy = c.y - a.y;
    long long u = (bx * bx + by * by) * cy - (cx * cx + cy * cy) * by;
    long long v = (cx * cx + cy * cy) * bx - (bx * bx + by * by) * cx;
    long long w = bx * cy - by * cx;
    // Ujemne w odwróciłoby nierówność opisującą koło.
    return w > 0 ? (Circle){a, u, v, w} : (Circle){a, -u, -v, -w};
}

// Tasuje za pomocą generatora Lehmera; 0 < seed < MODULUS.
static void shuffle_points(Point points[], int count, int seed) {
    long long state = seed;
    for (int i = count - 1; i > 0; i--) {
        state = state * MULTIPLIER % MODULUS;
        int j = (int)(state % (i + 1));
        Point saved = points[i];
        points[i] = points[j];
        points[j] = saved;
    }
}

// Okrąg przez points[i] oraz points[j], który otacza punkty sprzed j.
static Circle enclose_with_two_points(const Point points[], int i, int j) {
    Circle circle = create_diameter_circle(points[i], points[j]);
    for (int k = 0; k < j; k++) {
        if (!contains_point(circle, points[k])) {
            circle = create_circumcircle(points[i], points[j], points[k]);
        }
    }
    return circle;
}

// Okrąg przez points[i], który otacza wszystkie wcześniejsze punkty.
static Circle enclose_with_one_point(const Point points[], int i) {
    Circle circle = create_diameter_circle(points[i], points[i]);
    for (int j = 0; j < i; j++) {
        if (!contains_point(circle, points[j])) {
            circle = enclose_with_two_points(points, i, j);
        }
    }
    return circle;
}

// Zmienia kolejność punktów.
Circle find_enclosing_circle(Point points[], int count, int seed) {
    shuffle_points(points, count, seed);
    Circle circle = create_diameter_circle(points[0], points[0]);
    for (int i = 1; i < count; i++) {
        if (!contains_point(circle, points[i])) {
            circle = enclose_with_one_point(points, i);
        }
    }
    return circle;
}

int main(void) {
    int count;
    if (scanf("%d", &count) != 1 || count < 1) {
        return EXIT_FAILURE;
    }
    Point *points = malloc((size_t)count * sizeof *points);
    if (points == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        if (scanf("%lld %lld", &points[i].x, &points[i].y) != 2) {
            free(points);
            return EXIT_FAILURE;
        }
    }

    Circle circle = find_enclosing_circle(points, count, DEFAULT_SEED);

    double dx = circle.u / (2.0 * circle.w);
    double dy = circle.v / (2.0 * circle.w);
    printf("%.4f %.4f\n", circle.origin.x + dx, circle.origin.y + dy);
    printf("%.4f\n", hypot(dx, dy));
    free(points);
    return EXIT_SUCCESS;
}
