// Algorytm Kruskala: minimalne drzewo rozpinające z posortowanych krawędzi.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int u;
    int v;
    int weight;
} Edge;

// Element lasu zbiorów rozłącznych.
typedef struct {
    int parent;
    int size;
} SetNode;

// Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Łączenie według rozmiaru ogranicza głębokość rekurencji do log n.
static int find_root(SetNode sets[], int v) {
    if (sets[v].parent != v) {
        sets[v].parent = find_root(sets, sets[v].parent);
    }
    return sets[v].parent;
}

// Zwraca false, gdy u i v już były w jednym zbiorze.
static bool unite_sets(SetNode sets[], int u, int v) {
    int a = find_root(sets, u);
    int b = find_root(sets, v);
    if (a == b) {
        return false;
    }
    if (sets[a].size < sets[b].size) {
        sets[a].parent = b;
        sets[b].size += sets[a].size;
    } else {
        sets[b].parent = a;
        sets[a].size += sets[b].size;
    }
    return true;
}

static int compare_weights(const void *left, const void *right) {
    const Edge *a = left;
    const Edge *b = right;
    return (a->weight > b->weight) - (a->weight < b->weight);
}

// Sortuje edges, zapisuje przyjęte krawędzie w tree i zwraca ich liczbę.
// Dla grafu niespójnego powstaje las, czyli mniej niż n - 1 krawędzi.
int kruskal(int n, Edge edges[], int m, Edge tree[]) {
    if (m > 0) {
        qsort(edges, (size_t)m, sizeof *edges, compare_weights);
    }
    SetNode *sets = allocate_array(n, sizeof *sets);
    for (int v = 0; v < n; v++) {
        sets[v] = (SetNode){.parent = v, .size = 1};
    }
    int tree_size = 0;
    for (int i = 0; i < m && tree_size < n - 1; i++) {
        // Krawędź wewnątrz jednego zbioru zamknęłaby cykl.
        if (unite_sets(sets, edges[i].u, edges[i].v)) {
            tree[tree_size++] = edges[i];
        }
    }
    free(sets);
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

static void print_tree(const Edge tree[], int tree_size) {
    long long total_weight = 0;
    for (int i = 0; i < tree_size; i++) {
        total_weight += tree[i].weight;
    }
    printf("%lld\n", total_weight);
    for (int i = 0; i < tree_size; i++) {
        printf("%d %d %d\n", tree[i].u, tree[i].v, tree[i].weight);
    }
}

int main(void) {
    int n = read_number();
    int m = read_number();
    Edge *edges = allocate_array(m, sizeof *edges);
    for (int i = 0; i < m; i++) {
        edges[i].u = read_number();
        edges[i].v = read_number();
        edges[i].weight = read_number();
    }
    Edge *tree = allocate_array(n - 1, sizeof *tree);

    int tree_size = kruskal(n, edges, m, tree);

    if (tree_size < n - 1) {
        puts("BRAK");
    } else {
        print_tree(tree, tree_size);
    }
    free(tree);
    free(edges);
    return EXIT_SUCCESS;
}
