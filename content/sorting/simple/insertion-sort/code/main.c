// Sortowanie przez wstawianie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <stdio.h>
#include <stdlib.h>

void insertion_sort(int values[], int count) {
    // Elementy przed indeksem i są uporządkowane między sobą.
    for (int i = 1; i < count; i++) {
        int key = values[i];
        int j = i;
        // Ustępują tylko większe elementy, więc równe zachowują kolejność.
        while (j > 0 && values[j - 1] > key) {
            values[j] = values[j - 1];
            j--;
        }
        values[j] = key;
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

    insertion_sort(values, count);

    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
