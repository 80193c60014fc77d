// Dekompozycja centroidowa: odległość do najbliższego zaznaczonego wierzchołka.
// Wejście: n i q, n - 1 krawędzi, potem operacje 0 v (zaznacz), 1 v (zapytaj).
// Wyjście: rodzice w drzewie centroidów, a pod nimi odległości (lub INF).
#include <limits.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Połowa zakresu, żeby dodanie odległości nie groziło przepełnieniem.
#define INF (INT_MAX / 2)
#define NONE (-1)
#define MARK 0
// Każdy poziom połowi obszar, więc tyle wystarczy dla n < 2^31.
#define MAX_LEVELS 31

typedef struct {
    int target;
    int next; // Następna krawędź z tego samego wierzchołka albo NONE.
} Edge;

typedef struct {
    int vertex_count;
    int *first_edge; // Początki list sąsiedztwa w tablicy edges.
    Edge *edges;
} Tree;

typedef struct {
    int parent;
    int level;
    int nearest; // Odległość od najbliższego zaznaczenia w swoim obszarze.
    int distances[MAX_LEVELS]; // Odległości od przodków z kolejnych poziomów.
    bool removed;
} CentroidNode;

typedef struct {
    int vertex;
    int parent_index; // Pozycja poprzednika w tablicy odwiedzin.
    int distance;
    int size;
} Visit;

// Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Przeszukuje obszar wszerz, wypełnia visits i zwraca liczbę wierzchołków.
static int traverse_component(const Tree *tree, const CentroidNode nodes[],
                              int start, Visit visits[]) {
    int count = 0;
    // Start jest własnym poprzednikiem.
    visits[count++] = (Visit){start, 0, 0, 1};
    for (int i = 0; i < count; i++) {
        int u = visits[i].vertex;
        int previous = visits[visits[i].parent_index].vertex;
        for (int e = tree->first_edge[u]; e != NONE; e = tree->edges[e].next) {
            int v = tree->edges[e].target;
            if (v != previous && !nodes[v].removed) {
                visits[count++] = (Visit){v, i, visits[i].distance + 1, 1};
            }
        }
    }
    return count;
}

// Idąc od liści, szukamy pierwszego poddrzewa większego niż pół obszaru.
static int find_centroid(Visit visits[], int count) {
    int i = count - 1;
    while (visits[i].size <= count / 2) {
        visits[visits[i].parent_index].size += visits[i].size;
        i--;
    }
    return visits[i].vertex;
}

// Wszystkie wywołania korzystają z jednej tablicy roboczej visits.
static void decompose_component(const Tree *tree, CentroidNode nodes[],
                                int start, int parent, Visit visits[]) {
    int count = traverse_component(tree, nodes, start, visits);
    int c = find_centroid(visits, count);
    int level = parent == NONE ? 0 : nodes[parent].level + 1;
    traverse_component(tree, nodes, c, visits);
    for (int i = 0; i < count; i++) {
        nodes[visits[i].vertex].distances[level] = visits[i].distance;
    }
    nodes[c].parent = parent;
    nodes[c].level = level;
    nodes[c].nearest = INF;
    nodes[c].removed = true;
    for (int e = tree->first_edge[c]; e != NONE; e = tree->edges[e].next) {
        int v = tree->edges[e].target;
        if (!nodes[v].removed) {
            decompose_component(tree, nodes, v, c, visits);
        }
    }
}

// Zwróconą tablicę trzeba zwolnić funkcją free.
CentroidNode *build_centroid_decomposition(const Tree *tree) {
    CentroidNode *nodes = allocate_array(tree->vertex_count, sizeof *nodes);
    Visit *visits = allocate_array(tree->vertex_count, sizeof *visits);
    decompose_component(tree, nodes, 0, NONE, visits);
    free(visits);
    return nodes;
}

void mark_vertex(CentroidNode nodes[], int v) {
    for (int c = v; c != NONE; c = nodes[c].parent) {
        int distance = nodes[v].distances[nodes[c].level];
        if (distance < nodes[c].nearest) {
            nodes[c].nearest = distance;
        }
    }
}

int find_nearest_distance(const CentroidNode nodes[], int v) {
    int best = INF;
    for (int c = v; c != NONE; c = nodes[c].parent) {
        int candidate = nodes[v].distances[nodes[c].level] + nodes[c].nearest;
        if (candidate < best) {
            best = candidate;
        }
    }
    return best;
}

// Kończy program, gdy na wejściu nie ma liczby.
static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static Tree read_tree(int n) {
    int *first_edge = allocate_array(n, sizeof *first_edge);
    Edge *edges = allocate_array(2 * (n - 1), sizeof *edges);
    for (int v = 0; v < n; v++) {
        first_edge[v] = NONE;
    }
    int edge_count = 0;
    for (int i = 0; i < n - 1; i++) {
        int u = read_number();
        int v = read_number();
        edges[edge_count] = (Edge){v, first_edge[u]};
        first_edge[u] = edge_count++;
        edges[edge_count] = (Edge){u, first_edge[v]};
        first_edge[v] = edge_count++;
    }
    return (Tree){n, first_edge, edges};
}

int main(void) {
    int n = read_number();
    int q = read_number();
    Tree tree = read_tree(n);

    CentroidNode *nodes = build_centroid_decomposition(&tree);

    for (int v = 0; v < n; v++) {
        printf("%d%c", nodes[v].parent, v + 1 < n ? ' ' : '\n');
    }
    for (int i = 0; i < q; i++) {
        int operation = read_number();
        int v = read_number();
        if (operation == MARK) {
            mark_vertex(nodes, v);
            continue;
        }
        int distance = find_nearest_distance(nodes, v);
        if (distance == INF) {
            puts("INF");
        } else {
            printf("%d\n", distance);
        }
    }
    free(nodes);
    free(tree.edges);
    free(tree.first_edge);
    return EXIT_SUCCESS;
}
