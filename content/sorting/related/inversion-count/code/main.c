// Zliczanie inwersji: liczy pary, w których większa liczba stoi wcześniej.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: liczba inwersji.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Sortuje fragment [start, end) i zwraca liczbę jego inwersji.
static long long sort_and_count(int values[], int buffer[], int start,
                                int end) {
    if (end - start < 2) {
        return 0;
    }
    int middle = start + (end - start) / 2;
    long long inversions = sort_and_count(values, buffer, start, middle);
    inversions += sort_and_count(values, buffer, middle, end);

    size_t byte_count = (size_t)(end - start) * sizeof *values;
    memcpy(buffer + start, values + start, byte_count);
    int i = start;
    int j = middle;
    for (int k = start; k < end; k++) {
        if (i < middle && (j == end || buffer[i] <= buffer[j])) {
            values[k] = buffer[i++];
        } else {
            values[k] = buffer[j++];
            // Cała reszta lewej połowy jest większa od tego elementu.
            inversions += middle - i;
        }
    }
    return inversions;
}

// Zwraca -1, gdy zabraknie pamięci.
long long count_inversions(const int values[], int count) {
    if (count < 2) {
        return 0;
    }
    size_t byte_count = (size_t)count * sizeof *values;
    int *copy = malloc(byte_count);
    int *buffer = malloc(byte_count);
    long long inversions = -1;
    if (copy != NULL && buffer != NULL) {
        // Sortujemy kopię, żeby nie zmienić danych.
        memcpy(copy, values, byte_count);
        inversions = sort_and_count(copy, buffer, 0, count);
    }
    free(copy);
    free(buffer);
    return inversions;
}

int main(void) {
    int count;
    if (scanf("%d", &count) != 1 || count < 0) {
        return EXIT_FAILURE;
    }
    int *values = malloc((size_t)count * sizeof *values);
    if (values == NULL && count > 0) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        if (scanf("%d", &values[i]) != 1) {
            free(values);
            return EXIT_FAILURE;
        }
    }

    long long inversions = count_inversions(values, count);
    free(values);
    if (inversions < 0) {
        return EXIT_FAILURE;
    }
    printf("%lld\n", inversions);
    return EXIT_SUCCESS;
}
