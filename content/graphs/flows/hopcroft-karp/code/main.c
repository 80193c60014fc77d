// Algorytm Hopcrofta-Karpa: najliczniejsze skojarzenie w grafie dwudzielnym.
// Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
// Wyjście: liczba par, a potem pary u v, każda w osobnym wierszu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define FREE (-1)
#define NONE (-1)
#define UNREACHED (-1)

typedef struct {
    int target;
    int next; // Następna krawędź o tym samym lewym końcu albo NONE.
} Edge;

typedef struct {
    int left_count;
    int right_count;
    int *first_edge;
    Edge *edges;
} Graph;

typedef struct {
    int *partners;
    int *levels;
    int *roots; // Lewe wierzchołki, które są jeszcze wolne.
    int root_count;
    int last_level; // Pierwsza warstwa, która ma wolnego sąsiada.
} Search;

// Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static bool assign_levels(const Graph *graph, Search *search, int queue[]) {
    const Edge *edges = graph->edges;
    int *levels = search->levels;
    for (int u = 0; u < graph->left_count; u++) {
        levels[u] = UNREACHED;
    }
    int tail = 0;
    for (int i = 0; i < search->root_count; i++) {
        levels[search->roots[i]] = 0;
        queue[tail++] = search->roots[i];
    }
    for (int head = 0; head < tail; head++) {
        int u = queue[head];
        for (int e = graph->first_edge[u]; e != NONE; e = edges[e].next) {
            int partner = search->partners[edges[e].target];
            if (partner == FREE) {
                search->last_level = levels[u];
                return true;
            }
            if (levels[partner] == UNREACHED) {
                levels[partner] = levels[u] + 1;
                queue[tail++] = partner;
            }
        }
    }
    return false;
}

static bool try_augment(const Graph *graph, Search *search, int u) {
    int *levels = search->levels;
    int level = levels[u];
    // Do każdego wierzchołka wchodzimy najwyżej raz na fazę.
    levels[u] = UNREACHED;
    for (int e = graph->first_edge[u]; e != NONE; e = graph->edges[e].next) {
        int v = graph->edges[e].target;
        int partner = search->partners[v];
        if (partner == FREE ||
            (level < search->last_level && levels[partner] == level + 1 &&
             try_augment(graph, search, partner))) {
            search->partners[v] = u;
            return true;
        }
    }
    return false;
}

// Zapisuje w partners pary prawych wierzchołków i zwraca liczbę par.
int hopcroft_karp(const Graph *graph, int partners[]) {
    int *levels = allocate_array(graph->left_count, sizeof *levels);
    int *roots = allocate_array(graph->left_count, sizeof *roots);
    int *queue = allocate_array(graph->left_count, sizeof *queue);
    for (int u = 0; u < graph->left_count; u++) {
        roots[u] = u;
    }
    for (int v = 0; v < graph->right_count; v++) {
        partners[v] = FREE;
    }
    Search search = {partners, levels, roots, graph->left_count, 0};
    while (assign_levels(graph, &search, queue)) {
        int free_count = 0;
        for (int i = 0; i < search.root_count; i++) {
            if (!try_augment(graph, &search, roots[i])) {
                roots[free_count++] = roots[i];
            }
        }
        search.root_count = free_count;
    }
    free(queue);
    free(roots);
    free(levels);
    return graph->left_count - search.root_count;
}

// Kończy program, gdy na wejściu nie ma liczby.
static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static Graph read_graph(void) {
    int left_count = read_number();
    int right_count = read_number();
    int m = read_number();
    int *first_edge = allocate_array(left_count, sizeof *first_edge);
    for (int u = 0; u < left_count; u++) {
        first_edge[u] = NONE;
    }
    Edge *edges = allocate_array(m, sizeof *edges);
    for (int e = 0; e < m; e++) {
        int u = read_number();
        edges[e] = (Edge){read_number(), first_edge[u]};
        first_edge[u] = e;
    }
    return (Graph){left_count, right_count, first_edge, edges};
}

int main(void) {
    Graph graph = read_graph();
    int *partners = allocate_array(graph.right_count, sizeof *partners);

    printf("%d\n", hopcroft_karp(&graph, partners));
    for (int v = 0; v < graph.right_count; v++) {
        if (partners[v] != FREE) {
            printf("%d %d\n", partners[v], v);
        }
    }
    free(partners);
    free(graph.edges);
    free(graph.first_edge);
    return EXIT_SUCCESS;
}
