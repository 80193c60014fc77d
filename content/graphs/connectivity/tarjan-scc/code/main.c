// Algorytm Tarjana: wyznacza silnie spójne składowe jednym przeszukiwaniem.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
#include <stdio.h>
#include <stdlib.h>

#define UNASSIGNED (-1)

typedef struct {
    int *items;
    int size;
    int capacity;
} List;

typedef struct {
    int *entry_times; // Zero oznacza wierzchołek nieodwiedzony.
    int *low;
    int *components;
    List stack;
    int time;
    int count;
} Search;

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

static void update_low(Search *search, int u, int value) {
    if (value < search->low[u]) {
        search->low[u] = value;
    }
}

// Składową tworzy korzeń i wszystko, co leży na stosie nad nim.
static void close_component(Search *search, int root) {
    int vertex;
    do {
        vertex = search->stack.items[--search->stack.size];
        search->components[vertex] = search->count;
    } while (vertex != root);
    search->count++;
}

static void visit_vertex(const List graph[], int u, Search *search) {
    search->entry_times[u] = ++search->time;
    search->low[u] = search->time;
    append_item(&search->stack, u);
    for (int i = 0; i < graph[u].size; i++) {
        int v = graph[u].items[i];
        if (search->entry_times[v] == 0) {
            visit_vertex(graph, v, search);
            update_low(search, u, search->low[v]);
        } else if (search->components[v] == UNASSIGNED) {
            // Odwiedzony wierzchołek bez składowej leży na stosie.
            update_low(search, u, search->entry_times[v]);
        }
    }
    if (search->low[u] == search->entry_times[u]) {
        close_component(search, u);
    }
}

// Zwraca liczbę składowych, a w components numeruje je w kolejności zamykania.
int find_scc_tarjan(const List graph[], int n, int components[]) {
    Search search = {
        .entry_times = check_allocation(calloc(n, sizeof(int))),
        .low = check_allocation(calloc(n, sizeof(int))),
        .components = components,
    };
    for (int v = 0; v < n; v++) {
        components[v] = UNASSIGNED;
    }
    for (int u = 0; u < n; u++) {
        if (search.entry_times[u] == 0) {
            visit_vertex(graph, u, &search);
        }
    }
    free(search.entry_times);
    free(search.low);
    free(search.stack.items);
    return search.count;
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

    int *components = check_allocation(calloc(n, sizeof *components));
    int count = find_scc_tarjan(graph, n, components);

    printf("%d\n", count);
    for (int v = 0; v < n; v++) {
        printf("%d%c", components[v], v + 1 < n ? ' ' : '\n');
    }
    free(components);
    for (int v = 0; v < n; v++) {
        free(graph[v].items);
    }
    free(graph);
    return EXIT_SUCCESS;
}
