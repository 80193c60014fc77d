// Algorytm Dinica: maksymalny przepływ ze źródła s do ujścia t.
// Wejście: n, m, s i t, a potem m krawędzi skierowanych u v c.
// Wyjście: wartość przepływu, a pod nią przepływy na kolejnych krawędziach.
#include <limits.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define NONE (-1)
#define UNREACHED (-1)

typedef struct {
    int target;
    int next; // Następna krawędź z tego samego wierzchołka albo NONE.
    long long residual;
} Edge;

typedef struct {
    int first_edge;
    int current_edge;
    int level;
} Vertex;

typedef struct {
    int vertex_count;
    int edge_count;
    Vertex *vertices;
    // Krawędź e i przeciwna do niej e ^ 1 zajmują sąsiednie pozycje.
    Edge *edges;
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
    Vertex *vertices = allocate_array(n, sizeof *vertices);
    for (int v = 0; v < n; v++) {
        vertices[v].first_edge = NONE;
    }
    return (Network){n, 0, vertices, allocate_array(2 * m, sizeof(Edge))};
}

void free_network(Network *network) {
    free(network->edges);
    free(network->vertices);
}

void add_edge(Network *network, int u, int v, long long capacity) {
    Vertex *vertices = network->vertices;
    int e = network->edge_count;
    network->edges[e] = (Edge){v, vertices[u].first_edge, capacity};
    vertices[u].first_edge = e;
    network->edges[e + 1] = (Edge){u, vertices[v].first_edge, 0};
    vertices[v].first_edge = e + 1;
    network->edge_count += 2;
}

static bool assign_levels(Network *network, int source, int sink) {
    Vertex *vertices = network->vertices;
    const Edge *edges = network->edges;
    for (int v = 0; v < network->vertex_count; v++) {
        vertices[v].level = v == source ? 0 : UNREACHED;
    }
    int *queue = allocate_array(network->vertex_count, sizeof *queue);
    int tail = 0;
    queue[tail++] = source;
    for (int head = 0; head < tail; head++) {
        int u = queue[head];
        for (int e = vertices[u].first_edge; e != NONE; e = edges[e].next) {
            int v = edges[e].target;
            if (vertices[v].level == UNREACHED && edges[e].residual > 0) {
                vertices[v].level = vertices[u].level + 1;
                queue[tail++] = v;
            }
        }
    }
    free(queue);
    return vertices[sink].level > 0;
}

// Zapełnia jedną ścieżkę sieci warstwowej. Zwraca 0, gdy jej nie ma.
static long long push_flow(Network *network, int u, int sink, long long limit) {
    if (u == sink) {
        return limit;
    }
    Vertex *vertices = network->vertices;
    Edge *edges = network->edges;
    while (vertices[u].current_edge != NONE) {
        int e = vertices[u].current_edge;
        int v = edges[e].target;
        long long residual = edges[e].residual;
        if (residual > 0 && vertices[v].level == vertices[u].level + 1) {
            long long next_limit = residual < limit ? residual : limit;
            long long amount = push_flow(network, v, sink, next_limit);
            if (amount > 0) {
                edges[e].residual -= amount;
                edges[e ^ 1].residual += amount;
                return amount;
            }
        }
        // Ta krawędź nie przyda się już do końca fazy.
        vertices[u].current_edge = edges[e].next;
    }
    return 0;
}

long long dinic(Network *network, int source, int sink) {
    long long value = 0;
    while (assign_levels(network, source, sink)) {
        for (int v = 0; v < network->vertex_count; v++) {
            network->vertices[v].current_edge = network->vertices[v].first_edge;
        }
        long long amount;
        while ((amount = push_flow(network, source, sink, LLONG_MAX)) > 0) {
            value += amount;
        }
    }
    return value;
}

// Przepływ na krawędzi to zapas jej krawędzi wstecznej.
long long get_flow(const Network *network, int edge_index) {
    return network->edges[2 * edge_index + 1].residual;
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

    printf("%lld\n", dinic(&network, source, sink));
    for (int i = 0; i < m; i++) {
        printf("%lld%c", get_flow(&network, i), i + 1 < m ? ' ' : '\n');
    }
    free_network(&network);
    return EXIT_SUCCESS;
}
