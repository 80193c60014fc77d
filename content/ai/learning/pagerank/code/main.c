// PageRank: wyznacza rangi stron metodą potęgową.
// Wejście: n, m, współczynnik tłumienia d < 1, a potem m linków u v.
// Wyjście: rangi kolejnych stron w jednym wierszu.
#include <math.h>
#include <stdio.h>
#include <stdlib.h>

#define TOLERANCE 1e-10

typedef struct {
    int source;
    int target;
} Link;

static void *allocate_array(size_t length, size_t item_size) {
    void *array = calloc(length, item_size);
    if (array == NULL && length > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Zwróconą tablicę n rang zwalnia wywołujący.
double *page_rank(int n, const Link *links, int m, double damping) {
    int *out_degrees = allocate_array(n, sizeof *out_degrees);
    double *ranks = allocate_array(n, sizeof *ranks);
    double *next_ranks = allocate_array(n, sizeof *next_ranks);
    for (int i = 0; i < m; i++) {
        out_degrees[links[i].source]++;
    }
    for (int v = 0; v < n; v++) {
        ranks[v] = 1.0 / n;
    }
    // Zmiana maleje geometrycznie, więc dla d < 1 pętla się skończy.
    double change;
    do {
        // Strony bez linków dzielą swoją rangę między wszystkie strony.
        double dangling_rank = 0;
        for (int u = 0; u < n; u++) {
            if (out_degrees[u] == 0) {
                dangling_rank += ranks[u];
            }
        }
        for (int v = 0; v < n; v++) {
            next_ranks[v] = (1 - damping + damping * dangling_rank) / n;
        }
        for (int i = 0; i < m; i++) {
            int u = links[i].source;
            next_ranks[links[i].target] += damping * ranks[u] / out_degrees[u];
        }
        change = 0;
        for (int v = 0; v < n; v++) {
            change += fabs(next_ranks[v] - ranks[v]);
            ranks[v] = next_ranks[v];
        }
    } while (change >= TOLERANCE);
    free(next_ranks);
    free(out_degrees);
    return ranks;
}

int main(void) {
    int n, m;
    double damping;
    if (scanf("%d %d %lf", &n, &m, &damping) != 3 || n < 1 || m < 0) {
        return EXIT_FAILURE;
    }
    Link *links = allocate_array(m, sizeof *links);
    for (int i = 0; i < m; i++) {
        if (scanf("%d %d", &links[i].source, &links[i].target) != 2) {
            free(links);
            return EXIT_FAILURE;
        }
    }

    double *ranks = page_rank(n, links, m, damping);

    for (int v = 0; v < n; v++) {
        printf("%.6f%c", ranks[v], v + 1 < n ? ' ' : '\n');
    }
    free(ranks);
    free(links);
    return EXIT_SUCCESS;
}
