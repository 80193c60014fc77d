// Sortowanie koktajlowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <stdio.h>
#include <stdlib.h>

static void swap_values(int *first, int *second) {
    int saved = *first;
    *first = *second;
    *second = saved;
}

void cocktail_sort(int values[], int count) {
    // Elementy spoza zakresu od left do right są już na swoich miejscach.
    int left = 0;
    int right = count - 1;
    while (left < right) {
        int last_swap = left;
        for (int i = left; i < right; i++) {
            if (values[i] > values[i + 1]) {
                swap_values(&values[i], &values[i + 1]);
                last_swap = i;
            }
        }
        // Za ostatnią zamianą wszystko jest uporządkowane.
        right = last_swap;

        for (int i = right; i > left; i--) {
            if (values[i - 1] > values[i]) {
                swap_values(&values[i - 1], &values[i]);
                last_swap = i;
            }
        }
        // Po przebiegu bez zamian granice się spotykają.
        left = last_swap;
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

    cocktail_sort(values, count);

    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
