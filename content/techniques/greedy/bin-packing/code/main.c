// Pakowanie do pojemników metodą FFD: wynik bliski najmniejszemu możliwemu.
// Wejście: n i pojemność, a potem n dodatnich rozmiarów.
// Wyjście: liczba pojemników i zawartość każdego z nich albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int size;
    int bin;
} Item;

// Większy przedmiot idzie pierwszy.
static int compare_sizes(const void *first, const void *second) {
    const Item *a = first;
    const Item *b = second;
    return (a->size < b->size) - (a->size > b->size);
}

// Sortuje items, wpisuje do nich numery pojemników, a do free_space (count
// komórek) wolne miejsce w pojemnikach. Zwraca liczbę pojemników albo -1,
// gdy któryś przedmiot przekracza pojemność.
int pack_first_fit_decreasing(Item items[], int count, int capacity,
                              int free_space[]) {
    if (count == 0) {
        return 0;
    }
    // Małe przedmioty zostają na koniec, żeby wypełnić luki po dużych.
    qsort(items, (size_t)count, sizeof *items, compare_sizes);
    if (items[0].size > capacity) {
        return -1;
    }
    int bin_count = 0;
    for (int i = 0; i < count; i++) {
        int bin = 0;
        while (bin < bin_count && free_space[bin] < items[i].size) {
            bin++;
        }
        if (bin == bin_count) {
            free_space[bin_count++] = capacity;
        }
        items[i].bin = bin;
        free_space[bin] -= items[i].size;
    }
    return bin_count;
}

static void print_bins(const Item items[], int count, int bin_count) {
    printf("%d\n", bin_count);
    for (int bin = 0; bin < bin_count; bin++) {
        const char *separator = "";
        for (int i = 0; i < count; i++) {
            if (items[i].bin == bin) {
                printf("%s%d", separator, items[i].size);
                separator = " ";
            }
        }
        putchar('\n');
    }
}

int main(void) {
    int count;
    int capacity;
    if (scanf("%d %d", &count, &capacity) != 2 || count < 0) {
        return EXIT_FAILURE;
    }
    Item *items = malloc((size_t)count * sizeof *items);
    int *free_space = malloc((size_t)count * sizeof *free_space);
    bool is_valid = count == 0 || (items != NULL && free_space != NULL);
    for (int i = 0; is_valid && i < count; i++) {
        is_valid = scanf("%d", &items[i].size) == 1;
    }

    if (is_valid) {
        int bin_count =
            pack_first_fit_decreasing(items, count, capacity, free_space);
        if (bin_count >= 0) {
            print_bins(items, count, bin_count);
        } else {
            puts("BRAK");
        }
    }
    free(items);
    free(free_space);
    return is_valid ? EXIT_SUCCESS : EXIT_FAILURE;
}
