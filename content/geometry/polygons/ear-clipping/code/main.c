// Obcinanie uszu: dzieli wielokąt prosty na trójkąty.
// Wejście: n, a potem n kolejnych wierzchołków x y.
// Wyjście: n - 2 trójek numerów wierzchołków albo BRAK, gdy zabraknie uszu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long x, y;
} Point;

typedef struct {
    int a, b, c;
} Triangle;

static void *allocate_array(size_t length, size_t item_size) {
    void *array = calloc(length, item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static long long compute_cross(Point a, Point b, Point p) {
    return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

static bool is_clockwise(const Point polygon[], int n) {
    long long doubled_area = 0;
    for (int i = 2; i < n; i++) {
        doubled_area += compute_cross(polygon[0], polygon[i - 1], polygon[i]);
    }
    return doubled_area < 0;
}

static bool is_in_triangle(Point a, Point b, Point c, Point p) {
    // Brzeg też się liczy: cięcie nie może przejść przez wierzchołek.
    return compute_cross(a, b, p) >= 0 && compute_cross(b, c, p) >= 0 &&
           compute_cross(c, a, p) >= 0;
}

static Triangle get_triangle(const int remaining[], int count, int i) {
    int previous = remaining[(i + count - 1) % count];
    int next = remaining[(i + 1) % count];
    return (Triangle){previous, remaining[i], next};
}

static bool is_ear(const Point polygon[], const int remaining[], int count,
                   int i) {
    Triangle triangle = get_triangle(remaining, count, i);
    Point a = polygon[triangle.a];
    Point b = polygon[triangle.b];
    Point c = polygon[triangle.c];
    if (compute_cross(a, b, c) <= 0) {
        return false;
    }
    // Zakres przesunięć pomija badany wierzchołek i obu jego sąsiadów.
    for (int offset = 2; offset < count - 1; offset++) {
        if (is_in_triangle(a, b, c, polygon[remaining[(i + offset) % count]])) {
            return false;
        }
    }
    return true;
}

// Zapisuje n - 2 trójkątów. Zwraca false, gdy zabraknie uszu.
bool clip_ears(const Point polygon[], int n, Triangle triangles[]) {
    int *remaining = allocate_array(n, sizeof *remaining);
    bool is_reversed = is_clockwise(polygon, n);
    for (int i = 0; i < n; i++) {
        remaining[i] = is_reversed ? n - 1 - i : i;
    }
    // Flaga ears[i] dotyczy wierzchołka remaining[i].
    bool *ears = allocate_array(n, sizeof *ears);
    for (int i = 0; i < n; i++) {
        ears[i] = is_ear(polygon, remaining, n, i);
    }
    int count = n;
    while (count >= 3) {
        int i = 0;
        while (i < count && !ears[i]) {
            i++;
        }
        if (i == count) {
            break;
        }
        triangles[n - count] = get_triangle(remaining, count, i);
        count--;
        for (int j = i; j < count; j++) {
            remaining[j] = remaining[j + 1];
            ears[j] = ears[j + 1];
        }
        // Wynik testu mógł się zmienić tylko u sąsiadów obciętego ucha.
        int previous = (i + count - 1) % count;
        int next = i % count;
        ears[previous] = is_ear(polygon, remaining, count, previous);
        ears[next] = is_ear(polygon, remaining, count, next);
    }
    free(ears);
    free(remaining);
    return count < 3;
}

static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    int n = read_number();
    Point *polygon = allocate_array(n, sizeof *polygon);
    for (int i = 0; i < n; i++) {
        polygon[i].x = read_number();
        polygon[i].y = read_number();
    }
    Triangle *triangles = allocate_array(n - 2, sizeof *triangles);
    if (clip_ears(polygon, n, triangles)) {
        for (int i = 0; i < n - 2; i++) {
            Triangle triangle = triangles[i];
            printf("%d %d %d\n", triangle.a, triangle.b, triangle.c);
        }
    } else {
        puts("BRAK");
    }
    free(triangles);
    free(polygon);
    return EXIT_SUCCESS;
}
