// Tablica rzadka: minimum przedziału niezmiennej tablicy w czasie stałym.
// Wejście: n i q, potem n liczb oraz q par l r, w których l < r.
// Wyjście: dla każdej pary minimum przedziału [l, r).
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int level_count;
    // Poziom k zawiera minima wszystkich odcinków długości 2^k.
    int **levels;
    // Logarytmy dwójkowe długości, zaokrąglone w dół.
    int *logarithms;
} SparseTable;

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static int min(int a, int b) {
    return a < b ? a : b;
}

SparseTable create_table(const int values[], int n) {
    int *logarithms = allocate_array(n + 1, sizeof *logarithms);
    for (int length = 2; length <= n; length++) {
        logarithms[length] = logarithms[length / 2] + 1;
    }
    int level_count = logarithms[n] + 1;
    int **levels = allocate_array(level_count, sizeof *levels);
    levels[0] = allocate_array(n, sizeof(int));
    for (int i = 0; i < n; i++) {
        levels[0][i] = values[i];
    }
    for (int k = 1; k < level_count; k++) {
        int half = 1 << (k - 1);
        int range_count = n - 2 * half + 1;
        levels[k] = allocate_array(range_count, sizeof(int));
        for (int i = 0; i < range_count; i++) {
            levels[k][i] = min(levels[k - 1][i], levels[k - 1][i + half]);
        }
    }
    return (SparseTable){level_count, levels, logarithms};
}

// Przedział [start, stop) nie może być pusty.
int get_minimum(const SparseTable *table, int start, int stop) {
    int k = table->logarithms[stop - start];
    const int *level = table->levels[k];
    // Odcinki mogą na siebie zachodzić: to nie zmienia minimum.
    return min(level[start], level[stop - (1 << k)]);
}

void free_table(SparseTable *table) {
    for (int k = 0; k < table->level_count; k++) {
        free(table->levels[k]);
    }
    free(table->levels);
    free(table->logarithms);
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
    int *values = allocate_array(n, sizeof *values);
    for (int i = 0; i < n; i++) {
        values[i] = read_number();
    }
    SparseTable table = create_table(values, n);
    free(values);

    for (int i = 0; i < q; i++) {
        int start = read_number();
        int stop = read_number();
        printf("%d\n", get_minimum(&table, start, stop));
    }
    free_table(&table);
    return EXIT_SUCCESS;
}
