// Drzewo k-d: znajduje najbliższy punkt zbioru na płaszczyźnie.
// Wejście: n i q, potem n punktów zbioru i q zapytań, każde jako x y.
// Wyjście: dla każdego zapytania najbliższy punkt albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long x, y;
} Point;

typedef struct Node {
    Point point;
    // Oś podziału: 0 to x, 1 to y.
    int axis;
    struct Node *left, *right;
} Node;

static int compare_x(const void *first, const void *second) {
    const Point *a = first, *b = second;
    return (a->x > b->x) - (a->x < b->x);
}

static int compare_y(const void *first, const void *second) {
    const Point *a = first, *b = second;
    return (a->y > b->y) - (a->y < b->y);
}

// Zmienia kolejność elementów tablicy points.
Node *build_kd_tree(Point *points, int n, int axis) {
    if (n == 0) {
        return NULL;
    }
    Node *node = malloc(sizeof *node);
    if (node == NULL) {
        exit(EXIT_FAILURE);
    }
    // Podział według indeksu daje równe połowy także przy powtórzeniach.
    qsort(points, n, sizeof *points, axis == 0 ? compare_x : compare_y);
    int middle = n / 2;
    node->point = points[middle];
    node->axis = axis;
    node->left = build_kd_tree(points, middle, 1 - axis);
    node->right = build_kd_tree(points + middle + 1, n - middle - 1, 1 - axis);
    return node;
}

void free_kd_tree(Node *node) {
    if (node != NULL) {
        free_kd_tree(node->left);
        free_kd_tree(node->right);
        free(node);
    }
}

static long long get_squared_distance(Point a, Point b) {
    long long dx = a.x - b.x;
    long long dy = a.y - b.y;
    return dx * dx + dy * dy;
}

static Point search_subtree(const Node *node, Point query, Point best) {
    if (node == NULL) {
        return best;
    }
    Point point = node->point;
    if (get_squared_distance(point, query) <
        get_squared_distance(best, query)) {
        best = point;
    }
    long long offset = node->axis == 0 ? query.x - point.x : query.y - point.y;
    const Node *near = offset < 0 ? node->left : node->right;
    const Node *far = offset < 0 ? node->right : node->left;
    best = search_subtree(near, query, best);
    // Żaden punkt za prostą podziału nie leży bliżej niż ona sama.
    if (offset * offset < get_squared_distance(best, query)) {
        best = search_subtree(far, query, best);
    }
    return best;
}

// Drzewo nie może być puste.
Point find_nearest(const Node *root, Point query) {
    return search_subtree(root, query, root->point);
}

static bool read_point(Point *point) {
    return scanf("%lld %lld", &point->x, &point->y) == 2;
}

int main(void) {
    int n, q;
    if (scanf("%d %d", &n, &q) != 2) {
        return EXIT_FAILURE;
    }
    Point *points = calloc(n, sizeof *points);
    if (points == NULL && n > 0) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < n; i++) {
        if (!read_point(&points[i])) {
            free(points);
            return EXIT_FAILURE;
        }
    }
    Node *root = build_kd_tree(points, n, 0);
    free(points);

    Point query;
    for (int i = 0; i < q && read_point(&query); i++) {
        if (root == NULL) {
            puts("BRAK");
        } else {
            Point nearest = find_nearest(root, query);
            printf("%lld %lld\n", nearest.x, nearest.y);
        }
    }
    free_kd_tree(root);
    return EXIT_SUCCESS;
}
