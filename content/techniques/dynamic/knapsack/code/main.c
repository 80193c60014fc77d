// Dyskretny problem plecakowy: każdy przedmiot wolno wziąć najwyżej raz.
// Wejście: n i pojemność W, a potem n par: waga i wartość.
// Wyjście: największa wartość, a pod nią indeksy wybranych przedmiotów.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int weight;
    long long value;
} Item;

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static void *allocate_array(size_t count, size_t element_size) {
    void *array = calloc(count, element_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Zwraca wartość najlepszego zestawu, a jego przedmioty zaznacza w chosen.
long long solve_knapsack(const Item items[], int count, int capacity,
                         bool chosen[]) {
    size_t width = (size_t)capacity + 1;
    long long *best = allocate_array(width, sizeof *best);
    // Pole i * width + c: czy przedmiot i poprawił wynik dla pojemności c.
    bool *taken = allocate_array(count * width, sizeof *taken);
    for (int i = 0; i < count; i++) {
        // Malejąco: pola po lewej nie uwzględniają jeszcze tego przedmiotu.
        for (int c = capacity; c >= items[i].weight; c--) {
            long long candidate = best[c - items[i].weight] + items[i].value;
            if (candidate > best[c]) {
                best[c] = candidate;
                taken[i * width + c] = true;
            }
        }
    }

    int remaining = capacity;
    for (int i = count - 1; i >= 0; i--) {
        chosen[i] = taken[i * width + remaining];
        if (chosen[i]) {
            remaining -= items[i].weight;
        }
    }
    long long value = best[capacity];
    free(taken);
    free(best);
    return value;
}

int main(void) {
    int count, capacity;
    if (scanf("%d %d", &count, &capacity) != 2 || count < 0 || capacity < 0) {
        return EXIT_FAILURE;
    }
    Item *items = allocate_array(count, sizeof *items);
    for (int i = 0; i < count; i++) {
        if (scanf("%d %lld", &items[i].weight, &items[i].value) != 2) {
            free(items);
            return EXIT_FAILURE;
        }
    }
    bool *chosen = allocate_array(count, sizeof *chosen);

    printf("%lld\n", solve_knapsack(items, count, capacity, chosen));

    const char *separator = "";
    for (int i = 0; i < count; i++) {
        if (chosen[i]) {
            printf("%s%d", separator, i);
            separator = " ";
        }
    }
    putchar('\n');
    free(chosen);
    free(items);
    return EXIT_SUCCESS;
}
