// Suma podzbioru: wybiera elementy, które dają dokładnie sumę S.
// Wejście: n i S, a potem n nieujemnych liczb całkowitych.
// Wyjście: TAK, a pod nim indeksy wybranych elementów, albo NIE.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define NO_SUBSET (-1)

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Wpisuje malejące indeksy elementów do tablicy indexes o count polach.
// Zwraca ich liczbę albo NO_SUBSET.
int solve_subset_sum(const int values[], int count, int target, int indexes[]) {
    bool *reachable = allocate_array(target + 1, sizeof *reachable);
    // Indeks elementu, dzięki któremu suma po raz pierwszy stała się osiągalna.
    int *reached_by = allocate_array(target + 1, sizeof *reached_by);
    reachable[0] = true;
    for (int i = 0; i < count; i++) {
        // Od największej sumy, żeby nie dodać tego elementu dwa razy.
        for (int s = target; s >= values[i]; s--) {
            if (reachable[s - values[i]] && !reachable[s]) {
                reachable[s] = true;
                reached_by[s] = i;
            }
        }
    }

    int length = NO_SUBSET;
    if (reachable[target]) {
        length = 0;
        for (int s = target; s > 0; s -= values[reached_by[s]]) {
            indexes[length++] = reached_by[s];
        }
    }
    free(reached_by);
    free(reachable);
    return length;
}

int main(void) {
    int count, target;
    if (scanf("%d %d", &count, &target) != 2 || count < 0 || target < 0) {
        return EXIT_FAILURE;
    }
    int *values = allocate_array(count, sizeof *values);
    for (int i = 0; i < count; i++) {
        if (scanf("%d", &values[i]) != 1 || values[i] < 0) {
            free(values);
            return EXIT_FAILURE;
        }
    }
    int *indexes = allocate_array(count, sizeof *indexes);

    int length = solve_subset_sum(values, count, target, indexes);

    puts(length == NO_SUBSET ? "NIE" : "TAK");
    for (int i = length - 1; i >= 0; i--) {
        printf("%d%c", indexes[i], i > 0 ? ' ' : '\n');
    }
    free(indexes);
    free(values);
    return EXIT_SUCCESS;
}
