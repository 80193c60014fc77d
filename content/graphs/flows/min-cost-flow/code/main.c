// Przepływ o minimalnym koszcie: najtaniej przesyła do k jednostek z s do t.
// Wejście: n, m, s, t i k, a potem m krawędzi u v c w (bez ujemnych cykli).
// Wyjście: wartość i koszt przepływu, a pod nimi przepływy na krawędziach.
#include <limits.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define INF LLONG_MAX
#define NONE (-1)

typedef struct {
    int target;
    int next; // Następna krawędź z tego samego wierzchołka albo NONE.
    long long residual;
    long long cost;
} Edge;

typedef struct {
    int vertex_count;
    int edge_count;
    int *first_edge;
    Edge *edges;
} Network;

typedef struct {
    long long value;
    long long cost;
} Flow;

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

void add_edge(Network *network, int u, int v, long long capacity,
              long long cost) {
    int e = network->edge_count;
    network->edges[e] = (Edge){v, network->first_edge[u], capacity, cost};
    network->first_edge[u] = e;
    // Krawędź wsteczna do e ma numer e ^ 1 i zwraca poniesiony koszt.
    network->edges[e + 1] = (Edge){u, network->first_edge[v], 0, -cost};
    network->first_edge[v] = e + 1;
    network->edge_count += 2;
}

// Najtańsza ścieżka: algorytm Bellmana-Forda z kolejką.
static bool find_path(const Network *network, int source, int sink,
                      int parent_edges[]) {
    int n = network->vertex_count;
    const Edge *edges = network->edges;
    long long *distances = allocate_array(n, sizeof *distances);
    bool *is_queued = allocate_array(n, sizeof *is_queued);
    for (int v = 0; v < n; v++) {
        distances[v] = v == source ? 0 : INF;
        parent_edges[v] = NONE;
    }
    // Bufor cykliczny: żaden wierzchołek nie czeka w nim dwa razy naraz.
    int *queue = allocate_array(n, sizeof *queue);
    int size = 0;
    queue[size++] = source;
    int head = 0;
    while (size > 0) {
        int u = queue[head];
        head = (head + 1) % n;
        size--;
        is_queued[u] = false;
        for (int e = network->first_edge[u]; e != NONE; e = edges[e].next) {
            int v = edges[e].target;
            long long candidate = distances[u] + edges[e].cost;
            if (edges[e].residual > 0 && candidate < distances[v]) {
                distances[v] = candidate;
                parent_edges[v] = e;
                if (!is_queued[v]) {
                    is_queued[v] = true;
                    queue[(head + size) % n] = v;
                    size++;
                }
            }
        }
    }
    free(queue);
    free(is_queued);
    free(distances);
    return parent_edges[sink] != NONE;
}

Flow send_min_cost_flow(Network *network, int source, int sink,
                        long long limit) {
    Edge *edges = network->edges;
    int *parent_edges = allocate_array(network->vertex_count, sizeof(int));
    Flow flow = {0, 0};
    while (flow.value < limit &&
           find_path(network, source, sink, parent_edges)) {
        long long amount = limit - flow.value;
        for (int v = sink; v != source; v = edges[parent_edges[v] ^ 1].target) {
            if (edges[parent_edges[v]].residual < amount) {
                amount = edges[parent_edges[v]].residual;
            }
        }
        for (int v = sink; v != source; v = edges[parent_edges[v] ^ 1].target) {
            int e = parent_edges[v];
            edges[e].residual -= amount;
            edges[e ^ 1].residual += amount;
            flow.cost += amount * edges[e].cost;
        }
        flow.value += amount;
    }
    free(parent_edges);
    return flow;
}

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
    long long limit = read_number();
    Network network = create_network(n, m);
    for (int i = 0; i < m; i++) {
        int u = (int)read_number();
        int v = (int)read_number();
        long long capacity = read_number();
        add_edge(&network, u, v, capacity, read_number());
    }

    Flow flow = send_min_cost_flow(&network, source, sink, limit);

    printf("%lld %lld\n", flow.value, flow.cost);
    for (int i = 0; i < m; i++) {
        printf("%lld%c", get_flow(&network, i), i + 1 < m ? ' ' : '\n');
    }
    free_network(&network);
    return EXIT_SUCCESS;
}
