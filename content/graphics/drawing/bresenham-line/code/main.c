// Algorytm Bresenhama: wyznacza piksele leżące najbliżej odcinka AB.
// Wejście: q, a potem q odcinków (całkowite współrzędne końców A i B).
// Wyjście: dla każdego odcinka liczba pikseli i ich pary x y od A do B.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int x;
    int y;
} Point;

static int get_sign(int value) {
    return (value > 0) - (value < 0);
}

// Zwraca tablicę, którą zwalnia wywołujący, albo NULL przy braku pamięci.
Point *compute_bresenham_line(Point a, Point b, int *pixel_count) {
    int dx = b.x - a.x;
    int dy = b.y - a.y;
    bool is_steep = abs(dy) > abs(dx);
    int n = is_steep ? abs(dy) : abs(dx);
    int m = is_steep ? abs(dx) : abs(dy);
    Point diagonal = {get_sign(dx), get_sign(dy)};
    Point straight = is_steep ? (Point){0, diagonal.y} : (Point){diagonal.x, 0};

    Point *pixels = malloc((n + 1) * sizeof *pixels);
    if (pixels == NULL) {
        return NULL;
    }
    pixels[0] = a;
    // Dodatnia wartość oznacza, że bliżej odcinka leży piksel na ukos.
    int decision = 2 * m - n;
    for (int i = 0; i < n; i++) {
        Point step;
        if (decision > 0) {
            step = diagonal;
            decision += 2 * (m - n);
        } else {
            step = straight;
            decision += 2 * m;
        }
        pixels[i + 1] = (Point){pixels[i].x + step.x, pixels[i].y + step.y};
    }
    *pixel_count = n + 1;
    return pixels;
}

int main(void) {
    int segment_count;
    if (scanf("%d", &segment_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < segment_count; i++) {
        Point a, b;
        if (scanf("%d %d %d %d", &a.x, &a.y, &b.x, &b.y) != 4) {
            return EXIT_FAILURE;
        }
        int pixel_count;
        Point *pixels = compute_bresenham_line(a, b, &pixel_count);
        if (pixels == NULL) {
            return EXIT_FAILURE;
        }
        printf("%d\n", pixel_count);
        for (int j = 0; j < pixel_count; j++) {
            printf("%d %d\n", pixels[j].x, pixels[j].y);
        }
        free(pixels);
    }
    return EXIT_SUCCESS;
}
