// Drzewo potęgowe: zmiana elementu i suma przedziału w czasie O(log n).
// Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
#include <stdio.h>
#include <stdlib.h>

// Komórka i to suma ostatnich i & -i elementów przed indeksem i.
typedef struct {
    long long *sums;
    int size;
} FenwickTree;

FenwickTree create_tree(const long long *values, int n) {
    long long *sums = calloc((size_t)n + 1, sizeof *sums);
    if (sums == NULL) {
        exit(EXIT_FAILURE);
    }
    for (int i = 1; i <= n; i++) {
        sums[i] += values[i - 1];
        // Suma bloku i jest już gotowa, więc przekazujemy ją rodzicowi.
        int parent = i + (i & -i);
        if (parent <= n) {
            sums[parent] += sums[i];
        }
    }
    return (FenwickTree){sums, n};
}

void free_tree(FenwickTree *tree) {
    free(tree->sums);
}

void add_value(FenwickTree *tree, int index, long long delta) {
    // Elementy liczymy od 0, a komórki drzewa od 1.
    for (int i = index + 1; i <= tree->size; i += i & -i) {
        tree->sums[i] += delta;
    }
}

long long sum_prefix(const FenwickTree *tree, int length) {
    long long total = 0;
    for (int i = length; i > 0; i -= i & -i) {
        total += tree->sums[i];
    }
    return total;
}

long long sum_range(const FenwickTree *tree, int left, int right) {
    return sum_prefix(tree, right) - sum_prefix(tree, left);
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
    FenwickTree tree = create_tree(values, n);
    free(values);

    for (int i = 0; i < q; i++) {
        if (read_number() == 0) {
            int index = (int)read_number();
            add_value(&tree, index, read_number());
        } else {
            int left = (int)read_number();
            int right = (int)read_number();
            printf("%lld\n", sum_range(&tree, left, right));
        }
    }
    free_tree(&tree);
    return EXIT_SUCCESS;
}
