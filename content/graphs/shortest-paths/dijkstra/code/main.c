// Algorytm Dijkstry: najkrótsze ścieżki ze źródła s przy nieujemnych wagach.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: odległości od s (lub INF), a pod nimi ścieżka do n - 1 (lub BRAK).
#include <limits.h>
#include <stdio.h>
#include <stdlib.h>

#define INF LLONG_MAX
#define NONE (-1)

typedef struct {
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

// Kończy program, gdy zabraknie pamięci.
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

// Wypełnia tablice odległości i poprzedników na najkrótszych ścieżkach.
void dijkstra(const Graph *graph, int source, long long distances[],
              int previous[]) {
    for (int v = 0; v < graph->vertex_count; v++) {
        distances[v] = INF;
        previous[v] = NONE;
    }
    // Wpis dodaje źródło oraz, najwyżej raz, każda krawędź.
    MinHeap queue = {allocate_array(graph->edge_count + 1, sizeof(Entry)), 0};
    distances[source] = 0;
    push_entry(&queue, (Entry){0, source});
    while (queue.size > 0) {
        Entry entry = pop_entry(&queue);
        int u = entry.vertex;
        // Nieaktualny wpis: do u znaleźliśmy już krótszą ścieżkę.
        if (entry.distance > distances[u]) {
            continue;
        }
        for (int i = graph->first_edge[u]; i != NONE;
             i = graph->edges[i].next) {
            int v = graph->edges[i].target;
            long long candidate = entry.distance + graph->edges[i].weight;
            if (candidate < distances[v]) {
                distances[v] = candidate;
                previous[v] = u;
                push_entry(&queue, (Entry){candidate, v});
            }
        }
    }
    free(queue.entries);
}

// Zapisuje w path ścieżkę do osiągalnego celu. Zwraca liczbę wierzchołków.
int restore_path(const int previous[], int target, int path[]) {
    int length = 0;
    for (int v = target; v != NONE; v = previous[v]) {
        length++;
    }
    int index = length;
    for (int v = target; v != NONE; v = previous[v]) {
        path[--index] = v;
    }
    return length;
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
        edges[i].target = (int)read_number();
        edges[i].weight = read_number();
        edges[i].next = first_edge[u];
        first_edge[u] = i;
    }
    return (Graph){n, m, first_edge, edges};
}

int main(void) {
    int n = (int)read_number();
    int m = (int)read_number();
    int source = (int)read_number();
    Graph graph = read_graph(n, m);
    long long *distances = allocate_array(n, sizeof *distances);
    int *previous = allocate_array(n, sizeof *previous);
    int *path = allocate_array(n, sizeof *path);

    dijkstra(&graph, source, distances, previous);

    for (int v = 0; v < n; v++) {
        if (distances[v] == INF) {
            printf("INF");
        } else {
            printf("%lld", distances[v]);
        }
        putchar(v + 1 < n ? ' ' : '\n');
    }
    if (distances[n - 1] == INF) {
        puts("BRAK");
    } else {
        int length = restore_path(previous, n - 1, path);
        for (int i = 0; i < length; i++) {
            printf("%d%c", path[i], i + 1 < length ? ' ' : '\n');
        }
    }
    free(path);
    free(previous);
    free(distances);
    free(graph.edges);
    free(graph.first_edge);
    return EXIT_SUCCESS;
}
