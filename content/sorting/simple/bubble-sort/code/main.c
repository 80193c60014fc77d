// Sortowanie bąbelkowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

void bubble_sort(int values[], int count) {
    // Elementy za indeksem last stoją już na swoich miejscach.
    for (int last = count - 1; last > 0; last--) {
        bool swapped = false;
        for (int i = 0; i < last; i++) {
            // Ostra nierówność zachowuje kolejność równych elementów.
            if (values[i] > values[i + 1]) {
                int larger = values[i];
                values[i] = values[i + 1];
                values[i + 1] = larger;
                swapped = true;
            }
        }
        if (!swapped) {
            break;
        }
    }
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

    bubble_sort(values, count);

    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
