// Algorytm Edmondsa-Karpa: maksymalny przepływ i minimalny przekrój sieci.
// Wejście: n, m, źródło s i ujście t, a potem m krawędzi skierowanych u v c.
// Wyjście: wartość przepływu, a pod nią strona przekroju zawierająca źródło.
#include <limits.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define NONE (-1)

typedef struct {
    int target;
    int next; // Następna krawędź z tego samego wierzchołka albo NONE.
    long long residual;
} Edge;

typedef struct {
    int vertex_count;
    int edge_count;
    int *first_edge;
    Edge *edges; // Krawędzie leżą parami: przeciwna do e ma numer e ^ 1.
} Network;

// Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Rezerwuje miejsce na m wywołań add_edge.
Network create_network(int n, int m) {
    int *first_edge = allocate_array(n, sizeof *first_edge);
    for (int v = 0; v < n; v++) {
        first_edge[v] = NONE;
    }
    return (Network){n, 0, first_edge, allocate_array(2 * m, sizeof(Edge))};
}

void free_network(Network *network) {
    free(network->edges);
    free(network->first_edge);
}

void add_edge(Network *network, int u, int v, long long capacity) {
    int e = network->edge_count;
    network->edges[e] = (Edge){v, network->first_edge[u], capacity};
    network->first_edge[u] = e;
    network->edges[e + 1] = (Edge){u, network->first_edge[v], 0};
    network->first_edge[v] = e + 1;
    network->edge_count += 2;
}

// BFS: sprawdza, czy ujście jest osiągalne, i zapisuje w parent_edges,
// którą krawędzią dotarliśmy do każdego wierzchołka.
static bool find_path(const Network *network, int source, int sink,
                      bool visited[], int parent_edges[]) {
    const Edge *edges = network->edges;
    for (int v = 0; v < network->vertex_count; v++) {
        visited[v] = v == source;
        parent_edges[v] = NONE;
    }
    int *queue = allocate_array(network->vertex_count, sizeof *queue);
    int tail = 0;
    queue[tail++] = source;
    for (int head = 0; head < tail; head++) {
        int u = queue[head];
        for (int e = network->first_edge[u]; e != NONE; e = edges[e].next) {
            int v = edges[e].target;
            if (!visited[v] && edges[e].residual > 0) {
                visited[v] = true;
                parent_edges[v] = e;
                queue[tail++] = v;
            }
        }
    }
    free(queue);
    return parent_edges[sink] != NONE;
}

// Ostatnie, nieudane przeszukiwanie zostawia w source_side minimalny przekrój.
long long edmonds_karp(Network *network, int source, int sink,
                       bool source_side[]) {
    Edge *edges = network->edges;
    int *parent_edges = allocate_array(network->vertex_count, sizeof(int));
    long long value = 0;
    while (find_path(network, source, sink, source_side, parent_edges)) {
        long long amount = LLONG_MAX;
        for (int v = sink; v != source; v = edges[parent_edges[v] ^ 1].target) {
            if (edges[parent_edges[v]].residual < amount) {
                amount = edges[parent_edges[v]].residual;
            }
        }
        for (int v = sink; v != source; v = edges[parent_edges[v] ^ 1].target) {
            edges[parent_edges[v]].residual -= amount;
            edges[parent_edges[v] ^ 1].residual += amount;
        }
        value += amount;
    }
    free(parent_edges);
    return value;
}

// Kończy program, gdy na wejściu nie ma liczby.
static long long read_number(void) {
    long long number;
    if (scanf("%lld", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    int n = (int)read_number();
    int m = (int)read_number();
    int source = (int)read_number();
    int sink = (int)read_number();
    Network network = create_network(n, m);
    for (int i = 0; i < m; i++) {
        int u = (int)read_number();
        int v = (int)read_number();
        add_edge(&network, u, v, read_number());
    }
    bool *source_side = allocate_array(n, sizeof *source_side);

    printf("%lld\n", edmonds_karp(&network, source, sink, source_side));
    const char *separator = "";
    for (int v = 0; v < n; v++) {
        if (source_side[v]) {
            printf("%s%d", separator, v);
            separator = " ";
        }
    }
    putchar('\n');
    free(source_side);
    free_network(&network);
    return EXIT_SUCCESS;
}
