// Mosty: znajduje krawędzie, których usunięcie rozdziela ich końce.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba mostów i mosty w kolejności wczytania, po jednym w wierszu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define NO_EDGE (-1)

typedef struct {
    int u;
    int v;
} Edge;

typedef struct {
    int *items;
    int size;
    int capacity;
} List;

typedef struct {
    const Edge *edges;
    List *graph;      // Numery krawędzi wychodzących z każdego wierzchołka.
    int *entry_times; // Zero oznacza wierzchołek nieodwiedzony.
    int *low;
    bool *is_bridge;
    int bridge_count;
    int time;
} Search;

// Zwraca wyzerowaną tablicę albo kończy program, gdy brakuje pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *memory = calloc(count, item_size);
    if (memory == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

static void append_item(List *list, int item) {
    if (list->size == list->capacity) {
        list->capacity = 2 * list->capacity + 1;
        list->items = realloc(list->items, list->capacity * sizeof(int));
        if (list->items == NULL) {
            exit(EXIT_FAILURE);
        }
    }
    list->items[list->size++] = item;
}

static void update_low(Search *search, int u, int value) {
    if (value < search->low[u]) {
        search->low[u] = value;
    }
}

static void visit_vertex(Search *search, int u, int parent_edge) {
    search->entry_times[u] = ++search->time;
    search->low[u] = search->time;
    for (int i = 0; i < search->graph[u].size; i++) {
        int index = search->graph[u].items[i];
        Edge edge = search->edges[index];
        int v = edge.u == u ? edge.v : edge.u;
        if (search->entry_times[v] == 0) {
            visit_vertex(search, v, index);
            update_low(search, u, search->low[v]);
            // Most: z poddrzewa v nie ma objazdu do u ani wyżej.
            if (search->low[v] > search->entry_times[u]) {
                search->is_bridge[index] = true;
                search->bridge_count++;
            }
        } else if (index != parent_edge) {
            // Druga krawędź do rodzica też jest objazdem.
            update_low(search, u, search->entry_times[v]);
        }
    }
}

// Zwraca liczbę mostów i zaznacza je w tablicy is_bridge o m elementach.
int find_bridges(int n, const Edge edges[], int m, bool is_bridge[]) {
    Search search = {
        .edges = edges,
        .graph = allocate_array(n, sizeof(List)),
        .entry_times = allocate_array(n, sizeof(int)),
        .low = allocate_array(n, sizeof(int)),
        .is_bridge = is_bridge,
    };
    for (int index = 0; index < m; index++) {
        is_bridge[index] = false;
        append_item(&search.graph[edges[index].u], index);
        append_item(&search.graph[edges[index].v], index);
    }
    for (int u = 0; u < n; u++) {
        if (search.entry_times[u] == 0) {
            visit_vertex(&search, u, NO_EDGE);
        }
    }
    for (int v = 0; v < n; v++) {
        free(search.graph[v].items);
    }
    free(search.graph);
    free(search.entry_times);
    free(search.low);
    return search.bridge_count;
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
    Edge *edges = allocate_array(m, sizeof *edges);
    bool *is_bridge = allocate_array(m, sizeof *is_bridge);
    for (int i = 0; i < m; i++) {
        edges[i].u = read_number();
        edges[i].v = read_number();
    }

    int bridge_count = find_bridges(n, edges, m, is_bridge);

    printf("%d\n", bridge_count);
    for (int i = 0; i < m; i++) {
        if (is_bridge[i]) {
            printf("%d %d\n", edges[i].u, edges[i].v);
        }
    }
    free(is_bridge);
    free(edges);
    return EXIT_SUCCESS;
}
