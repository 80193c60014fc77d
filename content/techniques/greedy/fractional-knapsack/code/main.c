// Ciągły problem plecakowy: najcenniejszy ładunek z podzielnych towarów.
// Wejście: n i udźwig, a potem n par „waga wartość” (wagi dodatnie).
// Wyjście: wartość ładunku, a pod nią zabrane ilości kolejnych towarów.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int index;
    int weight;
    int value;
} Item;

// Wyższa cena jednostkowa idzie pierwsza. Mnożenie na krzyż jest dokładne.
static int compare_unit_prices(const void *first, const void *second) {
    const Item *a = first;
    const Item *b = second;
    long long left = (long long)a->value * b->weight;
    long long right = (long long)b->value * a->weight;
    return (left < right) - (left > right);
}

// Sortuje items i zwraca wartość ładunku. Ilość każdego towaru wpisuje do
// amounts na pozycji podanej w jego polu index.
double fill_fractional_knapsack(Item items[], int count, int capacity,
                                int amounts[]) {
    if (count == 0) {
        return 0;
    }
    qsort(items, (size_t)count, sizeof *items, compare_unit_prices);
    double total_value = 0;
    int remaining = capacity;
    for (int i = 0; i < count; i++) {
        Item item = items[i];
        // Pierwszy za ciężki towar dopełnia plecak, a dalsze dostają zero.
        int amount = item.weight <= remaining ? item.weight : remaining;
        amounts[item.index] = amount;
        total_value += (double)item.value * amount / item.weight;
        remaining -= amount;
    }
    return total_value;
}

int main(void) {
    int count;
    int capacity;
    if (scanf("%d %d", &count, &capacity) != 2 || count < 0) {
        return EXIT_FAILURE;
    }
    Item *items = malloc((size_t)count * sizeof *items);
    int *amounts = malloc((size_t)count * sizeof *amounts);
    bool is_valid = count == 0 || (items != NULL && amounts != NULL);
    for (int i = 0; is_valid && i < count; i++) {
        items[i].index = i;
        is_valid = scanf("%d %d", &items[i].weight, &items[i].value) == 2;
    }

    if (is_valid) {
        double total_value =
            fill_fractional_knapsack(items, count, capacity, amounts);
        printf("%.4f\n", total_value);
        for (int i = 0; i < count; i++) {
            printf("%s%d", i > 0 ? " " : "", amounts[i]);
        }
        putchar('\n');
    }
    free(items);
    free(amounts);
    return is_valid ? EXIT_SUCCESS : EXIT_FAILURE;
}
