// Algorytm Bellmana-Forda: najkrótsze ścieżki z s przy dowolnych wagach.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: UJEMNY CYKL albo odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
#include <limits.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define INF LLONG_MAX
#define NONE (-1)

typedef struct {
    int from;
    int to;
    long long weight;
} Edge;

// Wypełnia odległości i poprzedniki. Zwraca false, gdy wykryje ujemny cykl.
bool bellman_ford(int n, const Edge edges[], int m, int source,
                  long long distances[], int previous[]) {
    for (int v = 0; v < n; v++) {
        distances[v] = INF;
        previous[v] = NONE;
    }
    distances[source] = 0;
    for (int pass = 1; pass <= n; pass++) {
        bool has_changed = false;
        for (int i = 0; i < m; i++) {
            Edge edge = edges[i];
            // INF jest zwykłą liczbą, więc nie wolno dodać do niej wagi.
            if (distances[edge.from] == INF) {
                continue;
            }
            long long candidate = distances[edge.from] + edge.weight;
            if (candidate < distances[edge.to]) {
                distances[edge.to] = candidate;
                previous[edge.to] = edge.from;
                has_changed = true;
            }
        }
        if (!has_changed) {
            return true;
        }
    }
    // Bez ujemnego cyklu przebieg numer n niczego by nie poprawił.
    return false;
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

// Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Kończy program, gdy na wejściu nie ma liczby.
static long long read_number(void) {
    long long number;
    if (scanf("%lld", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static void print_paths(int n, const long long distances[],
                        const int previous[]) {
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
        return;
    }
    int *path = allocate_array(n, sizeof *path);
    int length = restore_path(previous, n - 1, path);
    for (int i = 0; i < length; i++) {
        printf("%d%c", path[i], i + 1 < length ? ' ' : '\n');
    }
    free(path);
}

int main(void) {
    int n = (int)read_number();
    int m = (int)read_number();
    int source = (int)read_number();
    Edge *edges = allocate_array(m, sizeof *edges);
    for (int i = 0; i < m; i++) {
        edges[i].from = (int)read_number();
        edges[i].to = (int)read_number();
        edges[i].weight = read_number();
    }
    long long *distances = allocate_array(n, sizeof *distances);
    int *previous = allocate_array(n, sizeof *previous);

    if (bellman_ford(n, edges, m, source, distances, previous)) {
        print_paths(n, distances, previous);
    } else {
        puts("UJEMNY CYKL");
    }
    free(previous);
    free(distances);
    free(edges);
    return EXIT_SUCCESS;
}
