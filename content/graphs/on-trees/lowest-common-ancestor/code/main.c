// Najniższy wspólny przodek metodą skoków binarnych. Korzeń ma numer 0.
// Wejście: n i q, rodzice wierzchołków od 1 do n - 1, a potem q par u v.
// Wyjście: dla każdej pary jej najniższy wspólny przodek.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define UNKNOWN (-1)

typedef struct {
    int *depths;
    int row_count;
    // Wiersz k podaje przodków leżących 2^k poziomów wyżej.
    int **ancestors;
} LowestCommonAncestor;

// Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static int *compute_depths(const int parents[], int n) {
    int *depths = allocate_array(n, sizeof *depths);
    depths[0] = 0;
    for (int v = 1; v < n; v++) {
        depths[v] = UNKNOWN;
    }
    // Na stosie czekają wierzchołki o nieznanej jeszcze głębokości.
    int *stack = allocate_array(n, sizeof *stack);
    int stack_size = 0;
    for (int start = 0; start < n; start++) {
        for (int v = start; depths[v] == UNKNOWN; v = parents[v]) {
            stack[stack_size++] = v;
        }
        while (stack_size > 0) {
            int v = stack[--stack_size];
            depths[v] = depths[parents[v]] + 1;
        }
    }
    free(stack);
    return depths;
}

// Korzeń musi być własnym rodzicem: parents[0] == 0.
LowestCommonAncestor create_tree(const int parents[], int n) {
    int *depths = compute_depths(parents, n);
    int row_count = 1;
    for (int v = 0; v < n; v++) {
        while ((1 << row_count) <= depths[v]) {
            row_count++;
        }
    }
    int **ancestors = allocate_array(row_count, sizeof *ancestors);
    ancestors[0] = allocate_array(n, sizeof(int));
    memcpy(ancestors[0], parents, (size_t)n * sizeof(int));
    for (int k = 1; k < row_count; k++) {
        const int *previous = ancestors[k - 1];
        ancestors[k] = allocate_array(n, sizeof(int));
        for (int v = 0; v < n; v++) {
            ancestors[k][v] = previous[previous[v]];
        }
    }
    return (LowestCommonAncestor){depths, row_count, ancestors};
}

int find_lca(const LowestCommonAncestor *tree, int u, int v) {
    if (tree->depths[u] < tree->depths[v]) {
        return find_lca(tree, v, u);
    }
    for (int k = tree->row_count - 1; k >= 0; k--) {
        if (tree->depths[u] - tree->depths[v] >= (1 << k)) {
            u = tree->ancestors[k][u];
        }
    }
    if (u == v) {
        return u;
    }
    // Pomijamy skoki kończące się spotkaniem, bo mogłyby minąć cel.
    for (int k = tree->row_count - 1; k >= 0; k--) {
        const int *row = tree->ancestors[k];
        if (row[u] != row[v]) {
            u = row[u];
            v = row[v];
        }
    }
    return tree->ancestors[0][u];
}

void free_tree(LowestCommonAncestor *tree) {
    for (int k = 0; k < tree->row_count; k++) {
        free(tree->ancestors[k]);
    }
    free(tree->ancestors);
    free(tree->depths);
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
    int *parents = allocate_array(n, sizeof *parents);
    parents[0] = 0;
    for (int v = 1; v < n; v++) {
        parents[v] = read_number();
    }
    LowestCommonAncestor tree = create_tree(parents, n);
    free(parents);

    for (int i = 0; i < q; i++) {
        int u = read_number();
        int v = read_number();
        printf("%d\n", find_lca(&tree, u, v));
    }
    free_tree(&tree);
    return EXIT_SUCCESS;
}
