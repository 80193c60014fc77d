// Algorytm Kuhna: najliczniejsze skojarzenie w grafie dwudzielnym.
// Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
// Wyjście: liczba par, a pod nią para każdego prawego wierzchołka lub -1.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define FREE (-1)
#define NONE (-1)

typedef struct {
    int left;
    int right;
    int next; // Następna krawędź o tym samym lewym końcu albo NONE.
} Edge;

typedef struct {
    int left_count;
    int right_count;
    int *first_edge;
    Edge *edges;
} Graph;

// Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static bool try_augment(const Graph *graph, int u, int partners[],
                        bool visited[]) {
    for (int e = graph->first_edge[u]; e != NONE; e = graph->edges[e].next) {
        int v = graph->edges[e].right;
        if (visited[v]) {
            continue;
        }
        visited[v] = true;
        // Zajęte v dostaniemy, jeśli jego para znajdzie inne miejsce.
        int partner = partners[v];
        if (partner == FREE || try_augment(graph, partner, partners, visited)) {
            partners[v] = u;
            return true;
        }
    }
    return false;
}

// Zapisuje w partners pary prawych wierzchołków i zwraca liczbę par.
int find_maximum_matching(const Graph *graph, int partners[]) {
    for (int v = 0; v < graph->right_count; v++) {
        partners[v] = FREE;
    }
    bool *visited = allocate_array(graph->right_count, sizeof *visited);
    int pair_count = 0;
    for (int u = 0; u < graph->left_count; u++) {
        for (int v = 0; v < graph->right_count; v++) {
            visited[v] = false;
        }
        if (try_augment(graph, u, partners, visited)) {
            pair_count++;
        }
    }
    free(visited);
    return pair_count;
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
    Edge *edges = allocate_array(m, sizeof *edges);
    for (int e = 0; e < m; e++) {
        edges[e].left = read_number();
        edges[e].right = read_number();
    }
    int *first_edge = allocate_array(left_count, sizeof *first_edge);
    for (int u = 0; u < left_count; u++) {
        first_edge[u] = NONE;
    }
    // Łączymy od końca, żeby listy zachowały kolejność z wejścia.
    for (int e = m - 1; e >= 0; e--) {
        edges[e].next = first_edge[edges[e].left];
        first_edge[edges[e].left] = e;
    }
    return (Graph){left_count, right_count, first_edge, edges};
}

int main(void) {
    Graph graph = read_graph();
    int *partners = allocate_array(graph.right_count, sizeof *partners);

    printf("%d\n", find_maximum_matching(&graph, partners));
    for (int v = 0; v < graph.right_count; v++) {
        printf("%d%c", partners[v], v + 1 < graph.right_count ? ' ' : '\n');
    }
    free(partners);
    free(graph.edges);
    free(graph.first_edge);
    return EXIT_SUCCESS;
}
