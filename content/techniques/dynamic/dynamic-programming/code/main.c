// Programowanie dynamiczne: najtańsza trasa po planszy, w prawo i w dół.
// Wejście: n i m, a potem n wierszy po m kosztów.
// Wyjście: koszt trasy, a pod nim jej kroki (D: w dół, P: w prawo).
#include <stdio.h>
#include <stdlib.h>

// Wpisuje do totals koszt najtańszego dojścia do każdego pola.
// W obu tablicach pole (i, j) ma indeks i * m + j.
void compute_cheapest_totals(const int costs[], int n, int m,
                             long long totals[]) {
    // Idziemy wierszami, więc górny i lewy sąsiad mają już swoje wyniki.
    for (int i = 0; i < n; i++) {
        for (int j = 0; j < m; j++) {
            int cell = i * m + j;
            totals[cell] = costs[cell];
            if (i > 0 && j > 0) {
                long long above = totals[cell - m];
                long long left = totals[cell - 1];
                totals[cell] += above < left ? above : left;
            } else if (i > 0) {
                totals[cell] += totals[cell - m];
            } else if (j > 0) {
                totals[cell] += totals[cell - 1];
            }
        }
    }
}

// Bufor route musi pomieścić n + m - 1 znaków, razem z kończącym zerem.
void restore_route(const long long totals[], int n, int m, char route[]) {
    int i = n - 1;
    int j = m - 1;
    route[i + j] = '\0';
    // Cofamy się z mety, zawsze do sąsiada o tańszym dojściu.
    while (i > 0 || j > 0) {
        int cell = i * m + j;
        if (j == 0 || (i > 0 && totals[cell - m] <= totals[cell - 1])) {
            route[i + j - 1] = 'D';
            i--;
        } else {
            route[i + j - 1] = 'P';
            j--;
        }
    }
}

// Kończy program, gdy zabraknie pamięci.
static void *allocate_array(size_t count, size_t item_size) {
    void *array = calloc(count, item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

int main(void) {
    int n, m;
    if (scanf("%d %d", &n, &m) != 2 || n < 1 || m < 1) {
        return EXIT_FAILURE;
    }
    int *costs = allocate_array(n * m, sizeof *costs);
    for (int cell = 0; cell < n * m; cell++) {
        if (scanf("%d", &costs[cell]) != 1) {
            free(costs);
            return EXIT_FAILURE;
        }
    }
    long long *totals = allocate_array(n * m, sizeof *totals);
    char *route = allocate_array(n + m - 1, sizeof *route);

    compute_cheapest_totals(costs, n, m, totals);
    restore_route(totals, n, m, route);

    printf("%lld\n%s\n", totals[n * m - 1], route);
    free(route);
    free(totals);
    free(costs);
    return EXIT_SUCCESS;
}
