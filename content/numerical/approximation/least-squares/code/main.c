// Metoda najmniejszych kwadratów: dopasowuje do punktów prostą y = ax + b.
// Wejście: n, a potem n par x y.
// Wyjście: a i b, niżej suma kwadratów reszt; BRAK, gdy x się nie zmienia.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    double x;
    double y;
} Point;

typedef struct {
    double slope;
    double intercept;
    Point mean;
} Line;

// Zwraca `false`, gdy punkty nie wyznaczają nachylenia.
bool fit_least_squares(const Point *points, int n, Line *line) {
    // Porównujemy same x: zaokrąglona średnia może dać niezerowy mianownik.
    bool has_distinct_x = false;
    double sum_x = 0.0;
    double sum_y = 0.0;
    for (int i = 0; i < n; i++) {
        has_distinct_x = has_distinct_x || points[i].x != points[0].x;
        sum_x += points[i].x;
        sum_y += points[i].y;
    }
    if (!has_distinct_x) {
        return false;
    }
    double mean_x = sum_x / n;
    double mean_y = sum_y / n;
    double sum_xx = 0.0;
    double sum_xy = 0.0;
    for (int i = 0; i < n; i++) {
        double u = points[i].x - mean_x;
        double v = points[i].y - mean_y;
        sum_xx += u * u;
        sum_xy += u * v;
    }
    line->slope = sum_xy / sum_xx;
    // Najlepsza prosta przechodzi przez środek ciężkości.
    line->intercept = mean_y - line->slope * mean_x;
    line->mean = (Point){mean_x, mean_y};
    return true;
}

// Odchylenia od średnich, bo przy dużych x wyrazy ax i b prawie się znoszą.
double compute_squared_error(const Point *points, int n, Line line) {
    double error = 0.0;
    for (int i = 0; i < n; i++) {
        double u = points[i].x - line.mean.x;
        double v = points[i].y - line.mean.y;
        double residual = v - line.slope * u;
        error += residual * residual;
    }
    return error;
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 0) {
        return EXIT_FAILURE;
    }
    Point *points = calloc(n, sizeof *points);
    if (points == NULL && n > 0) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < n; i++) {
        if (scanf("%lf %lf", &points[i].x, &points[i].y) != 2) {
            free(points);
            return EXIT_FAILURE;
        }
    }
    Line line;
    if (fit_least_squares(points, n, &line)) {
        printf("%.6f %.6f\n", line.slope, line.intercept);
        printf("%.6f\n", compute_squared_error(points, n, line));
    } else {
        puts("BRAK");
    }
    free(points);
    return EXIT_SUCCESS;
}
