// Para najbliższych punktów metodą dziel i zwyciężaj.
// Wejście: n (co najmniej 2), a potem n punktów x y.
// Wyjście: kwadrat najmniejszej odległości, a pod nim oba punkty.
#include <limits.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

typedef struct {
    long long x;
    long long y;
} Point;

typedef struct {
    long long squared_distance;
    Point first;
    Point second;
} Pair;

static int compare_by_x(const void *first, const void *second) {
    const Point *a = first;
    const Point *b = second;
    return (a->x > b->x) - (a->x < b->x);
}

static void merge_by_y(Point points[], int middle, int count, Point buffer[]) {
    int i = 0;
    int j = middle;
    for (int k = 0; k < count; k++) {
        if (j == count || (i < middle && points[i].y <= points[j].y)) {
            buffer[k] = points[i++];
        } else {
            buffer[k] = points[j++];
        }
    }
    memcpy(points, buffer, (size_t)count * sizeof *points);
}

static Pair scan_strip(const Point strip[], int count, Pair best) {
    for (int i = 0; i < count; i++) {
        // Ta pętla zmierzy najwyżej siedem odległości.
        for (int j = i + 1; j < count; j++) {
            long long dx = strip[j].x - strip[i].x;
            long long dy = strip[j].y - strip[i].y;
            if (dy * dy >= best.squared_distance) {
                break;
            }
            if (dx * dx + dy * dy < best.squared_distance) {
                best = (Pair){dx * dx + dy * dy, strip[i], strip[j]};
            }
        }
    }
    return best;
}

// Dostaje punkty ułożone według x, a zostawia ułożone według y.
static Pair search_halves(Point points[], int count, Point buffer[]) {
    if (count == 1) {
        return (Pair){.squared_distance = LLONG_MAX};
    }
    int middle = count / 2;
    long long middle_x = points[middle].x;
    Pair left = search_halves(points, middle, buffer);
    Pair right = search_halves(points + middle, count - middle, buffer);
    Pair best = left.squared_distance <= right.squared_distance ? left : right;

    merge_by_y(points, middle, count, buffer);
    // Po scaleniu bufor jest wolny i może pomieścić pas.
    int strip_size = 0;
    for (int i = 0; i < count; i++) {
        long long dx = points[i].x - middle_x;
        if (dx * dx < best.squared_distance) {
            buffer[strip_size++] = points[i];
        }
    }
    return scan_strip(buffer, strip_size, best);
}

// Zmienia kolejność punktów. Tablica buffer musi mieć count elementów.
Pair find_closest_pair(Point points[], int count, Point buffer[]) {
    qsort(points, (size_t)count, sizeof *points, compare_by_x);
    return search_halves(points, count, buffer);
}

int main(void) {
    int count;
    if (scanf("%d", &count) != 1 || count < 2) {
        return EXIT_FAILURE;
    }
    // Druga połowa bloku pamięci posłuży za bufor.
    Point *points = malloc(2 * (size_t)count * sizeof *points);
    if (points == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        if (scanf("%lld %lld", &points[i].x, &points[i].y) != 2) {
            free(points);
            return EXIT_FAILURE;
        }
    }

    Pair pair = find_closest_pair(points, count, points + count);

    printf("%lld\n", pair.squared_distance);
    printf("%lld %lld\n", pair.first.x, pair.first.y);
    printf("%lld %lld\n", pair.second.x, pair.second.y);
    free(points);
    return EXIT_SUCCESS;
}
