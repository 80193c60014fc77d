// Drzewo przedziałowe z leniwą propagacją: dodawanie i suma na przedziale.
// Wejście: n i q, n liczb, a potem q operacji: 0 l r x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long sum;
    // Przyrost wliczony do sumy węzła, ale jeszcze nie do sum jego dzieci.
    long long pending;
} Node;

typedef struct {
    Node *nodes;
    int size;
} LazySegmentTree;

// W funkcjach pomocniczych węzeł v odpowiada za przedział [start, stop).
static void build_node(Node *nodes, int v, int start, int stop,
                       const long long *values) {
    if (stop - start == 1) {
        nodes[v].sum = values[start];
        return;
    }
    int middle = (start + stop) / 2;
    build_node(nodes, 2 * v, start, middle, values);
    build_node(nodes, 2 * v + 1, middle, stop, values);
    nodes[v].sum = nodes[2 * v].sum + nodes[2 * v + 1].sum;
}

static void apply_delta(Node *node, int length, long long delta) {
    node->sum += delta * length;
    node->pending += delta;
}

static void push_pending(Node *nodes, int v, int start, int middle, int stop) {
    apply_delta(&nodes[2 * v], middle - start, nodes[v].pending);
    apply_delta(&nodes[2 * v + 1], stop - middle, nodes[v].pending);
    nodes[v].pending = 0;
}

static void update_node(Node *nodes, int v, int start, int stop, int left,
                        int right, long long delta) {
    if (right <= start || stop <= left) {
        return;
    }
    if (left <= start && stop <= right) {
        apply_delta(&nodes[v], stop - start, delta);
        return;
    }
    int middle = (start + stop) / 2;
    // Dzieci muszą być aktualne, bo zaraz obliczymy z nich sumę węzła.
    push_pending(nodes, v, start, middle, stop);
    update_node(nodes, 2 * v, start, middle, left, right, delta);
    update_node(nodes, 2 * v + 1, middle, stop, left, right, delta);
    nodes[v].sum = nodes[2 * v].sum + nodes[2 * v + 1].sum;
}

static long long query_node(Node *nodes, int v, int start, int stop, int left,
                            int right) {
    if (right <= start || stop <= left) {
        return 0;
    }
    if (left <= start && stop <= right) {
        return nodes[v].sum;
    }
    int middle = (start + stop) / 2;
    push_pending(nodes, v, start, middle, stop);
    return query_node(nodes, 2 * v, start, middle, left, right) +
           query_node(nodes, 2 * v + 1, middle, stop, left, right);
}

LazySegmentTree create_tree(const long long *values, int n) {
    LazySegmentTree tree = {NULL, n};
    if (n > 0) {
        tree.nodes = calloc(4 * (size_t)n, sizeof *tree.nodes);
        if (tree.nodes == NULL) {
            exit(EXIT_FAILURE);
        }
        build_node(tree.nodes, 1, 0, n, values);
    }
    return tree;
}

void free_tree(LazySegmentTree *tree) {
    free(tree->nodes);
}

void add_to_range(LazySegmentTree *tree, int left, int right, long long delta) {
    update_node(tree->nodes, 1, 0, tree->size, left, right, delta);
}

long long sum_range(LazySegmentTree *tree, int left, int right) {
    return query_node(tree->nodes, 1, 0, tree->size, left, right);
}

static long long read_number(void) {
    long long number;
    if (scanf("%lld", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    int n = (int)read_number();
    int q = (int)read_number();
    long long *values = calloc((size_t)n, sizeof *values);
    if (n > 0 && values == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < n; i++) {
        values[i] = read_number();
    }
    LazySegmentTree tree = create_tree(values, n);
    free(values);

    for (int i = 0; i < q; i++) {
        int command = (int)read_number();
        int left = (int)read_number();
        int right = (int)read_number();
        if (command == 0) {
            add_to_range(&tree, left, right, read_number());
        } else {
            printf("%lld\n", sum_range(&tree, left, right));
        }
    }
    free_tree(&tree);
    return EXIT_SUCCESS;
}
