// Nieograniczony problem plecakowy: przedmioty mogą się powtarzać.
// Wejście: n i pojemność W, a potem n par: dodatnia waga i wartość.
// Wyjście: największa wartość, a pod nią liczby sztuk kolejnych rodzajów.
#include <stdio.h>
#include <stdlib.h>

#define NONE (-1)

typedef struct {
    int weight;
    long long value;
} Item;

typedef struct {
    long long value;
    int *quantities; // Tę tablicę zwalnia wywołujący.
} Solution;

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t element_size) {
    void *array = calloc((size_t)count, element_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

Solution solve_unbounded_knapsack(const Item items[], int count, int capacity) {
    long long *best = allocate_array(capacity + 1, sizeof *best);
    // Rodzaj ostatniej sztuki w najlepszym zestawie dla każdej pojemności.
    int *last_item = allocate_array(capacity + 1, sizeof *last_item);
    for (int c = 0; c <= capacity; c++) {
        last_item[c] = NONE;
        for (int i = 0; i < count; i++) {
            if (items[i].weight > c) {
                continue;
            }
            // Mniejszy zestaw może już zawierać ten sam rodzaj.
            long long candidate = best[c - items[i].weight] + items[i].value;
            if (candidate > best[c]) {
                best[c] = candidate;
                last_item[c] = i;
            }
        }
    }

    Solution solution = {best[capacity], allocate_array(count, sizeof(int))};
    int remaining = capacity;
    while (last_item[remaining] != NONE) {
        int index = last_item[remaining];
        solution.quantities[index]++;
        remaining -= items[index].weight;
    }
    free(last_item);
    free(best);
    return solution;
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

    Solution solution = solve_unbounded_knapsack(items, count, capacity);

    printf("%lld\n", solution.value);
    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", solution.quantities[i]);
    }
    putchar('\n');
    free(solution.quantities);
    free(items);
    return EXIT_SUCCESS;
}
