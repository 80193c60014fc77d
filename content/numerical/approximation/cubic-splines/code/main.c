// Naturalna funkcja sklejana trzeciego stopnia: gładko łączy dane punkty.
// Wejście: n >= 2 i q, potem n par x y (x rosnąco) oraz q argumentów.
// Wyjście: q wartości funkcji sklejanej, po jednej w wierszu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    double x;
    double y;
    double moment;
} Node;

typedef struct {
    double diagonal;
    double right_side;
} Row;

// Wyznacza drugie pochodne w węzłach (pola `moment`) algorytmem Thomasa.
// Zwraca `false`, gdy zabraknie pamięci.
bool build_cubic_spline(Node *nodes, int n) {
    Row *rows = malloc(n * sizeof *rows);
    if (rows == NULL) {
        return false;
    }
    for (int i = 1; i < n - 1; i++) {
        double left_width = nodes[i].x - nodes[i - 1].x;
        double right_width = nodes[i + 1].x - nodes[i].x;
        double left_slope = (nodes[i].y - nodes[i - 1].y) / left_width;
        double right_slope = (nodes[i + 1].y - nodes[i].y) / right_width;
        rows[i].diagonal = 2 * (left_width + right_width);
        rows[i].right_side = 6 * (right_slope - left_slope);
        if (i > 1) {
            double factor = left_width / rows[i - 1].diagonal;
            rows[i].diagonal -= factor * left_width;
            rows[i].right_side -= factor * rows[i - 1].right_side;
        }
    }
    // Zera na obu końcach to warunek naturalny.
    nodes[0].moment = 0.0;
    nodes[n - 1].moment = 0.0;
    for (int i = n - 2; i > 0; i--) {
        double known_term = (nodes[i + 1].x - nodes[i].x) * nodes[i + 1].moment;
        nodes[i].moment = (rows[i].right_side - known_term) / rows[i].diagonal;
    }
    free(rows);
    return true;
}

// Zwraca indeks od 0 do n - 2, także dla t równego ostatniemu węzłowi.
static int find_interval(const Node *nodes, int n, double t) {
    int left = 0;
    int right = n - 1;
    while (right - left > 1) {
        int middle = left + (right - left) / 2;
        if (nodes[middle].x <= t) {
            left = middle;
        } else {
            right = middle;
        }
    }
    return left;
}

double evaluate_cubic_spline(const Node *nodes, int n, double t) {
    int i = find_interval(nodes, n, t);
    double h = nodes[i + 1].x - nodes[i].x;
    double v = (t - nodes[i].x) / h;
    double u = 1 - v;
    double correction = (u * u * u - u) * nodes[i].moment +
                        (v * v * v - v) * nodes[i + 1].moment;
    return u * nodes[i].y + v * nodes[i + 1].y + correction * h * h / 6;
}

static bool read_nodes(Node *nodes, int n) {
    for (int i = 0; i < n; i++) {
        if (scanf("%lf %lf", &nodes[i].x, &nodes[i].y) != 2) {
            return false;
        }
    }
    return true;
}

int main(void) {
    int n;
    int query_count;
    if (scanf("%d %d", &n, &query_count) != 2 || n < 2) {
        return EXIT_FAILURE;
    }
    Node *nodes = malloc(n * sizeof *nodes);
    if (nodes == NULL || !read_nodes(nodes, n) ||
        !build_cubic_spline(nodes, n)) {
        free(nodes);
        return EXIT_FAILURE;
    }
    double t;
    for (int i = 0; i < query_count && scanf("%lf", &t) == 1; i++) {
        printf("%.6f\n", evaluate_cubic_spline(nodes, n, t));
    }
    free(nodes);
    return EXIT_SUCCESS;
}
