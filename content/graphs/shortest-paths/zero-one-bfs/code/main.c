// BFS 0-1: odległości od źródła s w grafie o wagach 0 i 1.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: odległości kolejnych wierzchołków (lub INF) w jednym wierszu.
#include <limits.h>
#include <stdio.h>
#include <stdlib.h>

#define INF INT_MAX
#define NONE (-1)

typedef struct {
    int target;
    int weight;
    int next; // Następna krawędź z tego samego wierzchołka albo NONE.
} Edge;

typedef struct {
    int vertex_count;
    int *first_edge; // Początki list sąsiedztwa w tablicy edges.
    Edge *edges;
} Graph;

typedef struct {
    int distance;
    int vertex;
} Entry;

// Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

void zero_one_bfs(const Graph *graph, int source, int distances[]) {
    int n = graph->vertex_count;
    for (int v = 0; v < n; v++) {
        distances[v] = INF;
    }
    // Kolejka zajmuje komórki [head, tail). Wierzchołek trafia na każdy jej
    // koniec najwyżej raz, więc wystarczy po n komórek z obu stron.
    Entry *queue = allocate_array(2 * n, sizeof *queue);
    int head = n;
    int tail = n;
    distances[source] = 0;
    queue[tail++] = (Entry){0, source};
    // Odległości w kolejce nie maleją i różnią się najwyżej o 1.
    while (head < tail) {
        Entry entry = queue[head++];
        int u = entry.vertex;
        // Ten wpis wyprzedziła już para z mniejszą odległością.
        if (entry.distance > distances[u]) {
            continue;
        }
        for (int i = graph->first_edge[u]; i != NONE;
             i = graph->edges[i].next) {
            Edge edge = graph->edges[i];
            int candidate = entry.distance + edge.weight;
            if (candidate < distances[edge.target]) {
                distances[edge.target] = candidate;
                if (edge.weight == 0) {
                    queue[--head] = (Entry){candidate, edge.target};
                } else {
                    queue[tail++] = (Entry){candidate, edge.target};
                }
            }
        }
    }
    free(queue);
}

// Kończy program, gdy na wejściu nie ma liczby.
static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static Graph read_graph(int n, int m) {
    int *first_edge = allocate_array(n, sizeof *first_edge);
    Edge *edges = allocate_array(m, sizeof *edges);
    for (int v = 0; v < n; v++) {
        first_edge[v] = NONE;
    }
    for (int i = 0; i < m; i++) {
        int u = read_number();
        edges[i].target = read_number();
        edges[i].weight = read_number();
        edges[i].next = first_edge[u];
        first_edge[u] = i;
    }
    return (Graph){n, first_edge, edges};
}

int main(void) {
    int n = read_number();
    int m = read_number();
    int source = read_number();
    Graph graph = read_graph(n, m);
    int *distances = allocate_array(n, sizeof *distances);

    zero_one_bfs(&graph, source, distances);

    for (int v = 0; v < n; v++) {
        if (distances[v] == INF) {
            printf("INF");
        } else {
            printf("%d", distances[v]);
        }
        putchar(v + 1 < n ? ' ' : '\n');
    }
    free(distances);
    free(graph.edges);
    free(graph.first_edge);
    return EXIT_SUCCESS;
}
