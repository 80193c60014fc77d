// Sortowanie przez scalanie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

static void merge_halves(int values[], int buffer[], int left, int middle,
                         int right) {
    size_t length = (size_t)(right - left + 1);
    memcpy(buffer + left, values + left, length * sizeof *values);
    int i = left;
    int j = middle + 1;
    int k = left;
    while (i <= middle && j <= right) {
        // Przy remisie wygrywa lewa połowa: stąd stabilność.
        if (buffer[i] <= buffer[j]) {
            values[k++] = buffer[i++];
        } else {
            values[k++] = buffer[j++];
        }
    }
    // Dopisujemy resztę lewej połowy. Reszta prawej już jest na miejscu.
    while (i <= middle) {
        values[k++] = buffer[i++];
    }
}

// Sortuje fragment od left do right włącznie.
static void sort_range(int values[], int buffer[], int left, int right) {
    if (left >= right) {
        return;
    }
    int middle = left + (right - left) / 2;
    sort_range(values, buffer, left, middle);
    sort_range(values, buffer, middle + 1, right);
    merge_halves(values, buffer, left, middle, right);
}

// Zwraca false, gdy zabraknie pamięci.
bool merge_sort(int values[], int count) {
    // Jeden bufor wystarcza wszystkim scaleniom.
    int *buffer = malloc((size_t)count * sizeof *buffer);
    if (buffer == NULL && count > 0) {
        return false;
    }
    sort_range(values, buffer, 0, count - 1);
    free(buffer);
    return true;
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

    if (!merge_sort(values, count)) {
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
