// Średnica i centrum drzewa: dwa przeszukiwania wszerz.
// Wejście: n, a potem n - 1 krawędzi u v.
// Wyjście: w trzech wierszach średnica, najdłuższa ścieżka i centrum.
#include <stdio.h>
#include <stdlib.h>

#define NONE (-1)

typedef struct {
    int target;
    int next; // Następna krawędź z tego samego wierzchołka albo NONE.
} Edge;

typedef struct {
    int vertex_count;
    int *first_edge; // Początki list sąsiedztwa w tablicy edges.
    Edge *edges;
} Tree;

// Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Zwraca wierzchołek najdalszy od source i wypełnia tablicę poprzedników.
static int find_farthest(const Tree *tree, int source, int previous[]) {
    int *queue = allocate_array(tree->vertex_count, sizeof *queue);
    int tail = 0;
    queue[tail++] = source;
    previous[source] = NONE;
    for (int head = 0; head < tail; head++) {
        int u = queue[head];
        for (int i = tree->first_edge[u]; i != NONE; i = tree->edges[i].next) {
            int v = tree->edges[i].target;
            // W drzewie jedynym odwiedzonym już sąsiadem jest poprzednik.
            if (v != previous[u]) {
                previous[v] = u;
                queue[tail++] = v;
            }
        }
    }
    // Kolejka wydaje wierzchołki według odległości: ostatni jest najdalszy.
    int farthest = queue[tail - 1];
    free(queue);
    return farthest;
}

// Zapisuje w path najdłuższą ścieżkę. Zwraca liczbę jej wierzchołków.
int find_diameter_path(const Tree *tree, int path[]) {
    int *previous = allocate_array(tree->vertex_count, sizeof *previous);
    // Wierzchołek najdalszy od dowolnego startu kończy najdłuższą ścieżkę.
    int a = find_farthest(tree, 0, previous);
    int b = find_farthest(tree, a, previous);
    int length = 0;
    for (int v = b; v != NONE; v = previous[v]) {
        path[length++] = v;
    }
    free(previous);
    return length;
}

// Zapisuje w center jeden albo dwa wierzchołki i zwraca ich liczbę.
int find_center(const int diameter_path[], int length, int center[2]) {
    int count = 0;
    for (int i = (length - 1) / 2; i <= length / 2; i++) {
        center[count++] = diameter_path[i];
    }
    return count;
}

// Kończy program, gdy na wejściu nie ma liczby.
static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static Tree read_tree(void) {
    int n = read_number();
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

static void print_vertices(const int vertices[], int count) {
    for (int i = 0; i < count; i++) {
        printf("%d%c", vertices[i], i + 1 < count ? ' ' : '\n');
    }
}

int main(void) {
    Tree tree = read_tree();
    int *path = allocate_array(tree.vertex_count, sizeof *path);
    int center[2];

    int length = find_diameter_path(&tree, path);
    int center_size = find_center(path, length, center);

    printf("%d\n", length - 1);
    print_vertices(path, length);
    print_vertices(center, center_size);
    free(path);
    free(tree.edges);
    free(tree.first_edge);
    return EXIT_SUCCESS;
}
