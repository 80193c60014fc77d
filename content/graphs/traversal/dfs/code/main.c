// Przeszukiwanie w głąb: obchodzi cały graf, notując czasy wejścia i wyjścia.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: kolejność wejść, czasy wejścia i czasy wyjścia w trzech wierszach.
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int *items;
    int size;
    int capacity;
} List;

typedef struct {
    List order;
    int *entry_times; // Zero oznacza wierzchołek nieodwiedzony.
    int *exit_times;
    int time;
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

static void visit_vertex(const List graph[], int u, Search *search) {
    // Oznaczamy u przed pętlą, żeby nie wejść do niego ponownie po cyklu.
    search->entry_times[u] = ++search->time;
    append_item(&search->order, u);
    for (int i = 0; i < graph[u].size; i++) {
        int v = graph[u].items[i];
        if (search->entry_times[v] == 0) {
            visit_vertex(graph, v, search);
        }
    }
    search->exit_times[u] = ++search->time;
}

// Trzy tablice wyniku zwalnia wywołujący.
Search dfs(const List graph[], int n) {
    Search search = {
        .entry_times = check_allocation(calloc(n, sizeof(int))),
        .exit_times = check_allocation(calloc(n, sizeof(int))),
    };
    for (int u = 0; u < n; u++) {
        if (search.entry_times[u] == 0) {
            visit_vertex(graph, u, &search);
        }
    }
    return search;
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
    }

    Search search = dfs(graph, n);

    print_values(search.order.items, n);
    print_values(search.entry_times, n);
    print_values(search.exit_times, n);
    free(search.order.items);
    free(search.entry_times);
    free(search.exit_times);
    for (int v = 0; v < n; v++) {
        free(graph[v].items);
    }
    free(graph);
    return EXIT_SUCCESS;
}
