// Sortowanie przez wybieranie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <stdio.h>
#include <stdlib.h>

void selection_sort(int values[], int count) {
    // Przed indeksem i stoją najmniejsze elementy, już uporządkowane.
    for (int i = 0; i < count - 1; i++) {
        int min_index = i;
        for (int j = i + 1; j < count; j++) {
            if (values[j] < values[min_index]) {
                min_index = j;
            }
        }
        // Minimum znamy dopiero po obejrzeniu całej reszty tablicy.
        if (min_index != i) {
            int minimum = values[min_index];
            values[min_index] = values[i];
            values[i] = minimum;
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

    selection_sort(values, count);

    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
