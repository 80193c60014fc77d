// Punkty artykulacji: znajduje wierzchołki, których usunięcie dzieli składową.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba punktów artykulacji, a pod nią ich numery, rosnąco.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define NO_PARENT (-1)

typedef struct {
    int *items;
    int size;
    int capacity;
} List;

typedef struct {
    const List *graph;
    int *entry_times; // Zero oznacza wierzchołek nieodwiedzony.
    int *low;
    bool *is_articulation;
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

static void update_low(Search *search, int u, int value) {
    if (value < search->low[u]) {
        search->low[u] = value;
    }
}

static void visit_vertex(Search *search, int u, int parent) {
    search->entry_times[u] = ++search->time;
    search->low[u] = search->time;
    int child_count = 0;
    for (int i = 0; i < search->graph[u].size; i++) {
        int v = search->graph[u].items[i];
        if (search->entry_times[v] == 0) {
            child_count++;
            visit_vertex(search, v, u);
            update_low(search, u, search->low[v]);
            if (search->low[v] >= search->entry_times[u]) {
                // Żadna krawędź z poddrzewa v nie sięga ponad u.
                search->is_articulation[u] = true;
            }
        } else if (v != parent) {
            update_low(search, u, search->entry_times[v]);
        }
    }
    if (parent == NO_PARENT) {
        // Ponad korzeń nie sięga nic, więc decyduje liczba dzieci.
        search->is_articulation[u] = child_count >= 2;
    }
}

// Elementy zwróconej listy zwalnia wywołujący.
List find_articulation_points(const List graph[], int n) {
    Search search = {
        .graph = graph,
        .entry_times = check_allocation(calloc(n, sizeof(int))),
        .low = check_allocation(calloc(n, sizeof(int))),
        .is_articulation = check_allocation(calloc(n, sizeof(bool))),
    };
    for (int u = 0; u < n; u++) {
        if (search.entry_times[u] == 0) {
            visit_vertex(&search, u, NO_PARENT);
        }
    }
    List points = {0};
    for (int u = 0; u < n; u++) {
        if (search.is_articulation[u]) {
            append_item(&points, u);
        }
    }
    free(search.entry_times);
    free(search.low);
    free(search.is_articulation);
    return points;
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
        append_item(&graph[v], u);
    }

    List points = find_articulation_points(graph, n);

    printf("%d\n", points.size);
    for (int i = 0; i < points.size; i++) {
        printf("%s%d", i > 0 ? " " : "", points.items[i]);
    }
    putchar('\n');
    free(points.items);
    for (int v = 0; v < n; v++) {
        free(graph[v].items);
    }
    free(graph);
    return EXIT_SUCCESS;
}
