// Sortowanie topologiczne algorytmem Kahna: każda krawędź ma biec naprzód.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: wierzchołki w porządku topologicznym albo BRAK, gdy jest cykl.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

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

// Wypełnia tablicę order o rozmiarze n. Zwraca false, gdy graf ma cykl.
bool topological_sort(const List graph[], int n, int order[]) {
    int *in_degrees = check_allocation(calloc(n, sizeof *in_degrees));
    for (int u = 0; u < n; u++) {
        for (int i = 0; i < graph[u].size; i++) {
            in_degrees[graph[u].items[i]]++;
        }
    }
    int tail = 0;
    for (int v = 0; v < n; v++) {
        if (in_degrees[v] == 0) {
            order[tail++] = v;
        }
    }
    // Kolejką jest fragment tablicy order od head do tail - 1.
    for (int head = 0; head < tail; head++) {
        int u = order[head];
        for (int i = 0; i < graph[u].size; i++) {
            int v = graph[u].items[i];
            in_degrees[v]--;
            // Zero oznacza, że wszystkie poprzedniki v są już w wyniku.
            if (in_degrees[v] == 0) {
                order[tail++] = v;
            }
        }
    }
    free(in_degrees);
    // Wierzchołki cyklu nigdy nie trafiają do kolejki.
    return tail == n;
}

static void append_item(List *list, int item) {
    if (list->size == list->capacity) {
        list->capacity = 2 * list->capacity + 1;
        size_t byte_count = list->capacity * sizeof(int);
        list->items = check_allocation(realloc(list->items, byte_count));
    }
    list->items[list->size++] = item;
}

static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    int n = read_number();
    int m = read_number();
    List *graph = check_allocation(calloc(n, sizeof *graph));
    for (int i = 0; i < m; i++) {
        int u = read_number();
        int v = read_number();
        append_item(&graph[u], v);
    }
    int *order = check_allocation(calloc(n, sizeof *order));

    if (topological_sort(graph, n, order)) {
        for (int i = 0; i < n; i++) {
            printf("%d%c", order[i], i + 1 < n ? ' ' : '\n');
        }
    } else {
        puts("BRAK");
    }

    free(order);
    for (int v = 0; v < n; v++) {
        free(graph[v].items);
    }
    free(graph);
    return EXIT_SUCCESS;
}
