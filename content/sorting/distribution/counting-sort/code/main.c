// Sortowanie przez zliczanie: porządkuje liczby z wąskiego zakresu.
// Wejście: n, a potem n liczb całkowitych różniących się najwyżej o milion.
// Wyjście: posortowane liczby w jednym wierszu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Zwraca false, gdy zabraknie pamięci; tablica pozostaje wtedy bez zmian.
bool counting_sort(int values[], int count) {
    if (count <= 0) {
        return true;
    }
    int minimum = values[0];
    int maximum = values[0];
    for (int i = 1; i < count; i++) {
        if (values[i] < minimum) {
            minimum = values[i];
        } else if (values[i] > maximum) {
            maximum = values[i];
        }
    }

    size_t key_count = (size_t)(maximum - minimum) + 1;
    int *counts = calloc(key_count, sizeof *counts);
    int *positions = calloc(key_count, sizeof *positions);
    int *result = malloc((size_t)count * sizeof *result);
    bool allocated = counts != NULL && positions != NULL && result != NULL;
    if (allocated) {
        // Po odjęciu minimum także liczby ujemne są poprawnymi indeksami.
        for (int i = 0; i < count; i++) {
            counts[values[i] - minimum]++;
        }
        // Blok danej wartości zaczyna się za wszystkimi mniejszymi.
        for (size_t key = 1; key < key_count; key++) {
            positions[key] = positions[key - 1] + counts[key - 1];
        }
        // Bloki wypełniamy od lewej, więc równe klucze zachowują kolejność.
        for (int i = 0; i < count; i++) {
            result[positions[values[i] - minimum]++] = values[i];
        }
        memcpy(values, result, (size_t)count * sizeof *values);
    }
    free(counts);
    free(positions);
    free(result);
    return allocated;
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

    if (!counting_sort(values, count)) {
        free(values);
        return EXIT_FAILURE;
    }

    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
