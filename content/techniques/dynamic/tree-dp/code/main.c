// Programowanie dynamiczne na drzewie: zbiór niezależny o największej wadze.
// Wejście: n (co najmniej 1), wagi n wierzchołków i n - 1 krawędzi u v.
// Wyjście: największa suma wag, a pod nią wybrane wierzchołki, rosnąco.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define ROOT 0
#define NO_PARENT (-1)

// Węzeł listy sąsiedztwa.
typedef struct Edge {
    int target;
    const struct Edge *next;
} Edge;

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static long long get_maximum(long long a, long long b) {
    return a > b ? a : b;
}

// Zapisuje kolejność przeszukiwania wszerz i rodziców wierzchołków.
static void root_tree(const Edge *neighbors[], int order[], int parents[]) {
    order[0] = ROOT;
    parents[ROOT] = NO_PARENT;
    int count = 1;
    for (int i = 0; i < count; i++) {
        int v = order[i];
        for (const Edge *edge = neighbors[v]; edge != NULL; edge = edge->next) {
            if (edge->target != parents[v]) {
                parents[edge->target] = v;
                order[count++] = edge->target;
            }
        }
    }
}

// Zwraca wagę najcięższego zbioru niezależnego i zaznacza go w selected.
long long find_independent_set(const Edge *neighbors[], const int weights[],
                               int n, bool selected[]) {
    int *order = allocate_array(n, sizeof *order);
    int *parents = allocate_array(n, sizeof *parents);
    long long *with_vertex = allocate_array(n, sizeof *with_vertex);
    long long *without_vertex = allocate_array(n, sizeof *without_vertex);
    root_tree(neighbors, order, parents);
    for (int v = 0; v < n; v++) {
        with_vertex[v] = weights[v];
    }
    // Od liści: gdy u dolicza się do rodzica, ma już sumy swoich dzieci.
    for (int i = n - 1; i > 0; i--) {
        int u = order[i];
        int v = parents[u];
        with_vertex[v] += without_vertex[u];
        without_vertex[v] += get_maximum(with_vertex[u], without_vertex[u]);
    }

    // Od korzenia: wybór ma tylko dziecko pominiętego rodzica.
    for (int i = 0; i < n; i++) {
        int u = order[i];
        bool is_allowed = u == ROOT || !selected[parents[u]];
        selected[u] = is_allowed && with_vertex[u] > without_vertex[u];
    }
    long long weight = get_maximum(with_vertex[ROOT], without_vertex[ROOT]);

    free(without_vertex);
    free(with_vertex);
    free(parents);
    free(order);
    return weight;
}

// Kończy program, gdy na wejściu nie ma liczby.
static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    int n = read_number();
    int *weights = allocate_array(n, sizeof *weights);
    for (int v = 0; v < n; v++) {
        weights[v] = read_number();
    }
    const Edge **neighbors = allocate_array(n, sizeof *neighbors);
    Edge *edges = allocate_array(2 * (n - 1), sizeof *edges);
    for (int i = 0; i < n - 1; i++) {
        int u = read_number();
        int v = read_number();
        edges[2 * i] = (Edge){v, neighbors[u]};
        neighbors[u] = &edges[2 * i];
        edges[2 * i + 1] = (Edge){u, neighbors[v]};
        neighbors[v] = &edges[2 * i + 1];
    }
    bool *selected = allocate_array(n, sizeof *selected);

    printf("%lld\n", find_independent_set(neighbors, weights, n, selected));
    const char *separator = "";
    for (int v = 0; v < n; v++) {
        if (selected[v]) {
            printf("%s%d", separator, v);
            separator = " ";
        }
    }
    putchar('\n');

    free(selected);
    free(edges);
    free(neighbors);
    free(weights);
    return EXIT_SUCCESS;
}
