// Dekompozycja heavy-light: maksimum na ścieżce w drzewie ze zmianami wartości.
// Wejście: n, q, n wartości, n - 1 krawędzi i q operacji: 0 v x lub 1 u v.
// Wyjście: dla każdego zapytania największa wartość na ścieżce z u do v.
#include <limits.h>
#include <stdio.h>
#include <stdlib.h>

#define NONE (-1)

typedef struct {
    int target;
    int next; // Następna krawędź z tego samego wierzchołka albo NONE.
} Edge;

typedef struct {
    int vertex_count;
    int *first_edge;
    Edge *edges;
} Graph;

// Liście zajmują drugą połowę tablicy. Dzieci węzła i to 2i oraz 2i + 1.
typedef struct {
    int size;
    int *nodes;
} SegmentTree;

typedef struct {
    int *parents;
    int *depths;
    int *heads;
    int *positions;
    SegmentTree segment_tree;
} HeavyLightDecomposition;

// Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static int *create_filled_array(int count, int value) {
    int *array = allocate_array(count, sizeof *array);
    for (int i = 0; i < count; i++) {
        array[i] = value;
    }
    return array;
}

static int max(int a, int b) {
    return a > b ? a : b;
}

static int min(int a, int b) {
    return a < b ? a : b;
}

static SegmentTree create_segment_tree(const int leaves[], int size) {
    int *nodes = allocate_array(2 * size, sizeof *nodes);
    for (int i = 0; i < size; i++) {
        nodes[size + i] = leaves[i];
    }
    for (int i = size - 1; i > 0; i--) {
        nodes[i] = max(nodes[2 * i], nodes[2 * i + 1]);
    }
    return (SegmentTree){size, nodes};
}

static void set_leaf(SegmentTree *tree, int position, int value) {
    tree->nodes[tree->size + position] = value;
    for (int i = (tree->size + position) / 2; i > 0; i /= 2) {
        tree->nodes[i] = max(tree->nodes[2 * i], tree->nodes[2 * i + 1]);
    }
}

// Oba końce należą do przedziału.
static int get_maximum(const SegmentTree *tree, int first, int last) {
    int maximum = INT_MIN;
    int left = tree->size + first;
    int right = tree->size + last;
    while (left <= right) {
        maximum = max(maximum, max(tree->nodes[left], tree->nodes[right]));
        // Skrajne węzły są policzone, pozostałe zastępujemy rodzicami.
        left = (left + 1) / 2;
        right = (right - 1) / 2;
    }
    return maximum;
}

// Wyznacza rodziców i głębokości. Zwraca kolejność odwiedzin wszerz.
static int *traverse_tree(const Graph *graph, int parents[], int depths[]) {
    int *order = create_filled_array(graph->vertex_count, 0);
    int visited_count = 1;
    for (int i = 0; i < visited_count; i++) {
        int u = order[i];
        for (int j = graph->first_edge[u]; j != NONE;
             j = graph->edges[j].next) {
            int v = graph->edges[j].target;
            if (v != parents[u]) {
                parents[v] = u;
                depths[v] = depths[u] + 1;
                order[visited_count++] = v;
            }
        }
    }
    return order;
}

static int *find_heavy_children(const int order[], const int parents[], int n) {
    int *sizes = create_filled_array(n, 1);
    int *heavy_children = create_filled_array(n, NONE);
    // Idziemy od końca, więc rozmiar poddrzewa v jest już ostateczny.
    for (int i = n - 1; i > 0; i--) {
        int v = order[i];
        int parent = parents[v];
        sizes[parent] += sizes[v];
        int heavy_child = heavy_children[parent];
        if (heavy_child == NONE || sizes[v] > sizes[heavy_child]) {
            heavy_children[parent] = v;
        }
    }
    free(sizes);
    return heavy_children;
}

// Korzeniem zostaje wierzchołek 0.
HeavyLightDecomposition decompose_tree(const Graph *graph, const int values[]) {
    int n = graph->vertex_count;
    HeavyLightDecomposition tree = {
        .parents = create_filled_array(n, NONE),
        .depths = create_filled_array(n, 0),
        .heads = create_filled_array(n, NONE),
        .positions = create_filled_array(n, 0),
    };
    int *order = traverse_tree(graph, tree.parents, tree.depths);
    int *heavy_children = find_heavy_children(order, tree.parents, n);
    int *leaves = allocate_array(n, sizeof *leaves);
    int position = 0;
    for (int i = 0; i < n; i++) {
        int head = order[i];
        // Wierzchołek spoza dotychczasowych łańcuchów zaczyna nowy.
        if (tree.heads[head] == NONE) {
            for (int v = head; v != NONE; v = heavy_children[v]) {
                tree.heads[v] = head;
                tree.positions[v] = position;
                leaves[position++] = values[v];
            }
        }
    }
    tree.segment_tree = create_segment_tree(leaves, n);
    free(leaves);
    free(heavy_children);
    free(order);
    return tree;
}

void set_value(HeavyLightDecomposition *tree, int v, int value) {
    set_leaf(&tree->segment_tree, tree->positions[v], value);
}

// Wierzchołki u i v muszą należeć do jednego łańcucha.
static int get_chain_maximum(const HeavyLightDecomposition *tree, int u,
                             int v) {
    int first = min(tree->positions[u], tree->positions[v]);
    int last = max(tree->positions[u], tree->positions[v]);
    return get_maximum(&tree->segment_tree, first, last);
}

int get_path_maximum(const HeavyLightDecomposition *tree, int u, int v) {
    const int *heads = tree->heads;
    int maximum = INT_MIN;
    while (heads[u] != heads[v]) {
        // Głębsza z dwóch głów na pewno leży na ścieżce.
        if (tree->depths[heads[u]] < tree->depths[heads[v]]) {
            int previous_u = u;
            u = v;
            v = previous_u;
        }
        maximum = max(maximum, get_chain_maximum(tree, heads[u], u));
        u = tree->parents[heads[u]];
    }
    return max(maximum, get_chain_maximum(tree, u, v));
}

void free_tree(HeavyLightDecomposition *tree) {
    free(tree->segment_tree.nodes);
    free(tree->positions);
    free(tree->heads);
    free(tree->depths);
    free(tree->parents);
}

// Kończy program, gdy na wejściu nie ma liczby.
static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static Graph read_graph(int n) {
    int *first_edge = create_filled_array(n, NONE);
    Edge *edges = allocate_array(2 * (n - 1), sizeof *edges);
    for (int i = 0; i < 2 * (n - 1); i += 2) {
        int u = read_number();
        int v = read_number();
        edges[i] = (Edge){v, first_edge[u]};
        first_edge[u] = i;
        edges[i + 1] = (Edge){u, first_edge[v]};
        first_edge[v] = i + 1;
    }
    return (Graph){n, first_edge, edges};
}

int main(void) {
    int n = read_number();
    int q = read_number();
    int *values = allocate_array(n, sizeof *values);
    for (int v = 0; v < n; v++) {
        values[v] = read_number();
    }
    Graph graph = read_graph(n);
    HeavyLightDecomposition tree = decompose_tree(&graph, values);
    free(graph.edges);
    free(graph.first_edge);
    free(values);

    for (int i = 0; i < q; i++) {
        int operation = read_number();
        int vertex = read_number();
        if (operation == 0) {
            set_value(&tree, vertex, read_number());
        } else {
            printf("%d\n", get_path_maximum(&tree, vertex, read_number()));
        }
    }
    free_tree(&tree);
    return EXIT_SUCCESS;
}
