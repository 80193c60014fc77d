// Para najdalszych punktów: obraca suwmiarkę wokół otoczki wypukłej.
// Wejście: n (co najmniej 2), a potem n punktów x y.
// Wyjście: kwadrat największej odległości, a pod nim oba punkty.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long x;
    long long y;
} Point;

typedef struct {
    long long squared_distance;
    Point first;
    Point second;
} Pair;

// Podwojone pole trójkąta, dodatnie przy skręcie w lewo.
static long long compute_turn(Point a, Point b, Point c) {
    return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

static int compare_points(const void *first, const void *second) {
    const Point *a = first;
    const Point *b = second;
    long long difference = a->x != b->x ? a->x - b->x : a->y - b->y;
    return (difference > 0) - (difference < 0);
}

// Zwraca długość brzegu bez ostatniego punktu, który zaczyna drugi brzeg.
static int build_chain(const Point points[], int count, bool is_upper,
                       Point chain[]) {
    int size = 0;
    for (int i = 0; i < count; i++) {
        Point point = points[is_upper ? count - 1 - i : i];
        while (size >= 2 &&
               compute_turn(chain[size - 2], chain[size - 1], point) <= 0) {
            size--;
        }
        chain[size++] = point;
    }
    return size - 1;
}

static int build_hull(Point points[], int count, Point hull[]) {
    qsort(points, (size_t)count, sizeof *points, compare_points);
    int lower_size = build_chain(points, count, false, hull);
    return lower_size + build_chain(points, count, true, hull + lower_size);
}

// Sortuje points. Robocza tablica hull musi mieć 2 * count elementów.
Pair find_farthest_pair(Point points[], int count, Point hull[]) {
    int h = build_hull(points, count, hull);
    Pair best = {0, hull[0], hull[0]};
    int j = 1;
    for (int i = 0; i < h; i++) {
        Point a = hull[i];
        Point b = hull[(i + 1) % h];
        // Wierzchołek najdalszy od boku przesuwa się tylko do przodu.
        while (compute_turn(a, b, hull[(j + 1) % h]) >
               compute_turn(a, b, hull[j])) {
            j = (j + 1) % h;
        }
        long long dx = hull[j].x - a.x;
        long long dy = hull[j].y - a.y;
        if (dx * dx + dy * dy > best.squared_distance) {
            best = (Pair){dx * dx + dy * dy, a, hull[j]};
        }
    }
    return best;
}

static bool read_points(Point points[], int count) {
    for (int i = 0; i < count; i++) {
        if (scanf("%lld %lld", &points[i].x, &points[i].y) != 2) {
            return false;
        }
    }
    return true;
}

int main(void) {
    int count;
    if (scanf("%d", &count) != 1 || count < 2) {
        return EXIT_FAILURE;
    }
    Point *points = malloc((size_t)count * sizeof *points);
    Point *hull = malloc(2 * (size_t)count * sizeof *hull);
    if (points == NULL || hull == NULL || !read_points(points, count)) {
        free(points);
        free(hull);
        return EXIT_FAILURE;
    }

    Pair pair = find_farthest_pair(points, count, hull);

    printf("%lld\n", pair.squared_distance);
    printf("%lld %lld\n", pair.first.x, pair.first.y);
    printf("%lld %lld\n", pair.second.x, pair.second.y);
    free(points);
    free(hull);
    return EXIT_SUCCESS;
}
