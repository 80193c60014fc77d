// Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <stdio.h>
#include <stdlib.h>

// Podział Hoare'a. Zwraca indeks, na którym kończy się lewa część.
static int partition(int values[], int left, int right) {
    // Środek zaokrąglony w dół gwarantuje dwie niepuste części.
    int pivot = values[left + (right - left) / 2];
    int i = left;
    int j = right;
    for (;;) {
        // Oba indeksy stają też na elementach równych osiowemu,
        // więc powtórzenia rozkładają się na obie części.
        while (values[i] < pivot) {
            i++;
        }
        while (values[j] > pivot) {
            j--;
        }
        if (i >= j) {
            return j;
        }
        int saved = values[i];
        values[i] = values[j];
        values[j] = saved;
        i++;
        j--;
    }
}

// Sortuje fragment od left do right włącznie.
void quicksort(int values[], int left, int right) {
    // Krótszą część sortuje rekurencja, a dłuższą pętla:
    // dzięki temu stos ma głębokość O(log n).
    while (left < right) {
        int split = partition(values, left, right);
        if (split - left < right - split) {
            quicksort(values, left, split);
            left = split + 1;
        } else {
            quicksort(values, split + 1, right);
            right = split;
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

    quicksort(values, 0, count - 1);

    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
