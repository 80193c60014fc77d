// Algorytm Brona-Kerboscha z wierzchołkiem osiowym: kliki maksymalne.
// Wejście: n (do 64) i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: każda klika maksymalna w osobnym wierszu.
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>

#define MAX_VERTICES 64

// Bit v mówi, czy wierzchołek v należy do zbioru.
typedef uint64_t VertexSet;
typedef void (*CliqueHandler)(VertexSet clique);

typedef struct {
    int n;
    VertexSet neighbors[MAX_VERTICES];
} Graph;

static VertexSet get_bit(int v) {
    return (VertexSet)1 << v;
}

static int count_vertices(VertexSet set) {
    int count = 0;
    while (set != 0) {
        set &= set - 1; // Zeruje najmłodszy ustawiony bit.
        count++;
    }
    return count;
}

static int choose_pivot(const Graph *graph, VertexSet candidates,
                        VertexSet excluded) {
    int pivot = -1;
    int best_count = -1;
    for (int u = 0; u < graph->n; u++) {
        if ((candidates | excluded) & get_bit(u)) {
            int count = count_vertices(candidates & graph->neighbors[u]);
            if (count > best_count) {
                best_count = count;
                pivot = u;
            }
        }
    }
    return pivot;
}

static void extend_clique(const Graph *graph, VertexSet clique,
                          VertexSet candidates, VertexSet excluded,
                          CliqueHandler report_clique) {
    if (candidates == 0 && excluded == 0) {
        report_clique(clique);
        return;
    }
    // Dokładając samych sąsiadów osi, nie dostaniemy kliki maksymalnej.
    int pivot = choose_pivot(graph, candidates, excluded);
    VertexSet branches = candidates & ~graph->neighbors[pivot];
    for (int v = 0; v < graph->n; v++) {
        if (branches & get_bit(v)) {
            VertexSet neighbors = graph->neighbors[v];
            extend_clique(graph, clique | get_bit(v), candidates & neighbors,
                          excluded & neighbors, report_clique);
            candidates &= ~get_bit(v);
            excluded |= get_bit(v);
        }
    }
}

// Wywołuje report_clique raz dla każdej kliki maksymalnej.
void bron_kerbosch(const Graph *graph, CliqueHandler report_clique) {
    VertexSet vertices = 0;
    for (int v = 0; v < graph->n; v++) {
        vertices |= get_bit(v);
    }
    extend_clique(graph, 0, vertices, 0, report_clique);
}

static void print_clique(VertexSet clique) {
    const char *separator = "";
    for (int v = 0; v < MAX_VERTICES; v++) {
        if (clique & get_bit(v)) {
            printf("%s%d", separator, v);
            separator = " ";
        }
    }
    putchar('\n');
}

int main(void) {
    Graph graph = {0};
    int m;
    if (scanf("%d %d", &graph.n, &m) != 2 || graph.n > MAX_VERTICES) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < m; i++) {
        int u, v;
        if (scanf("%d %d", &u, &v) != 2) {
            return EXIT_FAILURE;
        }
        // Algorytm wymaga grafu bez pętli.
        if (u != v) {
            graph.neighbors[u] |= get_bit(v);
            graph.neighbors[v] |= get_bit(u);
        }
    }

    bron_kerbosch(&graph, print_clique);
    return EXIT_SUCCESS;
}
