// Interpolacja Lagrange'a: oblicza wartości wielomianu interpolacyjnego.
// Wejście: n i q, potem n par x y, a na końcu q argumentów.
// Wyjście: q wartości wielomianu albo BRAK, gdy węzeł się powtarza.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    double x;
    double y;
} Point;

double interpolate_lagrange(const Point *points, int n, double t) {
    double total = 0.0;
    for (int i = 0; i < n; i++) {
        // Waga wynosi 1 w węźle i, a 0 w każdym innym węźle.
        double weight = 1.0;
        for (int j = 0; j < n; j++) {
            if (j != i) {
                weight *= (t - points[j].x) / (points[i].x - points[j].x);
            }
        }
        total += points[i].y * weight;
    }
    return total;
}

static bool has_duplicate_nodes(const Point *points, int n) {
    for (int i = 1; i < n; i++) {
        for (int j = 0; j < i; j++) {
            if (points[i].x == points[j].x) {
                return true;
            }
        }
    }
    return false;
}

int main(void) {
    int n;
    int query_count;
    if (scanf("%d %d", &n, &query_count) != 2 || n < 1) {
        return EXIT_FAILURE;
    }
    Point *points = malloc(n * sizeof *points);
    if (points == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < n; i++) {
        if (scanf("%lf %lf", &points[i].x, &points[i].y) != 2) {
            free(points);
            return EXIT_FAILURE;
        }
    }
    if (has_duplicate_nodes(points, n)) {
        puts("BRAK");
    } else {
        double t;
        for (int i = 0; i < query_count && scanf("%lf", &t) == 1; i++) {
            printf("%.6f\n", interpolate_lagrange(points, n, t));
        }
    }
    free(points);
    return EXIT_SUCCESS;
}
