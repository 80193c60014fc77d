// Problem komiwojażera: dokładny algorytm Helda-Karpa.
// Wejście: n, a potem macierz odległości n na n.
// Wyjście: długość najkrótszej trasy, a pod nią kolejne miasta od 0 do 0.
#include <limits.h>
#include <stdio.h>
#include <stdlib.h>

#define MAX_CITIES 16

// Najkrótsze dokończenie trasy: jego długość i pierwszy przystanek.
typedef struct {
    long long cost;
    int successor;
} Choice;

// Miasto 0 nie należy do żadnego zbioru, więc nie potrzebuje bitu.
static int get_city_bit(int city) {
    return city == 0 ? 0 : 1 << (city - 1);
}

// Zwraca długość trasy, a jej n + 1 miast zapisuje w tour.
long long held_karp(int n, int weights[][MAX_CITIES], int tour[]) {
    int mask_count = 1 << (n - 1);
    typedef Choice ChoiceRow[mask_count];
    // best[u][mask] opisuje przejazd z u przez miasta z maski do 0.
    ChoiceRow *best = malloc(n * sizeof *best);
    if (best == NULL) {
        exit(EXIT_FAILURE);
    }
    for (int u = 0; u < n; u++) {
        best[u][0] = (Choice){weights[u][0], 0};
    }
    // Maska bez jednego miasta jest mniejsza, a więc już policzona.
    for (int mask = 1; mask < mask_count; mask++) {
        for (int u = 0; u < n; u++) {
            if (mask & get_city_bit(u)) {
                continue;
            }
            best[u][mask].cost = LLONG_MAX;
            for (int v = 1; v < n; v++) {
                int bit = get_city_bit(v);
                if (!(mask & bit)) {
                    continue;
                }
                long long cost = weights[u][v] + best[v][mask ^ bit].cost;
                if (cost < best[u][mask].cost) {
                    best[u][mask] = (Choice){cost, v};
                }
            }
        }
    }

    int remaining = mask_count - 1;
    long long total_cost = best[0][remaining].cost;
    tour[0] = 0;
    for (int i = 1; i <= n; i++) {
        tour[i] = best[tour[i - 1]][remaining].successor;
        remaining ^= get_city_bit(tour[i]);
    }
    free(best);
    return total_cost;
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 1 || n > MAX_CITIES) {
        return EXIT_FAILURE;
    }
    int weights[MAX_CITIES][MAX_CITIES];
    for (int u = 0; u < n; u++) {
        for (int v = 0; v < n; v++) {
            if (scanf("%d", &weights[u][v]) != 1) {
                return EXIT_FAILURE;
            }
        }
    }

    int tour[MAX_CITIES + 1];
    printf("%lld\n", held_karp(n, weights, tour));
    for (int i = 0; i <= n; i++) {
        printf("%d%c", tour[i], i < n ? ' ' : '\n');
    }
    return EXIT_SUCCESS;
}
