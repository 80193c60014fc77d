// Triangulacja Delaunaya: algorytm Bowyera-Watsona na liczbach całkowitych.
// Wejście: n, a potem n punktów x y o współrzędnych od -10000 do 10000.
// Wyjście: liczba trójkątów, a potem numery wierzchołków każdego z nich.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

enum { INFINITE_VERTEX = -1 };

typedef struct {
    long long x, y;
} Point;

typedef struct {
    int u, v;
} Edge;

// Numery punktów, przeciwnie do ruchu wskazówek zegara.
// Wierzchołek w nieskończoności stoi zawsze na końcu.
typedef struct {
    int a, b, c;
} Triangle;

static void *allocate_array(int count, size_t item_size) {
    void *array = calloc(count > 0 ? count : 1, item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static long long compute_cross(Point a, Point b, Point c) {
    return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

static long long get_squared_distance(Point a, Point b) {
    return (a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y);
}

static bool has_conflict(const Point *points, Triangle triangle, Point p) {
    Point a = points[triangle.a];
    Point b = points[triangle.b];
    long long pa = get_squared_distance(p, a);
    long long pb = get_squared_distance(p, b);
    long long side = compute_cross(p, a, b);
    if (triangle.c == INFINITE_VERTEX) {
        // Punkt leży za krawędzią otoczki albo na niej, między końcami.
        return side > 0 || (side == 0 && pa + pb < get_squared_distance(a, b));
    }
    Point c = points[triangle.c];
    long long determinant = pa * compute_cross(p, b, c) +
                            pb * compute_cross(p, c, a) +
                            get_squared_distance(p, c) * side;
    return determinant > 0;
}

static int compare_edges(const void *first, const void *second) {
    const Edge *a = first, *b = second;
    return a->u != b->u ? a->u - b->u : a->v - b->v;
}

// Zwraca liczbę trójkątów po wstawieniu punktu o numerze index.
static int insert_point(const Point *points, Triangle *triangles, int count,
                        int index) {
    Edge *edges = allocate_array(3 * count, sizeof *edges);
    int edge_count = 0;
    int new_count = 0;
    for (int i = 0; i < count; i++) {
        Triangle triangle = triangles[i];
        if (has_conflict(points, triangle, points[index])) {
            edges[edge_count++] = (Edge){triangle.a, triangle.b};
            edges[edge_count++] = (Edge){triangle.b, triangle.c};
            edges[edge_count++] = (Edge){triangle.c, triangle.a};
        } else {
            triangles[new_count++] = triangle;
        }
    }
    // Sortowanie zastępuje tablicę haszującą kosztem czynnika logarytmicznego.
    qsort(edges, edge_count, sizeof *edges, compare_edges);
    for (int i = 0; i < edge_count; i++) {
        int u = edges[i].u;
        int v = edges[i].v;
        Edge twin = {v, u};
        // Krawędź brzegu wnęki występuje tylko w jednym kierunku.
        if (bsearch(&twin, edges, edge_count, sizeof twin, compare_edges)) {
            continue;
        }
        if (u == INFINITE_VERTEX) {
            triangles[new_count++] = (Triangle){v, index, u};
        } else {
            triangles[new_count++] = (Triangle){index, u, v};
        }
    }
    free(edges);
    return new_count;
}

// Zwraca liczbę trójkątów. Tablica triangles musi mieć 2n miejsc.
int triangulate_delaunay(const Point *points, int n, Triangle *triangles) {
    // Na start potrzeba trzech punktów, które nie leżą na jednej prostej.
    int second = 1;
    while (second < n && get_squared_distance(points[0], points[second]) == 0) {
        second++;
    }
    int third = second + 1;
    while (third < n &&
           compute_cross(points[0], points[second], points[third]) == 0) {
        third++;
    }
    if (third >= n) {
        return 0;
    }

    triangles[0] = (Triangle){0, second, INFINITE_VERTEX};
    triangles[1] = (Triangle){second, 0, INFINITE_VERTEX};
    int count = insert_point(points, triangles, 2, third);
    // Ponowne wstawienie punktu niczego nie zmienia.
    for (int i = 0; i < n; i++) {
        count = insert_point(points, triangles, count, i);
    }
    int finite_count = 0;
    for (int i = 0; i < count; i++) {
        if (triangles[i].c != INFINITE_VERTEX) {
            triangles[finite_count++] = triangles[i];
        }
    }
    return finite_count;
}

static void sort_pair(int *a, int *b) {
    if (*a > *b) {
        int larger = *a;
        *a = *b;
        *b = larger;
    }
}

static int compare_triangles(const void *first, const void *second) {
    const Triangle *s = first, *t = second;
    if (s->a != t->a) {
        return s->a - t->a;
    }
    return s->b != t->b ? s->b - t->b : s->c - t->c;
}

static void sort_triangles(Triangle *triangles, int count) {
    for (int i = 0; i < count; i++) {
        sort_pair(&triangles[i].a, &triangles[i].b);
        sort_pair(&triangles[i].b, &triangles[i].c);
        sort_pair(&triangles[i].a, &triangles[i].b);
    }
    qsort(triangles, count, sizeof *triangles, compare_triangles);
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1) {
        return EXIT_FAILURE;
    }
    Point *points = allocate_array(n, sizeof *points);
    for (int i = 0; i < n; i++) {
        if (scanf("%lld %lld", &points[i].x, &points[i].y) != 2) {
            free(points);
            return EXIT_FAILURE;
        }
    }
    Triangle *triangles = allocate_array(2 * n, sizeof *triangles);
    int count = triangulate_delaunay(points, n, triangles);
    sort_triangles(triangles, count);
    printf("%d\n", count);
    for (int i = 0; i < count; i++) {
        printf("%d %d %d\n", triangles[i].a, triangles[i].b, triangles[i].c);
    }
    free(triangles);
    free(points);
    return EXIT_SUCCESS;
}
