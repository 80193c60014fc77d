// Sortowanie grzebieniowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Dzieli odstęp przez 1,3, ale nie schodzi poniżej 1.
static int shrink_gap(int gap) {
    return gap > 1 ? (int)(gap * 10LL / 13) : 1;
}

void comb_sort(int values[], int count) {
    int gap = count;
    bool swapped;
    // Porządek potwierdza dopiero przebieg z odstępem 1 i bez zamian.
    do {
        gap = shrink_gap(gap);
        swapped = false;
        for (int i = 0; i + gap < count; i++) {
            if (values[i] > values[i + gap]) {
                int larger = values[i];
                values[i] = values[i + gap];
                values[i + gap] = larger;
                swapped = true;
            }
        }
    } while (gap > 1 || swapped);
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

    comb_sort(values, count);

    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
