// Sortowanie Shella: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <stdio.h>
#include <stdlib.h>

void shell_sort(int values[], int count) {
    // Odstępy Knutha: 1, 4, 13, 40... Dzielenie przez 3 cofa o jeden wyraz.
    int first_gap = 1;
    while (first_gap < count / 3) {
        first_gap = 3 * first_gap + 1;
    }
    for (int gap = first_gap; gap >= 1; gap /= 3) {
        // Przed indeksem i każda grupa (co gap elementów) jest uporządkowana.
        for (int i = gap; i < count; i++) {
            int key = values[i];
            int j = i;
            while (j >= gap && values[j - gap] > key) {
                values[j] = values[j - gap];
                j -= gap;
            }
            values[j] = key;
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

    shell_sort(values, count);

    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
