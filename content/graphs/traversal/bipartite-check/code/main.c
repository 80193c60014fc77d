// Sprawdzanie dwudzielności: koloruje graf dwoma kolorami, idąc wszerz.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: TAK i kolory wierzchołków albo NIE i cykl nieparzysty.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define NO_COLOR (-1)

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

static List restore_cycle(const int parents[], int u, int v) {
    // Oba końce są tak samo daleko od startu, więc cofamy się równym krokiem.
    List cycle = {0};
    List right = {0};
    while (u != v) {
        append_item(&cycle, u);
        append_item(&right, v);
        u = parents[u];
        v = parents[v];
    }
    append_item(&cycle, u);
    for (int i = right.size - 1; i >= 0; i--) {
        append_item(&cycle, right.items[i]);
    }
    free(right.items);
    return cycle;
}

static bool color_component(const List graph[], int source, int colors[],
                            int parents[], List *odd_cycle) {
    // Pierwszy kolor w składowej jest dowolny, pozostałe są wymuszone.
    colors[source] = 0;
    List queue = {0};
    append_item(&queue, source);
    for (int head = 0; head < queue.size; head++) {
        int u = queue.items[head];
        for (int i = 0; i < graph[u].size; i++) {
            int v = graph[u].items[i];
            if (colors[v] == colors[u]) {
                *odd_cycle = restore_cycle(parents, u, v);
                free(queue.items);
                return false;
            }
            if (colors[v] == NO_COLOR) {
                colors[v] = 1 - colors[u];
                parents[v] = u;
                append_item(&queue, v);
            }
        }
    }
    free(queue.items);
    return true;
}

// Wypełnia colors albo zapisuje w odd_cycle cykl, który zwalnia wywołujący.
bool check_bipartite(const List graph[], int n, int colors[], List *odd_cycle) {
    int *parents = check_allocation(calloc(n, sizeof *parents));
    for (int v = 0; v < n; v++) {
        colors[v] = NO_COLOR;
    }
    bool is_bipartite = true;
    for (int source = 0; source < n && is_bipartite; source++) {
        if (colors[source] == NO_COLOR) {
            is_bipartite =
                color_component(graph, source, colors, parents, odd_cycle);
        }
    }
    free(parents);
    return is_bipartite;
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

    int *colors = check_allocation(calloc(n, sizeof *colors));
    List odd_cycle = {0};
    if (check_bipartite(graph, n, colors, &odd_cycle)) {
        puts("TAK");
        print_values(colors, n);
    } else {
        puts("NIE");
        print_values(odd_cycle.items, odd_cycle.size);
    }

    free(odd_cycle.items);
    free(colors);
    for (int v = 0; v < n; v++) {
        free(graph[v].items);
    }
    free(graph);
    return EXIT_SUCCESS;
}
