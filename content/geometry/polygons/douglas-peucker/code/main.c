// Algorytm Douglasa-Peuckera: upraszcza łamaną z zadaną tolerancją.
// Wejście: n i tolerancja, a potem n kolejnych punktów x y.
// Wyjście: liczba zachowanych punktów, a pod nią ich indeksy.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long x, y;
} Point;

typedef struct {
    int first, last;
} Range;

static void *allocate_array(size_t length, size_t item_size) {
    void *array = calloc(length, item_size);
    if (array == NULL && length > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static long long compute_squared_distance(Point a, Point b) {
    return (b.x - a.x) * (b.x - a.x) + (b.y - a.y) * (b.y - a.y);
}

static long long compute_scale(Point a, Point b) {
    // Skala zastępuje dzielenie. Musi być dodatnia także dla a = b.
    long long squared_length = compute_squared_distance(a, b);
    return squared_length > 0 ? squared_length : 1;
}

// Zwraca kwadrat odległości p od odcinka ab pomnożony przez skalę.
static long long compute_error(Point a, Point b, Point p) {
    long long scale = compute_scale(a, b);
    // Iloczyn skalarny mówi, czy rzut p wypada poza odcinkiem.
    long long dot = (b.x - a.x) * (p.x - a.x) + (b.y - a.y) * (p.y - a.y);
    if (dot <= 0) {
        return compute_squared_distance(a, p) * scale;
    }
    if (dot >= scale) {
        return compute_squared_distance(b, p) * scale;
    }
    long long cross = (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
    return cross * cross;
}

// Zapisuje indeksy zachowanych punktów i zwraca ich liczbę.
int douglas_peucker(const Point points[], int n, long long tolerance,
                    int indexes[]) {
    bool *is_kept = allocate_array(n, sizeof *is_kept);
    // Fragmenty na stosie stykają się najwyżej końcami, więc miejsca wystarczy.
    Range *stack = allocate_array(n + 1, sizeof *stack);
    int stack_size = 0;
    stack[stack_size++] = (Range){0, n - 1};
    while (stack_size > 0) {
        Range range = stack[--stack_size];
        if (range.last - range.first < 2) {
            continue;
        }
        Point a = points[range.first];
        Point b = points[range.last];
        int farthest = range.first;
        long long max_error = 0;
        for (int i = range.first + 1; i < range.last; i++) {
            long long error = compute_error(a, b, points[i]);
            if (error > max_error) {
                max_error = error;
                farthest = i;
            }
        }
        if (max_error > tolerance * tolerance * compute_scale(a, b)) {
            is_kept[farthest] = true;
            stack[stack_size++] = (Range){farthest, range.last};
            stack[stack_size++] = (Range){range.first, farthest};
        }
    }
    int count = 0;
    for (int i = 0; i < n; i++) {
        if (i == 0 || i == n - 1 || is_kept[i]) {
            indexes[count++] = i;
        }
    }
    free(stack);
    free(is_kept);
    return count;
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
    int tolerance = read_number();
    Point *points = allocate_array(n, sizeof *points);
    for (int i = 0; i < n; i++) {
        points[i].x = read_number();
        points[i].y = read_number();
    }
    int *indexes = allocate_array(n, sizeof *indexes);
    int count = douglas_peucker(points, n, tolerance, indexes);
    printf("%d\n", count);
    for (int i = 0; i < count; i++) {
        printf("%d%c", indexes[i], i + 1 < count ? ' ' : '\n');
    }
    free(indexes);
    free(points);
    return EXIT_SUCCESS;
}
