// Algorytm Hoare'a: znajduje liczbę, która po posortowaniu ma indeks k.
// Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
// Wyjście: znaleziona liczba dla każdego k, w osobnym wierszu.
#include <stdio.h>
#include <stdlib.h>

#define SEED 1

typedef struct {
    int equal_start;
    int larger_start;
} Bounds;

static void swap_values(int *first, int *second) {
    int saved = *first;
    *first = *second;
    *second = saved;
}

// Dzieli [left, right) na liczby mniejsze od pivot, równe i większe.
static Bounds partition_range(int values[], int left, int right, int pivot) {
    int equal_start = left;
    int larger_start = right;
    int i = left;
    while (i < larger_start) {
        if (values[i] < pivot) {
            swap_values(&values[i], &values[equal_start]);
            equal_start++;
            i++;
        } else if (values[i] > pivot) {
            // Zamiana przynosi niezbadaną liczbę, więc i stoi w miejscu.
            larger_start--;
            swap_values(&values[i], &values[larger_start]);
        } else {
            i++;
        }
    }
    return (Bounds){equal_start, larger_start};
}

// Przestawia tablicę. Losuje generatorem Lehmera; 0 < seed < 2^31 - 1.
int quickselect(int values[], int count, int k, int seed) {
    long long state = seed;
    int left = 0;
    int right = count;
    // Indeks k przez cały czas leży w [left, right).
    for (;;) {
        state = state * 48271 % 2147483647;
        int pivot = values[left + state % (right - left)];
        Bounds bounds = partition_range(values, left, right, pivot);
        if (k < bounds.equal_start) {
            right = bounds.equal_start;
        } else if (k >= bounds.larger_start) {
            left = bounds.larger_start;
        } else {
            return pivot;
        }
    }
}

int main(void) {
    int count;
    int query_count;
    if (scanf("%d %d", &count, &query_count) != 2 || count < 1) {
        return EXIT_FAILURE;
    }
    int *values = malloc((size_t)count * sizeof *values);
    if (values == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        if (scanf("%d", &values[i]) != 1) {
            free(values);
            return EXIT_FAILURE;
        }
    }

    for (int query = 0; query < query_count; query++) {
        int k;
        if (scanf("%d", &k) != 1 || k < 0 || k >= count) {
            free(values);
            return EXIT_FAILURE;
        }
        printf("%d\n", quickselect(values, count, k, SEED));
    }
    free(values);
    return EXIT_SUCCESS;
}
