// Algorytm Stoera-Wagnera: minimalny przekrój grafu nieskierowanego.
// Wejście: n >= 2 i m, a potem m krawędzi u v w o nieujemnych wagach.
// Wyjście: waga przekroju, a pod nią wierzchołki jednej z jego stron.
#include <limits.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define NONE (-1)

// Dwa ostatnio wybrane wierzchołki i waga przekroju fazy.
typedef struct {
    int s;
    int t;
    long long cut_weight;
} Phase;

// Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static Phase run_phase(int n, long long *const weights[], const int groups[]) {
    long long *attachments = allocate_array(n, sizeof *attachments);
    bool *is_selected = allocate_array(n, sizeof *is_selected);
    Phase phase = {NONE, NONE, 0};
    while (true) {
        int u = NONE;
        for (int v = 0; v < n; v++) {
            if (groups[v] == v && !is_selected[v] &&
                (u == NONE || attachments[v] > attachments[u])) {
                u = v;
            }
        }
        if (u == NONE) {
            break;
        }
        is_selected[u] = true;
        phase = (Phase){phase.t, u, attachments[u]};
        for (int v = 0; v < n; v++) {
            attachments[v] += weights[u][v];
        }
    }
    free(is_selected);
    free(attachments);
    return phase;
}

// Zwraca wagę przekroju i zaznacza w side jego stronę. Zmienia macierz wag.
long long stoer_wagner(int n, long long *weights[], bool side[]) {
    // groups[v] to wierzchołek, w którego skład wchodzi teraz v.
    int *groups = allocate_array(n, sizeof *groups);
    for (int v = 0; v < n; v++) {
        groups[v] = v;
    }
    long long best_weight = LLONG_MAX;
    for (int group_count = n; group_count > 1; group_count--) {
        Phase phase = run_phase(n, weights, groups);
        if (phase.cut_weight < best_weight) {
            best_weight = phase.cut_weight;
            for (int v = 0; v < n; v++) {
                side[v] = groups[v] == phase.t;
            }
        }
        // Lżejszy przekrój nie rozdziela s i t, więc wolno je skleić.
        for (int v = 0; v < n; v++) {
            if (groups[v] == phase.t) {
                groups[v] = phase.s;
            } else if (groups[v] == v) {
                weights[phase.s][v] += weights[phase.t][v];
                weights[v][phase.s] = weights[phase.s][v];
            }
        }
    }
    free(groups);
    return best_weight;
}

// Kończy program, gdy na wejściu nie ma liczby.
static long long read_number(void) {
    long long number;
    if (scanf("%lld", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    int n = (int)read_number();
    int m = (int)read_number();
    long long **weights = allocate_array(n, sizeof *weights);
    for (int v = 0; v < n; v++) {
        weights[v] = allocate_array(n, sizeof *weights[v]);
    }
    for (int i = 0; i < m; i++) {
        int u = (int)read_number();
        int v = (int)read_number();
        long long weight = read_number();
        weights[u][v] += weight;
        weights[v][u] += weight;
    }
    bool *side = allocate_array(n, sizeof *side);

    printf("%lld\n", stoer_wagner(n, weights, side));
    const char *separator = "";
    for (int v = 0; v < n; v++) {
        if (side[v]) {
            printf("%s%d", separator, v);
            separator = " ";
        }
    }
    putchar('\n');
    free(side);
    for (int v = 0; v < n; v++) {
        free(weights[v]);
    }
    free(weights);
    return EXIT_SUCCESS;
}
