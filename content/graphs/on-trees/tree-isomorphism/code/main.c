// Izomorfizm drzew: sprawdza, czy dwa drzewa bez korzeni mają ten sam kształt.
// Wejście: q, a potem q par drzew; każde drzewo to n oraz n - 1 krawędzi.
// Wyjście: TAK albo NIE dla każdej pary.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define NONE (-1)
#define HASH_BASE 1000003

typedef struct {
    int target;
    int next; // Następna krawędź z tego samego wierzchołka albo NONE.
} Edge;

typedef struct {
    int vertex_count;
    int *first_edge; // Początki list sąsiedztwa w tablicy edges.
    Edge *edges;
} Tree;

typedef struct Shape {
    struct Shape *next; // Następny wpis w tym samym kubełku.
    int label;
    int child_count;
    int child_labels[];
} Shape;

// Tablica haszująca: posortowanym etykietom dzieci przypisuje etykietę rodzica.
typedef struct {
    Shape **buckets;
    int bucket_count;
    int size;
} ShapeTable;

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static int compare_labels(const void *left, const void *right) {
    int a = *(const int *)left;
    int b = *(const int *)right;
    return (a > b) - (a < b);
}

static int label_shape(int child_labels[], int count, ShapeTable *shapes) {
    qsort(child_labels, (size_t)count, sizeof(int), compare_labels);
    size_t key_size = (size_t)count * sizeof(int);
    size_t hash = 1;
    for (int i = 0; i < count; i++) {
        hash = hash * HASH_BASE + (size_t)child_labels[i];
    }
    Shape **bucket = &shapes->buckets[hash % (size_t)shapes->bucket_count];
    for (const Shape *shape = *bucket; shape != NULL; shape = shape->next) {
        if (shape->child_count == count &&
            memcmp(shape->child_labels, child_labels, key_size) == 0) {
            return shape->label;
        }
    }
    Shape *shape = allocate_array(1, sizeof *shape + key_size);
    shape->next = *bucket;
    shape->label = shapes->size++;
    shape->child_count = count;
    memcpy(shape->child_labels, child_labels, key_size);
    *bucket = shape;
    return shape->label;
}

static void free_shapes(ShapeTable *shapes) {
    for (int i = 0; i < shapes->bucket_count; i++) {
        Shape *shape = shapes->buckets[i];
        while (shape != NULL) {
            Shape *next = shape->next;
            free(shape);
            shape = next;
        }
    }
    free(shapes->buckets);
}

static int count_neighbors(const Tree *tree, int u) {
    int count = 0;
    for (int e = tree->first_edge[u]; e != NONE; e = tree->edges[e].next) {
        count++;
    }
    return count;
}

static int label_subtree(const Tree *tree, int u, const int labels[],
                         ShapeTable *shapes) {
    // Dodatkowa komórka sprawia, że tablica nigdy nie ma rozmiaru 0.
    int capacity = count_neighbors(tree, u) + 1;
    int *child_labels = allocate_array(capacity, sizeof *child_labels);
    int count = 0;
    for (int e = tree->first_edge[u]; e != NONE; e = tree->edges[e].next) {
        int v = tree->edges[e].target;
        // Dzieci to sąsiedzi usunięci wcześniej: tylko oni mają etykiety.
        if (labels[v] != NONE) {
            child_labels[count++] = labels[v];
        }
    }
    int label = label_shape(child_labels, count, shapes);
    free(child_labels);
    return label;
}

static int label_tree(const Tree *tree, ShapeTable *shapes) {
    int n = tree->vertex_count;
    const Edge *edges = tree->edges;
    int *degrees = allocate_array(n, sizeof *degrees);
    int *labels = allocate_array(n, sizeof *labels);
    int *leaves = allocate_array(n, sizeof *leaves);
    int head = 0;
    int tail = 0;
    for (int v = 0; v < n; v++) {
        degrees[v] = count_neighbors(tree, v);
        labels[v] = NONE;
        if (degrees[v] <= 1) {
            leaves[tail++] = v;
        }
    }
    // Tablica leaves jest kolejką, a head liczbą usuniętych wierzchołków.
    while (n - head > 2) {
        int round_end = tail;
        while (head < round_end) {
            int leaf = leaves[head++];
            labels[leaf] = label_subtree(tree, leaf, labels, shapes);
            for (int e = tree->first_edge[leaf]; e != NONE; e = edges[e].next) {
                int v = edges[e].target;
                degrees[v]--;
                if (degrees[v] == 1) {
                    leaves[tail++] = v;
                }
            }
        }
    }
    // Zostało centrum. Jego wierzchołki są dziećmi sztucznego korzenia.
    int center_labels[2];
    int center_size = n - head;
    for (int i = 0; i < center_size; i++) {
        int v = leaves[head + i];
        center_labels[i] = label_subtree(tree, v, labels, shapes);
    }
    free(leaves);
    free(labels);
    free(degrees);
    return label_shape(center_labels, center_size, shapes);
}

bool are_isomorphic(const Tree *first, const Tree *second) {
    // Etykiety wolno porównywać tylko wtedy, gdy pochodzą z jednego słownika.
    int bucket_count = 2 * (first->vertex_count + second->vertex_count) + 1;
    Shape **buckets = allocate_array(bucket_count, sizeof *buckets);
    ShapeTable shapes = {buckets, bucket_count, 0};
    int first_label = label_tree(first, &shapes);
    int second_label = label_tree(second, &shapes);
    free_shapes(&shapes);
    return first_label == second_label;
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

static void free_tree(Tree *tree) {
    free(tree->edges);
    free(tree->first_edge);
}

int main(void) {
    int q = read_number();
    for (int i = 0; i < q; i++) {
        Tree first = read_tree();
        Tree second = read_tree();
        puts(are_isomorphic(&first, &second) ? "TAK" : "NIE");
        free_tree(&second);
        free_tree(&first);
    }
    return EXIT_SUCCESS;
}
