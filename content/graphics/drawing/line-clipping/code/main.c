// Algorytm Cohena-Sutherlanda: obcina odcinki do prostokątnego okna.
// Wejście: n, lewy dolny i prawy górny róg okna, końce n odcinków (pary x y).
// Wyjście: dla każdego odcinka końce widocznej części albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

enum { LEFT = 1, RIGHT = 2, BOTTOM = 4, TOP = 8 };

typedef struct {
    double x;
    double y;
} Point;

typedef struct {
    Point min;
    Point max;
} Window;

static int compute_outcode(Window window, Point point) {
    int code = 0;
    if (point.x < window.min.x) {
        code |= LEFT;
    } else if (point.x > window.max.x) {
        code |= RIGHT;
    }
    if (point.y < window.min.y) {
        code |= BOTTOM;
    } else if (point.y > window.max.y) {
        code |= TOP;
    }
    return code;
}

// Za wybraną prostą leży tylko jeden koniec, więc nie dzielimy przez zero.
static Point intersect_edge(Window window, Point a, Point b, int code) {
    if (code & (LEFT | RIGHT)) {
        double x = (code & LEFT) ? window.min.x : window.max.x;
        return (Point){x, a.y + (b.y - a.y) * (x - a.x) / (b.x - a.x)};
    }
    double y = (code & BOTTOM) ? window.min.y : window.max.y;
    return (Point){a.x + (b.x - a.x) * (y - a.y) / (b.y - a.y), y};
}

// Jeśli widoczna część istnieje, zapisuje jej końce w p i q oraz zwraca true.
bool clip_segment(Window window, Point a, Point b, Point *p, Point *q) {
    *p = a;
    *q = b;
    while (true) {
        int code_p = compute_outcode(window, *p);
        int code_q = compute_outcode(window, *q);
        if ((code_p | code_q) == 0) {
            return true;
        }
        if ((code_p & code_q) != 0) {
            return false;
        }
        // Liczymy z pierwotnych końców, aby nie gromadzić błędów zaokrągleń.
        if (code_p != 0) {
            *p = intersect_edge(window, a, b, code_p);
        } else {
            *q = intersect_edge(window, a, b, code_q);
        }
    }
}

static bool read_point_pair(Point *a, Point *b) {
    return scanf("%lf %lf %lf %lf", &a->x, &a->y, &b->x, &b->y) == 4;
}

int main(void) {
    int segment_count;
    Window window;
    if (scanf("%d", &segment_count) != 1 ||
        !read_point_pair(&window.min, &window.max)) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < segment_count; i++) {
        Point a, b, p, q;
        if (!read_point_pair(&a, &b)) {
            return EXIT_FAILURE;
        }
        if (clip_segment(window, a, b, &p, &q)) {
            printf("%.4f %.4f %.4f %.4f\n", p.x, p.y, q.x, q.y);
        } else {
            puts("BRAK");
        }
    }
    return EXIT_SUCCESS;
}
