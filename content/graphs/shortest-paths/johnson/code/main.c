// Algorytm Johnsona: odległości między wszystkimi parami przy dowolnych wagach.
// Wejście: n i m, a potem m krawędzi skierowanych u v w.
// Wyjście: macierz odległości (INF to brak ścieżki) albo UJEMNY CYKL.
#include <limits.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define INF LLONG_MAX
#define NONE (-1)

typedef struct {
    int source;
    int target;
    int next; // Następna krawędź z tego samego wierzchołka albo NONE.
    long long weight;
} Edge;

typedef struct {
    int vertex_count;
    int edge_count;
    int *first_edge; // Początki list sąsiedztwa w tablicy edges.
    Edge *edges;
} Graph;

typedef struct {
    long long distance;
    int vertex;
} Entry;

// Kopiec binarny z najmniejszą odległością w korzeniu.
typedef struct {
    Entry *entries;
    int size;
} MinHeap;

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static void push_entry(MinHeap *heap, Entry entry) {
    Entry *entries = heap->entries;
    int i = heap->size++;
    while (i > 0 && entries[(i - 1) / 2].distance > entry.distance) {
        entries[i] = entries[(i - 1) / 2];
        i = (i - 1) / 2;
    }
    entries[i] = entry;
}

static Entry pop_entry(MinHeap *heap) {
    Entry *entries = heap->entries;
    Entry top = entries[0];
    Entry last = entries[--heap->size];
    int i = 0;
    for (int child = 1; child < heap->size; child = 2 * i + 1) {
        if (child + 1 < heap->size &&
            entries[child + 1].distance < entries[child].distance) {
            child++;
        }
        if (last.distance <= entries[child].distance) {
            break;
        }
        entries[i] = entries[child];
        i = child;
    }
    entries[i] = last;
    return top;
}

// Algorytm Bellmana-Forda. Początkowe zera zastępują dodatkowe źródło.
static long long *find_potentials(const Graph *graph) {
    long long *h = allocate_array(graph->vertex_count, sizeof *h);
    for (int pass = 1; pass <= graph->vertex_count; pass++) {
        bool has_changed = false;
        for (int i = 0; i < graph->edge_count; i++) {
            Edge edge = graph->edges[i];
            if (h[edge.source] + edge.weight < h[edge.target]) {
                h[edge.target] = h[edge.source] + edge.weight;
                has_changed = true;
            }
        }
        if (!has_changed) {
            return h;
        }
    }
    free(h);
    return NULL;
}

// Nowe wagi wylicza na bieżąco z potencjałów h, bez kopiowania grafu.
static void dijkstra(const Graph *graph, const long long h[], int source,
                     long long distances[]) {
    const Edge *edges = graph->edges;
    for (int v = 0; v < graph->vertex_count; v++) {
        distances[v] = INF;
    }
    MinHeap queue = {allocate_array(graph->edge_count + 1, sizeof(Entry)), 0};
    distances[source] = 0;
    push_entry(&queue, (Entry){0, source});
    while (queue.size > 0) {
        Entry entry = pop_entry(&queue);
        int u = entry.vertex;
        if (entry.distance > distances[u]) {
            continue;
        }
        for (int i = graph->first_edge[u]; i != NONE; i = edges[i].next) {
            int v = edges[i].target;
            long long weight = edges[i].weight + h[u] - h[v];
            if (entry.distance + weight < distances[v]) {
                distances[v] = entry.distance + weight;
                push_entry(&queue, (Entry){distances[v], v});
            }
        }
    }
    free(queue.entries);
}

// Zwraca macierz zapisaną wierszami, którą trzeba zwolnić,
// albo NULL, gdy graf ma ujemny cykl.
long long *johnson(const Graph *graph) {
    long long *h = find_potentials(graph);
    if (h == NULL) {
        return NULL;
    }
    int n = graph->vertex_count;
    long long *matrix = allocate_array(n, n * sizeof *matrix);
    for (int u = 0; u < n; u++) {
        long long *row = matrix + (size_t)u * n;
        dijkstra(graph, h, u, row);
        // Każda ścieżka z u do v zmieniła długość o h[u] - h[v].
        for (int v = 0; v < n; v++) {
            if (row[v] != INF) {
                row[v] -= h[u] - h[v];
            }
        }
    }
    free(h);
    return matrix;
}

// Kończy program, gdy na wejściu nie ma liczby.
static long long read_number(void) {
    long long number;
    if (scanf("%lld", &number) != 1) {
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
        int u = (int)read_number();
        int v = (int)read_number();
        edges[i] = (Edge){u, v, first_edge[u], read_number()};
        first_edge[u] = i;
    }
    return (Graph){n, m, first_edge, edges};
}

static void print_row(const long long row[], int n) {
    for (int v = 0; v < n; v++) {
        if (row[v] == INF) {
            printf("INF");
        } else {
            printf("%lld", row[v]);
        }
        putchar(v + 1 < n ? ' ' : '\n');
    }
}

int main(void) {
    int n = (int)read_number();
    int m = (int)read_number();
    Graph graph = read_graph(n, m);

    long long *matrix = johnson(&graph);

    if (matrix == NULL) {
        puts("UJEMNY CYKL");
    } else {
        for (int u = 0; u < n; u++) {
            print_row(matrix + (size_t)u * n, n);
        }
    }
    free(matrix);
    free(graph.edges);
    free(graph.first_edge);
    return EXIT_SUCCESS;
}
