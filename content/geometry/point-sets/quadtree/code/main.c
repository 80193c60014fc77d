// Drzewo czwórkowe: wyszukuje punkty leżące w prostokątnym oknie.
// Wejście: bok (potęga dwójki), pojemność, n, q, n punktów i q okien.
// Wyjście: dla każdego okna liczba punktów i ich numery.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Punkty jednego liścia tworzą listę. Ich pamięć należy do wywołującego.
typedef struct Point {
    int x, y, id;
    struct Point *next;
} Point;

// Brzeg należy do okna.
typedef struct {
    int x1, y1, x2, y2;
} Window;

// Węzeł obejmuje kwadrat [x, x + size) na [y, y + size).
typedef struct Quadtree {
    int x, y, size, capacity;
    int point_count;
    Point *points;
    struct Quadtree *children[4];
} Quadtree;

static void *allocate_array(int count, size_t item_size) {
    void *array = calloc(count > 0 ? count : 1, item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

Quadtree *create_quadtree(int x, int y, int size, int capacity) {
    Quadtree *node = allocate_array(1, sizeof *node);
    *node = (Quadtree){.x = x, .y = y, .size = size, .capacity = capacity};
    return node;
}

void free_quadtree(Quadtree *node) {
    if (node == NULL) {
        return;
    }
    for (int i = 0; i < 4; i++) {
        free_quadtree(node->children[i]);
    }
    free(node);
}

static void split_leaf(Quadtree *node);

void insert_point(Quadtree *node, Point *point) {
    if (node->children[0] != NULL) {
        int column = point->x >= node->x + node->size / 2;
        int row = point->y >= node->y + node->size / 2;
        insert_point(node->children[2 * row + column], point);
        return;
    }
    point->next = node->points;
    node->points = point;
    node->point_count++;
    // W kwadracie o boku 1 punkty są równe, więc podział nic nie da.
    if (node->point_count > node->capacity && node->size > 1) {
        split_leaf(node);
    }
}

static void split_leaf(Quadtree *node) {
    int half = node->size / 2;
    for (int i = 0; i < 4; i++) {
        int x = node->x + (i % 2) * half;
        int y = node->y + (i / 2) * half;
        node->children[i] = create_quadtree(x, y, half, node->capacity);
    }
    while (node->points != NULL) {
        Point *point = node->points;
        node->points = point->next;
        insert_point(node, point);
    }
    node->point_count = 0;
}

static bool overlaps_window(const Quadtree *node, Window window) {
    return window.x1 < node->x + node->size && window.x2 >= node->x &&
           window.y1 < node->y + node->size && window.y2 >= node->y;
}

static bool contains_point(Window window, const Point *point) {
    return window.x1 <= point->x && point->x <= window.x2 &&
           window.y1 <= point->y && point->y <= window.y2;
}

// Zapisuje w ids numery punktów leżących w oknie i zwraca ich liczbę.
int collect_ids(const Quadtree *node, Window window, int *ids) {
    if (node == NULL || !overlaps_window(node, window)) {
        return 0;
    }
    int count = 0;
    for (const Point *p = node->points; p != NULL; p = p->next) {
        if (contains_point(window, p)) {
            ids[count++] = p->id;
        }
    }
    for (int i = 0; i < 4; i++) {
        count += collect_ids(node->children[i], window, ids + count);
    }
    return count;
}

static int compare_ids(const void *first, const void *second) {
    return *(const int *)first - *(const int *)second;
}

static int read_int(void) {
    int value;
    if (scanf("%d", &value) != 1) {
        exit(EXIT_FAILURE);
    }
    return value;
}

int main(void) {
    int size = read_int();
    int capacity = read_int();
    int n = read_int();
    int q = read_int();
    Quadtree *tree = create_quadtree(0, 0, size, capacity);
    Point *points = allocate_array(n, sizeof *points);
    for (int i = 0; i < n; i++) {
        points[i].x = read_int();
        points[i].y = read_int();
        points[i].id = i;
        insert_point(tree, &points[i]);
    }

    int *ids = allocate_array(n, sizeof *ids);
    for (int i = 0; i < q; i++) {
        Window window;
        window.x1 = read_int();
        window.y1 = read_int();
        window.x2 = read_int();
        window.y2 = read_int();
        int count = collect_ids(tree, window, ids);
        qsort(ids, count, sizeof *ids, compare_ids);
        printf("%d", count);
        for (int j = 0; j < count; j++) {
            printf(" %d", ids[j]);
        }
        putchar('\n');
    }
    free(ids);
    free_quadtree(tree);
    free(points);
    return EXIT_SUCCESS;
}
