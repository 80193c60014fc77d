// Algorytm Grahama: otoczka wypukła z punktów posortowanych według kąta.
// Wejście: n (co najmniej 1), a potem n punktów x y.
// Wyjście: liczba wierzchołków i one same, przeciwnie do wskazówek zegara.
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long x;
    long long y;
} Point;

// Wynik dodatni oznacza skręt w lewo, a zero punkty współliniowe.
static long long compute_turn(Point a, Point b, Point c) {
    return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

// Porównuje kąty mierzone wokół początku układu współrzędnych.
static int compare_angles(const void *first, const void *second) {
    Point a = *(const Point *)first;
    Point b = *(const Point *)second;
    long long order = -compute_turn((Point){0, 0}, a, b);
    if (order == 0) {
        // Bliższy punkt musi być pierwszy, żeby dalszy zdjął go ze stosu.
        order = (a.x * a.x + a.y * a.y) - (b.x * b.x + b.y * b.y);
    }
    return (order > 0) - (order < 0);
}

static Point find_lowest(const Point points[], int count) {
    Point lowest = points[0];
    for (int i = 1; i < count; i++) {
        Point point = points[i];
        if (point.y < lowest.y || (point.y == lowest.y && point.x < lowest.x)) {
            lowest = point;
        }
    }
    return lowest;
}

static void translate_points(Point points[], int count, Point offset) {
    for (int i = 0; i < count; i++) {
        points[i].x += offset.x;
        points[i].y += offset.y;
    }
}

// Sortuje points, wpisuje wierzchołki do hull i zwraca ich liczbę.
// Tablica hull musi pomieścić count punktów.
int graham_scan(Point points[], int count, Point hull[]) {
    Point pivot = find_lowest(points, count);
    // Funkcja porównująca nie dostaje punktu pivot, więc na czas sortowania
    // przesuwamy go do początku układu.
    translate_points(points, count, (Point){-pivot.x, -pivot.y});
    qsort(points, (size_t)count, sizeof *points, compare_angles);
    translate_points(points, count, pivot);

    // Stos zawiera otoczkę punktów rozpatrzonych do tej pory.
    hull[0] = pivot;
    int size = 1;
    for (int i = 0; i < count; i++) {
        Point point = points[i];
        if (point.x == pivot.x && point.y == pivot.y) {
            continue;
        }
        while (size >= 2 &&
               compute_turn(hull[size - 2], hull[size - 1], point) <= 0) {
            size--;
        }
        hull[size++] = point;
    }
    return size;
}

int main(void) {
    int count;
    if (scanf("%d", &count) != 1 || count < 1) {
        return EXIT_FAILURE;
    }
    // Druga połowa bloku pamięci jest przeznaczona na otoczkę.
    Point *points = malloc(2 * (size_t)count * sizeof *points);
    if (points == NULL) {
        return EXIT_FAILURE;
    }
    Point *hull = points + count;
    for (int i = 0; i < count; i++) {
        if (scanf("%lld %lld", &points[i].x, &points[i].y) != 2) {
            free(points);
            return EXIT_FAILURE;
        }
    }

    int size = graham_scan(points, count, hull);

    printf("%d\n", size);
    for (int i = 0; i < size; i++) {
        printf("%lld %lld\n", hull[i].x, hull[i].y);
    }
    free(points);
    return EXIT_SUCCESS;
}
