// Wykrywanie cyklu: znajduje jeden cykl za pomocą przeszukiwania w głąb.
// Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
// Wyjście: NIE albo TAK i w drugim wierszu kolejne wierzchołki cyklu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define NONE (-1)

typedef struct {
    int target;
    int id; // Oba wpisy krawędzi nieskierowanej mają ten sam numer.
} Edge;

typedef struct {
    Edge *edges;
    int size;
    int capacity;
} EdgeList;

typedef enum { UNVISITED = 0, ACTIVE, FINISHED } State;

typedef struct {
    const EdgeList *graph;
    State *states;
    int *path; // Stos aktywnych wierzchołków.
    int path_size;
} Search;

// Kończy program, gdy przydział pamięci się nie powiódł.
static void *check_allocation(void *memory) {
    if (memory == NULL) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

// Zwraca wierzchołek, od którego zaczyna się cykl na stosie, albo NONE.
static int find_cycle_start(Search *search, int u, int entry_edge_id) {
    search->states[u] = ACTIVE;
    search->path[search->path_size++] = u;
    for (int i = 0; i < search->graph[u].size; i++) {
        Edge edge = search->graph[u].edges[i];
        // Powrót tą samą krawędzią nie jest cyklem.
        if (edge.id == entry_edge_id) {
            continue;
        }
        if (search->states[edge.target] == ACTIVE) {
            return edge.target;
        }
        if (search->states[edge.target] == UNVISITED) {
            int start = find_cycle_start(search, edge.target, edge.id);
            if (start != NONE) {
                return start;
            }
        }
    }
    search->path_size--;
    search->states[u] = FINISHED;
    return NONE;
}

// Zapisuje cykl w tablicy o rozmiarze n. Zwraca jego długość albo 0.
int find_cycle(const EdgeList graph[], int n, int cycle[]) {
    State *states = check_allocation(calloc(n, sizeof *states));
    int *path = check_allocation(calloc(n, sizeof *path));
    Search search = {graph, states, path, 0};
    int start = NONE;
    for (int u = 0; u < n && start == NONE; u++) {
        if (states[u] == UNVISITED) {
            start = find_cycle_start(&search, u, NONE);
        }
    }
    int length = 0;
    if (start != NONE) {
        int start_index = 0;
        while (path[start_index] != start) {
            start_index++;
        }
        length = search.path_size - start_index;
        memcpy(cycle, path + start_index, length * sizeof *cycle);
    }
    free(path);
    free(states);
    return length;
}

static void append_edge(EdgeList *list, Edge edge) {
    if (list->size == list->capacity) {
        list->capacity = 2 * list->capacity + 1;
        size_t byte_count = list->capacity * sizeof(Edge);
        list->edges = check_allocation(realloc(list->edges, byte_count));
    }
    list->edges[list->size++] = edge;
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
    bool is_directed = read_number() == 1;
    EdgeList *graph = check_allocation(calloc(n, sizeof *graph));
    for (int id = 0; id < m; id++) {
        int u = read_number();
        int v = read_number();
        append_edge(&graph[u], (Edge){v, id});
        if (!is_directed) {
            append_edge(&graph[v], (Edge){u, id});
        }
    }
    int *cycle = check_allocation(calloc(n, sizeof *cycle));

    int length = find_cycle(graph, n, cycle);

    puts(length > 0 ? "TAK" : "NIE");
    for (int i = 0; i < length; i++) {
        printf("%d%c", cycle[i], i + 1 < length ? ' ' : '\n');
    }
    free(cycle);
    for (int v = 0; v < n; v++) {
        free(graph[v].edges);
    }
    free(graph);
    return EXIT_SUCCESS;
}
