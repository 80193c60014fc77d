// Algorytm de Casteljau: przybliża krzywą Béziera łamaną.
// Wejście: stopień n, liczba odcinków k, a potem n + 1 punktów (pary x y).
// Wyjście: k + 1 punktów krzywej dla t = 0, 1/k, ..., 1.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

typedef struct {
    double x;
    double y;
} Point;

static Point interpolate_points(Point a, Point b, double t) {
    return (Point){(1 - t) * a.x + t * b.x, (1 - t) * a.y + t * b.y};
}

// Tablica robocza buffer musi mieścić degree + 1 punktów.
Point evaluate_bezier(const Point *control_points, int degree, double t,
                      Point *buffer) {
    memcpy(buffer, control_points, (degree + 1) * sizeof *buffer);
    // Każda runda zostawia na początku tablicy o jeden punkt mniej.
    for (int point_count = degree; point_count > 0; point_count--) {
        for (int i = 0; i < point_count; i++) {
            buffer[i] = interpolate_points(buffer[i], buffer[i + 1], t);
        }
    }
    return buffer[0];
}

// Zwraca tablicę segment_count + 1 punktów albo NULL przy braku pamięci.
Point *flatten_bezier(const Point *control_points, int degree,
                      int segment_count) {
    Point *buffer = malloc((degree + 1) * sizeof *buffer);
    Point *polyline = malloc((segment_count + 1) * sizeof *polyline);
    if (buffer == NULL || polyline == NULL) {
        free(buffer);
        free(polyline);
        return NULL;
    }
    for (int j = 0; j <= segment_count; j++) {
        // Dzielenie, inaczej niż sumowanie kroków, daje na końcu dokładnie 1.
        double t = (double)j / segment_count;
        polyline[j] = evaluate_bezier(control_points, degree, t, buffer);
    }
    free(buffer);
    return polyline;
}

static bool read_points(Point *points, int point_count) {
    for (int i = 0; i < point_count; i++) {
        if (scanf("%lf %lf", &points[i].x, &points[i].y) != 2) {
            return false;
        }
    }
    return true;
}

int main(void) {
    int degree, segment_count;
    if (scanf("%d %d", &degree, &segment_count) != 2 || degree < 0) {
        return EXIT_FAILURE;
    }
    Point *control_points = malloc((degree + 1) * sizeof *control_points);
    if (control_points == NULL || !read_points(control_points, degree + 1)) {
        free(control_points);
        return EXIT_FAILURE;
    }
    Point *polyline = flatten_bezier(control_points, degree, segment_count);
    free(control_points);
    if (polyline == NULL) {
        return EXIT_FAILURE;
    }
    for (int j = 0; j <= segment_count; j++) {
        printf("%.4f %.4f\n", polyline[j].x, polyline[j].y);
    }
    free(polyline);
    return EXIT_SUCCESS;
}
