// Spójne składowe: nadaje wspólny numer wierzchołkom połączonym ścieżką.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba składowych, składowe wierzchołków i rozmiary składowych.
#include <stdio.h>
#include <stdlib.h>

#define UNASSIGNED (-1)

typedef struct {
    int *items;
    int size;
    int capacity;
} List;

// Kończy program, gdy przydział pamięci się nie powiódł.
static void *check_allocation(void *memory) {
    if (memory == NULL) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

static void append_item(List *list, int item) {
    if (list->size == list->capacity) {
        list->capacity = 2 * list->capacity + 1;
        size_t byte_count = list->capacity * sizeof(int);
        list->items = check_allocation(realloc(list->items, byte_count));
    }
    list->items[list->size++] = item;
}

// Oznacza składową i zwraca liczbę jej wierzchołków.
static int label_component(const List graph[], int source, int label,
                           int components[]) {
    components[source] = label;
    List stack = {0};
    append_item(&stack, source);
    int size = 0;
    while (stack.size > 0) {
        int u = stack.items[--stack.size];
        size++;
        for (int i = 0; i < graph[u].size; i++) {
            int v = graph[u].items[i];
            if (components[v] == UNASSIGNED) {
                // Numer nadajemy od razu, żeby v trafił na stos tylko raz.
                components[v] = label;
                append_item(&stack, v);
            }
        }
    }
    free(stack.items);
    return size;
}

// Zwraca liczbę składowych. Obie tablice wyniku muszą mieścić n elementów.
int find_components(const List graph[], int n, int components[], int sizes[]) {
    for (int v = 0; v < n; v++) {
        components[v] = UNASSIGNED;
    }
    int count = 0;
    for (int source = 0; source < n; source++) {
        if (components[source] == UNASSIGNED) {
            sizes[count] = label_component(graph, source, count, components);
            count++;
        }
    }
    return count;
}

static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static void print_values(const int values[], int count) {
    for (int i = 0; i < count; i++) {
        printf("%d%c", values[i], i + 1 < count ? ' ' : '\n');
    }
}

int main(void) {
    int n = read_number();
    int m = read_number();
    List *graph = check_allocation(calloc(n, sizeof *graph));
    for (int i = 0; i < m; i++) {
        int u = read_number();
        int v = read_number();
        append_item(&graph[u], v);
        append_item(&graph[v], u);
    }

    int *components = check_allocation(calloc(n, sizeof *components));
    int *sizes = check_allocation(calloc(n, sizeof *sizes));
    int component_count = find_components(graph, n, components, sizes);

    printf("%d\n", component_count);
    print_values(components, n);
    print_values(sizes, component_count);
    free(sizes);
    free(components);
    for (int v = 0; v < n; v++) {
        free(graph[v].items);
    }
    free(graph);
    return EXIT_SUCCESS;
}
