// Algorytm Prima: minimalne drzewo rozpinające rosnące od wierzchołka 0.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i wiersze „rodzic v waga” albo BRAK (graf niespójny).
#include <limits.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define INF INT_MAX
#define NONE (-1)

typedef struct Edge {
    int target;
    int weight;
    struct Edge *next;
} Edge;

typedef struct {
    int vertex_count;
    int edge_count;
    Edge **lists; // Głowy list sąsiedztwa.
    Edge *edges;  // Węzły tych list, po dwa na krawędź.
} Graph;

typedef struct {
    int cost;
    int vertex;
} Entry;

// Kopiec binarny z najmniejszym kosztem w korzeniu.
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
    while (i > 0 && entries[(i - 1) / 2].cost > entry.cost) {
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
            entries[child + 1].cost < entries[child].cost) {
            child++;
        }
        if (last.cost <= entries[child].cost) {
            break;
        }
        entries[i] = entries[child];
        i = child;
    }
    entries[i] = last;
    return top;
}

// Wypełnia tablice rodziców i kosztów dołączenia.
// Zwraca liczbę wierzchołków, które weszły do drzewa.
int prim(const Graph *graph, int root, int parents[], int costs[]) {
    for (int v = 0; v < graph->vertex_count; v++) {
        parents[v] = NONE;
        costs[v] = INF;
    }
    bool *in_tree = allocate_array(graph->vertex_count, sizeof *in_tree);
    int tree_size = 0;
    // Jeden wpis ma korzeń i najwyżej jeden każda krawędź.
    MinHeap queue = {allocate_array(graph->edge_count + 1, sizeof(Entry)), 0};
    costs[root] = 0;
    push_entry(&queue, (Entry){0, root});
    while (queue.size > 0) {
        int u = pop_entry(&queue).vertex;
        // Ten wierzchołek dołączyła już lżejsza krawędź.
        if (in_tree[u]) {
            continue;
        }
        in_tree[u] = true;
        tree_size++;
        for (const Edge *edge = graph->lists[u]; edge; edge = edge->next) {
            int v = edge->target;
            // Liczy się sama waga krawędzi, a nie odległość od korzenia.
            if (!in_tree[v] && edge->weight < costs[v]) {
                costs[v] = edge->weight;
                parents[v] = u;
                push_entry(&queue, (Entry){edge->weight, v});
            }
        }
    }
    free(queue.entries);
    free(in_tree);
    return tree_size;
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
    int n = read_number();
    int m = read_number();
    Edge **lists = allocate_array(n, sizeof *lists);
    Edge *edges = allocate_array(2 * m, sizeof *edges);
    for (int i = 0; i < m; i++) {
        int u = read_number();
        int v = read_number();
        int weight = read_number();
        edges[2 * i] = (Edge){v, weight, lists[u]};
        lists[u] = &edges[2 * i];
        edges[2 * i + 1] = (Edge){u, weight, lists[v]};
        lists[v] = &edges[2 * i + 1];
    }
    return (Graph){n, m, lists, edges};
}

static void print_tree(int n, const int parents[], const int costs[]) {
    long long total_weight = 0;
    for (int v = 0; v < n; v++) {
        total_weight += costs[v];
    }
    printf("%lld\n", total_weight);
    for (int v = 1; v < n; v++) {
        printf("%d %d %d\n", parents[v], v, costs[v]);
    }
}

int main(void) {
    Graph graph = read_graph();
    int n = graph.vertex_count;
    int *parents = allocate_array(n, sizeof *parents);
    int *costs = allocate_array(n, sizeof *costs);

    if (prim(&graph, 0, parents, costs) < n) {
        puts("BRAK");
    } else {
        print_tree(n, parents, costs);
    }
    free(costs);
    free(parents);
    free(graph.edges);
    free(graph.lists);
    return EXIT_SUCCESS;
}
