// Algorytm Kosaraju: wyznacza silnie spójne składowe dwoma przeszukiwaniami.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
#include <stdbool.h>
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

static void free_graph(List graph[], int n) {
    for (int v = 0; v < n; v++) {
        free(graph[v].items);
    }
    free(graph);
}

static void visit_vertex(const List graph[], int u, bool visited[],
                         List *order) {
    visited[u] = true;
    for (int i = 0; i < graph[u].size; i++) {
        int v = graph[u].items[i];
        if (!visited[v]) {
            visit_vertex(graph, v, visited, order);
        }
    }
    append_item(order, u);
}

static List compute_exit_order(const List graph[], int n) {
    bool *visited = check_allocation(calloc(n, sizeof *visited));
    List order = {0};
    for (int u = 0; u < n; u++) {
        if (!visited[u]) {
            visit_vertex(graph, u, visited, &order);
        }
    }
    free(visited);
    return order;
}

static List *transpose_graph(const List graph[], int n) {
    List *transposed = check_allocation(calloc(n, sizeof *transposed));
    for (int u = 0; u < n; u++) {
        for (int i = 0; i < graph[u].size; i++) {
            append_item(&transposed[graph[u].items[i]], u);
        }
    }
    return transposed;
}

static void assign_component(const List transposed[], int u, int label,
                             int components[]) {
    components[u] = label;
    for (int i = 0; i < transposed[u].size; i++) {
        int v = transposed[u].items[i];
        if (components[v] == UNASSIGNED) {
            assign_component(transposed, v, label, components);
        }
    }
}

// Zwraca liczbę składowych, a w components numeruje je topologicznie.
int find_scc_kosaraju(const List graph[], int n, int components[]) {
    List order = compute_exit_order(graph, n);
    List *transposed = transpose_graph(graph, n);
    for (int v = 0; v < n; v++) {
        components[v] = UNASSIGNED;
    }
    // Przy tej kolejności startów odwrócona krawędź może wyprowadzić
    // ze składowej tylko do takiej, która ma już numer.
    int count = 0;
    for (int i = order.size - 1; i >= 0; i--) {
        int u = order.items[i];
        if (components[u] == UNASSIGNED) {
            assign_component(transposed, u, count, components);
            count++;
        }
    }
    free_graph(transposed, n);
    free(order.items);
    return count;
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
    int count = find_scc_kosaraju(graph, n, components);

    printf("%d\n", count);
    for (int v = 0; v < n; v++) {
        printf("%d%c", components[v], v + 1 < n ? ' ' : '\n');
    }
    free(components);
    free_graph(graph, n);
    return EXIT_SUCCESS;
}
