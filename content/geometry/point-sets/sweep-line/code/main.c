// Zamiatanie: liczy przecięcia odcinków poziomych z pionowymi.
// Wejście: n, a potem n odcinków x1 y1 x2 y2.
// Wyjście: liczba par (poziomy, pionowy), które mają punkt wspólny.
#include <stdio.h>
#include <stdlib.h>

#define MIN(a, b) ((a) < (b) ? (a) : (b))
#define MAX(a, b) ((a) > (b) ? (a) : (b))

typedef struct {
    int x1, y1, x2, y2;
} Segment;

// Ta kolejność przy równych x sprawia, że liczą się też końce odcinków.
typedef enum { INSERT, QUERY, REMOVE } EventKind;

typedef struct {
    int x;
    EventKind kind;
    int low, high;
} Event;

typedef struct {
    int size;
    int *sums;
} FenwickTree;

static void *allocate_array(int count, size_t item_size) {
    void *array = calloc(MAX(count, 1), item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static void add_value(FenwickTree *tree, int index, int delta) {
    for (int i = index + 1; i <= tree->size; i += i & -i) {
        tree->sums[i] += delta;
    }
}

static int sum_prefix(const FenwickTree *tree, int length) {
    int total = 0;
    for (int i = length; i > 0; i -= i & -i) {
        total += tree->sums[i];
    }
    return total;
}

static int compare_ints(const void *first, const void *second) {
    const int *a = first, *b = second;
    return (*a > *b) - (*a < *b);
}

static int compare_events(const void *first, const void *second) {
    const Event *a = first, *b = second;
    if (a->x != b->x) {
        return a->x < b->x ? -1 : 1;
    }
    return (int)a->kind - (int)b->kind;
}

// Zapisuje w events posortowane zdarzenia i zwraca ich liczbę.
static int create_events(const Segment *segments, int n, Event *events) {
    int count = 0;
    for (int i = 0; i < n; i++) {
        Segment s = segments[i];
        int low = MIN(s.y1, s.y2);
        int high = MAX(s.y1, s.y2);
        if (s.x1 == s.x2) {
            events[count++] = (Event){s.x1, QUERY, low, high};
        } else {
            events[count++] = (Event){MIN(s.x1, s.x2), INSERT, low, high};
            events[count++] = (Event){MAX(s.x1, s.x2), REMOVE, low, high};
        }
    }
    qsort(events, count, sizeof *events, compare_events);
    return count;
}

// Kompresja współrzędnych: zapisuje rosnąco różne y i zwraca ich liczbę.
static int compress_heights(const Segment *segments, int n, int *heights) {
    for (int i = 0; i < n; i++) {
        heights[2 * i] = segments[i].y1;
        heights[2 * i + 1] = segments[i].y2;
    }
    qsort(heights, 2 * n, sizeof *heights, compare_ints);
    int count = 0;
    for (int i = 0; i < 2 * n; i++) {
        if (count == 0 || heights[i] != heights[count - 1]) {
            heights[count++] = heights[i];
        }
    }
    return count;
}

static int find_rank(const int *heights, int count, int y) {
    const int *match = bsearch(&y, heights, count, sizeof y, compare_ints);
    return (int)(match - heights);
}

long long count_intersections(const Segment *segments, int n) {
    Event *events = allocate_array(2 * n, sizeof *events);
    int event_count = create_events(segments, n, events);
    int *heights = allocate_array(2 * n, sizeof *heights);
    int size = compress_heights(segments, n, heights);
    FenwickTree active = {size, allocate_array(size + 1, sizeof(int))};

    long long total = 0;
    for (int i = 0; i < event_count; i++) {
        int low = find_rank(heights, size, events[i].low);
        if (events[i].kind == QUERY) {
            int high = find_rank(heights, size, events[i].high);
            total += sum_prefix(&active, high + 1) - sum_prefix(&active, low);
        } else {
            add_value(&active, low, events[i].kind == INSERT ? 1 : -1);
        }
    }
    free(active.sums);
    free(heights);
    free(events);
    return total;
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1) {
        return EXIT_FAILURE;
    }
    Segment *segments = allocate_array(n, sizeof *segments);
    for (int i = 0; i < n; i++) {
        Segment *s = &segments[i];
        if (scanf("%d %d %d %d", &s->x1, &s->y1, &s->x2, &s->y2) != 4) {
            free(segments);
            return EXIT_FAILURE;
        }
    }
    printf("%lld\n", count_intersections(segments, n));
    free(segments);
    return EXIT_SUCCESS;
}
