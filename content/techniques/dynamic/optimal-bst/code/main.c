// Optymalne drzewo poszukiwań z przyspieszeniem Knutha.
// Wejście: n, a potem częstości kluczy 0, 1, ..., n - 1.
// Wyjście: najmniejszy koszt, a pod nim klucze drzewa w kolejności preorder.
#include <limits.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long cost;
    int root;
} Subtree;

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Wpisuje j - i kluczy poddrzewa na początek tablicy preorder.
static void collect_preorder(Subtree **table, int i, int j, int preorder[]) {
    if (i < j) {
        int root = table[i][j].root;
        int left_size = root - i;
        preorder[0] = root;
        collect_preorder(table, i, root, preorder + 1);
        collect_preorder(table, root + 1, j, preorder + 1 + left_size);
    }
}

// Zwraca koszt drzewa, a jego n kluczy zapisuje w tablicy preorder.
long long find_optimal_bst(const int frequencies[], int n, int preorder[]) {
    long long *prefix_sums = allocate_array(n + 1, sizeof *prefix_sums);
    // Pole [i][j] opisuje drzewo z kluczy od i do j - 1.
    Subtree **table = allocate_array(n + 1, sizeof *table);
    for (int i = 0; i <= n; i++) {
        table[i] = allocate_array(n + 1, sizeof *table[i]);
    }
    for (int i = 0; i < n; i++) {
        prefix_sums[i + 1] = prefix_sums[i] + frequencies[i];
        table[i][i + 1] = (Subtree){frequencies[i], i};
    }
    for (int length = 2; length <= n; length++) {
        for (int i = 0; i + length <= n; i++) {
            int j = i + length;
            long long weight = prefix_sums[j] - prefix_sums[i];
            table[i][j].cost = LLONG_MAX;
            // Korzeń leży między korzeniami przedziałów krótszych o klucz.
            for (int k = table[i][j - 1].root; k <= table[i + 1][j].root; k++) {
                long long cost =
                    weight + table[i][k].cost + table[k + 1][j].cost;
                if (cost < table[i][j].cost) {
                    table[i][j] = (Subtree){cost, k};
                }
            }
        }
    }
    collect_preorder(table, 0, n, preorder);
    long long best_cost = table[0][n].cost;

    for (int i = 0; i <= n; i++) {
        free(table[i]);
    }
    free(table);
    free(prefix_sums);
    return best_cost;
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 0) {
        return EXIT_FAILURE;
    }
    int *frequencies = allocate_array(n, sizeof *frequencies);
    for (int i = 0; i < n; i++) {
        if (scanf("%d", &frequencies[i]) != 1) {
            free(frequencies);
            return EXIT_FAILURE;
        }
    }
    int *preorder = allocate_array(n, sizeof *preorder);

    printf("%lld\n", find_optimal_bst(frequencies, n, preorder));
    for (int i = 0; i < n; i++) {
        printf("%s%d", i > 0 ? " " : "", preorder[i]);
    }
    putchar('\n');

    free(preorder);
    free(frequencies);
    return EXIT_SUCCESS;
}
