// Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <stdio.h>
#include <stdlib.h>

#define SEED 1

static void swap_values(int *first, int *second) {
    int saved = *first;
    *first = *second;
    *second = saved;
}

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
        swap_values(&values[i], &values[j]);
        i++;
        j--;
    }
}

// Sortuje fragment od left do right włącznie.
static void sort_range(int values[], int left, int right) {
    // Krótszą część sortuje rekurencja, a dłuższą pętla:
    // dzięki temu stos ma głębokość O(log n).
    while (left < right) {
        int split = partition(values, left, right);
        if (split - left < right - split) {
            sort_range(values, left, split);
            left = split + 1;
        } else {
            sort_range(values, split + 1, right);
            right = split;
        }
    }
}

// Tasowanie Fishera-Yatesa z generatorem Lehmera; 0 < seed < 2^31 - 1.
static void shuffle_values(int values[], int count, int seed) {
    long long state = seed;
    for (int i = count - 1; i > 0; i--) {
        state = state * 48271 % 2147483647;
        swap_values(&values[i], &values[state % (i + 1)]);
    }
}

void quicksort(int values[], int count, int seed) {
    // Tasowanie burzy układy danych, które dawałyby nierówne podziały.
    shuffle_values(values, count, seed);
    sort_range(values, 0, count - 1);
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

    quicksort(values, count, SEED);

    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
