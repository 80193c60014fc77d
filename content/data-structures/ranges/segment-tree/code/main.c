// Drzewo przedziałowe dla dowolnego działania łącznego, tutaj dla sumy.
// Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
#include <stdio.h>
#include <stdlib.h>

typedef long long Value;
typedef Value (*Combine)(Value, Value);

// Korzeń ma numer 1, a liście zajmują drugą połowę tablicy.
typedef struct {
    Value *nodes;
    int leaf_count;
    Combine combine;
    Value identity;
} SegmentTree;

static void update_node(SegmentTree *tree, int v) {
    tree->nodes[v] = tree->combine(tree->nodes[2 * v], tree->nodes[2 * v + 1]);
}

// Działanie combine musi być łączne, a identity neutralne.
SegmentTree create_tree(const Value *values, int n, Combine combine,
                        Value identity) {
    int leaf_count = 1;
    while (leaf_count < n) {
        leaf_count *= 2;
    }
    Value *nodes = calloc(2 * (size_t)leaf_count, sizeof *nodes);
    if (nodes == NULL) {
        exit(EXIT_FAILURE);
    }
    for (int i = 0; i < leaf_count; i++) {
        nodes[leaf_count + i] = i < n ? values[i] : identity;
    }
    SegmentTree tree = {nodes, leaf_count, combine, identity};
    for (int v = leaf_count - 1; v >= 1; v--) {
        update_node(&tree, v);
    }
    return tree;
}

void free_tree(SegmentTree *tree) {
    free(tree->nodes);
}

Value get_value(const SegmentTree *tree, int index) {
    return tree->nodes[tree->leaf_count + index];
}

void set_value(SegmentTree *tree, int index, Value value) {
    int leaf = tree->leaf_count + index;
    tree->nodes[leaf] = value;
    for (int v = leaf / 2; v >= 1; v /= 2) {
        update_node(tree, v);
    }
}

Value query_range(const SegmentTree *tree, int left, int right) {
    // Dwa wyniki częściowe zachowują kolejność argumentów działania.
    Value left_result = tree->identity;
    Value right_result = tree->identity;
    int i = tree->leaf_count + left;
    int j = tree->leaf_count + right;
    // Do policzenia zostają węzły od i do j - 1.
    while (i < j) {
        if (i % 2 == 1) {
            left_result = tree->combine(left_result, tree->nodes[i]);
            i++;
        }
        if (j % 2 == 1) {
            j--;
            right_result = tree->combine(tree->nodes[j], right_result);
        }
        i /= 2;
        j /= 2;
    }
    return tree->combine(left_result, right_result);
}

static Value add_values(Value a, Value b) {
    return a + b;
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
    Value *values = calloc((size_t)n, sizeof *values);
    if (n > 0 && values == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < n; i++) {
        values[i] = read_number();
    }
    SegmentTree tree = create_tree(values, n, add_values, 0);
    free(values);

    for (int i = 0; i < q; i++) {
        if (read_number() == 0) {
            int index = (int)read_number();
            set_value(&tree, index, get_value(&tree, index) + read_number());
        } else {
            int left = (int)read_number();
            int right = (int)read_number();
            printf("%lld\n", query_range(&tree, left, right));
        }
    }
    free_tree(&tree);
    return EXIT_SUCCESS;
}
