// Generowanie podzbiorów: za pomocą masek bitowych i rekurencyjnie.
// Wejście: n, a potem n liczb.
// Wyjście: podzbiory z pierwszej metody, pusty wiersz i podzbiory z drugiej.
#include <stdio.h>
#include <stdlib.h>

// Dla większego n liczba masek nie mieści się w typie int.
#define MAX_COUNT 30

typedef struct {
    int size;
    int values[MAX_COUNT];
} Subset;

typedef void (*Visitor)(const Subset *subset);

void generate_subsets(const int values[], int n, Visitor visit) {
    for (int mask = 0; mask < (1 << n); mask++) {
        Subset subset = {0};
        for (int i = 0; i < n; i++) {
            // Bit o wadze 2^i mówi, czy bierzemy element o indeksie i.
            if ((mask & (1 << i)) != 0) {
                subset.values[subset.size++] = values[i];
            }
        }
        visit(&subset);
    }
}

static void extend_subset(const int values[], int n, int index, Subset *subset,
                          Visitor visit) {
    if (index == n) {
        visit(subset);
        return;
    }
    extend_subset(values, n, index + 1, subset, visit);
    subset->values[subset->size++] = values[index];
    extend_subset(values, n, index + 1, subset, visit);
    // Podzbiór wraca do stanu sprzed tego wywołania.
    subset->size--;
}

void generate_subsets_recursive(const int values[], int n, Visitor visit) {
    Subset subset = {0};
    extend_subset(values, n, 0, &subset, visit);
}

static void print_subset(const Subset *subset) {
    putchar('{');
    for (int i = 0; i < subset->size; i++) {
        printf("%s%d", i > 0 ? ", " : "", subset->values[i]);
    }
    puts("}");
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 0 || n > MAX_COUNT) {
        return EXIT_FAILURE;
    }
    int values[MAX_COUNT] = {0};
    for (int i = 0; i < n; i++) {
        if (scanf("%d", &values[i]) != 1) {
            return EXIT_FAILURE;
        }
    }
    generate_subsets(values, n, print_subset);
    putchar('\n');
    generate_subsets_recursive(values, n, print_subset);
    return EXIT_SUCCESS;
}
