// Metoda podziału i ograniczeń: dyskretny problem plecakowy.
// Wejście: n i udźwig, a potem n par: waga i wartość.
// Wyjście: największa wartość, a pod nią numery wziętych przedmiotów.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define MAX_ITEMS 500

typedef struct {
    int id;
    long long weight;
    long long value;
} Item;

typedef struct {
    long long value;
    bool is_taken[MAX_ITEMS];
} Solution;

typedef struct {
    const Item *items;
    int item_count;
    Solution current;
    Solution best;
} Search;

static int compare_by_density(const void *first, const void *second) {
    const Item *a = first;
    const Item *b = second;
    long long difference = b->value * a->weight - a->value * b->weight;
    return (difference > 0) - (difference < 0);
}

// Dopełnia plecak zachłannie, pozwalając przeciąć ostatni przedmiot.
static long long compute_bound(const Search *search, int start,
                               long long capacity) {
    long long value = search->current.value;
    for (int i = start; i < search->item_count; i++) {
        Item item = search->items[i];
        if (item.weight > capacity) {
            return value + capacity * item.value / item.weight;
        }
        capacity -= item.weight;
        value += item.value;
    }
    return value;
}

static void visit_node(Search *search, int i, long long capacity) {
    if (search->current.value > search->best.value) {
        search->best = search->current;
    }
    // Ten warunek kończy też rekurencję po ostatnim przedmiocie.
    if (compute_bound(search, i, capacity) <= search->best.value) {
        return;
    }
    Item item = search->items[i];
    if (item.weight <= capacity) {
        search->current.is_taken[item.id] = true;
        search->current.value += item.value;
        visit_node(search, i + 1, capacity - item.weight);
        search->current.is_taken[item.id] = false;
        search->current.value -= item.value;
    }
    visit_node(search, i + 1, capacity);
}

// Zmienia kolejność przedmiotów w tablicy items.
Solution branch_and_bound(Item items[], int n, long long max_weight) {
    // Ograniczenie jest poprawne tylko dla tej kolejności.
    qsort(items, n, sizeof *items, compare_by_density);
    Search search = {.items = items, .item_count = n};
    visit_node(&search, 0, max_weight);
    return search.best;
}

int main(void) {
    int n;
    long long max_weight;
    if (scanf("%d %lld", &n, &max_weight) != 2 || n < 0 || n > MAX_ITEMS) {
        return EXIT_FAILURE;
    }
    Item items[MAX_ITEMS];
    for (int id = 0; id < n; id++) {
        items[id].id = id;
        if (scanf("%lld %lld", &items[id].weight, &items[id].value) != 2) {
            return EXIT_FAILURE;
        }
    }

    Solution best = branch_and_bound(items, n, max_weight);

    printf("%lld\n", best.value);
    const char *separator = "";
    for (int id = 0; id < n; id++) {
        if (best.is_taken[id]) {
            printf("%s%d", separator, id);
            separator = " ";
        }
    }
    putchar('\n');
    return EXIT_SUCCESS;
}
