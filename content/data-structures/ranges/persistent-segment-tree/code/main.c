// Trwałe drzewo przedziałowe: sumy przedziałów w dowolnej wersji tablicy.
// Wejście: n, q, n liczb i q operacji: 0 t p x (nowa wersja) lub 1 t l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r) w wersji t.
#include <stdio.h>
#include <stdlib.h>

#define NONE (-1)

typedef struct {
    long long total;
    // Indeksy dzieci, w odróżnieniu od wskaźników, przetrwają realloc.
    int left;
    int right;
} Node;

typedef struct {
    int size;
    Node *nodes;
    int node_count;
    int node_capacity;
    int *roots;
    int root_count;
    int root_capacity;
} PersistentSegmentTree;

// Kończy program, gdy zabraknie pamięci.
static void *resize_array(void *array, int count, size_t item_size) {
    void *resized = realloc(array, (size_t)count * item_size);
    if (resized == NULL) {
        exit(EXIT_FAILURE);
    }
    return resized;
}

static int append_node(PersistentSegmentTree *tree, Node node) {
    if (tree->node_count == tree->node_capacity) {
        tree->node_capacity = 2 * tree->node_capacity + 1;
        tree->nodes =
            resize_array(tree->nodes, tree->node_capacity, sizeof node);
    }
    tree->nodes[tree->node_count] = node;
    return tree->node_count++;
}

static int append_root(PersistentSegmentTree *tree, int root) {
    if (tree->root_count == tree->root_capacity) {
        tree->root_capacity = 2 * tree->root_capacity + 1;
        tree->roots =
            resize_array(tree->roots, tree->root_capacity, sizeof root);
    }
    tree->roots[tree->root_count] = root;
    return tree->root_count++;
}

static int build_tree(PersistentSegmentTree *tree, const long long values[],
                      int begin, int end) {
    if (end - begin == 1) {
        return append_node(tree, (Node){values[begin], NONE, NONE});
    }
    int middle = (begin + end) / 2;
    int left = build_tree(tree, values, begin, middle);
    int right = build_tree(tree, values, middle, end);
    long long total = tree->nodes[left].total + tree->nodes[right].total;
    return append_node(tree, (Node){total, left, right});
}

static int copy_path(PersistentSegmentTree *tree, int node, int begin, int end,
                     int index, long long delta) {
    // Dziecko spoza ścieżki pozostaje wspólne ze starą wersją.
    Node copy = tree->nodes[node];
    copy.total += delta;
    if (end - begin > 1) {
        int middle = (begin + end) / 2;
        if (index < middle) {
            copy.left = copy_path(tree, copy.left, begin, middle, index, delta);
        } else {
            copy.right = copy_path(tree, copy.right, middle, end, index, delta);
        }
    }
    return append_node(tree, copy);
}

// Sumuje część wspólną węzła [begin, end) i zapytania [start, stop).
static long long sum_range(const Node nodes[], int node, int begin, int end,
                           int start, int stop) {
    if (stop <= begin || end <= start) {
        return 0;
    }
    if (start <= begin && end <= stop) {
        return nodes[node].total;
    }
    int middle = (begin + end) / 2;
    return sum_range(nodes, nodes[node].left, begin, middle, start, stop) +
           sum_range(nodes, nodes[node].right, middle, end, start, stop);
}

// Niepusta tablica values staje się wersją 0.
PersistentSegmentTree create_tree(const long long values[], int size) {
    PersistentSegmentTree tree = {.size = size};
    append_root(&tree, build_tree(&tree, values, 0, size));
    return tree;
}

// Zwraca numer nowej wersji.
int add_value(PersistentSegmentTree *tree, int version, int index,
              long long delta) {
    int old_root = tree->roots[version];
    int new_root = copy_path(tree, old_root, 0, tree->size, index, delta);
    return append_root(tree, new_root);
}

long long get_sum(const PersistentSegmentTree *tree, int version, int start,
                  int stop) {
    int root = tree->roots[version];
    return sum_range(tree->nodes, root, 0, tree->size, start, stop);
}

void free_tree(PersistentSegmentTree *tree) {
    free(tree->roots);
    free(tree->nodes);
}

// Kończy program, gdy na wejściu nie ma liczby.
static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    int n = read_number();
    int q = read_number();
    long long *values = resize_array(NULL, n, sizeof *values);
    for (int i = 0; i < n; i++) {
        values[i] = read_number();
    }
    PersistentSegmentTree tree = create_tree(values, n);
    free(values);

    for (int i = 0; i < q; i++) {
        int operation = read_number();
        int version = read_number();
        if (operation == 0) {
            int index = read_number();
            int delta = read_number();
            add_value(&tree, version, index, delta);
        } else {
            int start = read_number();
            int stop = read_number();
            printf("%lld\n", get_sum(&tree, version, start, stop));
        }
    }
    free_tree(&tree);
    return EXIT_SUCCESS;
}
