// Sortowanie pozycyjne: porządkuje liczby całkowite od najmłodszej cyfry.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <stdbool.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { BASE = 256 };

// Kluczem jest odległość od minimum, więc nigdy nie jest on ujemny.
static int get_digit(int value, int64_t minimum, int64_t weight) {
    return (int)((value - minimum) / weight % BASE);
}

static void sort_by_digit(int values[], int buffer[], int count,
                          int64_t minimum, int64_t weight) {
    int counts[BASE] = {0};
    for (int i = 0; i < count; i++) {
        counts[get_digit(values[i], minimum, weight)]++;
    }
    int positions[BASE] = {0};
    for (int digit = 1; digit < BASE; digit++) {
        positions[digit] = positions[digit - 1] + counts[digit - 1];
    }
    // Liczby o równych cyfrach zachowują kolejność z poprzedniego przebiegu.
    for (int i = 0; i < count; i++) {
        int digit = get_digit(values[i], minimum, weight);
        buffer[positions[digit]++] = values[i];
    }
    memcpy(values, buffer, (size_t)count * sizeof *values);
}

// Zwraca false, gdy zabraknie pamięci na tablicę pomocniczą.
bool radix_sort(int values[], int count) {
    if (count <= 0) {
        return true;
    }
    int *buffer = malloc((size_t)count * sizeof *buffer);
    if (buffer == NULL) {
        return false;
    }
    int64_t minimum = values[0];
    int64_t maximum = values[0];
    for (int i = 1; i < count; i++) {
        if (values[i] < minimum) {
            minimum = values[i];
        } else if (values[i] > maximum) {
            maximum = values[i];
        }
    }
    // Waga po ostatnim przebiegu może nie mieścić się w 32 bitach.
    for (int64_t weight = 1; weight <= maximum - minimum; weight *= BASE) {
        sort_by_digit(values, buffer, count, minimum, weight);
    }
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

    if (!radix_sort(values, count)) {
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
