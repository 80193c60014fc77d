// Algorytm Floyda-Warshalla: najkrótsze ścieżki między wszystkimi parami.
// Wejście: n i m, a potem m krawędzi skierowanych u v w.
// Wyjście: UJEMNY CYKL albo macierz odległości i ścieżka z 0 do n - 1.
#include <limits.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define INF LLONG_MAX

// Zamienia w miejscu macierz wag na macierz odległości i wypełnia następniki.
// Zwraca false, gdy graf ma ujemny cykl.
bool floyd_warshall(int n, long long distances[n][n], int successors[n][n]) {
    // Na ścieżce o jednej krawędzi następnikiem jest sam cel.
    for (int i = 0; i < n; i++) {
        for (int j = 0; j < n; j++) {
            successors[i][j] = j;
        }
    }
    for (int k = 0; k < n; k++) {
        // Znamy już najlepsze ścieżki przez wierzchołki mniejsze niż k.
        if (distances[k][k] < 0) {
            return false;
        }
        for (int i = 0; i < n; i++) {
            for (int j = 0; j < n; j++) {
                if (distances[i][k] == INF || distances[k][j] == INF) {
                    continue;
                }
                long long candidate = distances[i][k] + distances[k][j];
                if (candidate < distances[i][j]) {
                    distances[i][j] = candidate;
                    successors[i][j] = successors[i][k];
                }
            }
        }
    }
    return true;
}

// Cel musi być osiągalny ze źródła.
static void print_path(int n, int successors[n][n], int source, int target) {
    for (int v = source; v != target; v = successors[v][target]) {
        printf("%d ", v);
    }
    printf("%d\n", target);
}

static void print_distances(int n, long long distances[n][n]) {
    for (int i = 0; i < n; i++) {
        for (int j = 0; j < n; j++) {
            if (distances[i][j] == INF) {
                printf("INF");
            } else {
                printf("%lld", distances[i][j]);
            }
            putchar(j + 1 < n ? ' ' : '\n');
        }
    }
}

// Kończy program, gdy na wejściu nie ma liczby.
static long long read_number(void) {
    long long number;
    if (scanf("%lld", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static void read_weights(int n, int m, long long weights[n][n]) {
    for (int i = 0; i < n; i++) {
        for (int j = 0; j < n; j++) {
            weights[i][j] = i == j ? 0 : INF;
        }
    }
    for (int i = 0; i < m; i++) {
        int u = (int)read_number();
        int v = (int)read_number();
        long long weight = read_number();
        if (weight < weights[u][v]) {
            weights[u][v] = weight;
        }
    }
}

int main(void) {
    int n = (int)read_number();
    int m = (int)read_number();
    long long (*distances)[n] = calloc((size_t)n, sizeof(long long[n]));
    int (*successors)[n] = calloc((size_t)n, sizeof(int[n]));
    if (distances == NULL || successors == NULL) {
        free(successors);
        free(distances);
        return EXIT_FAILURE;
    }
    read_weights(n, m, distances);

    if (floyd_warshall(n, distances, successors)) {
        print_distances(n, distances);
        if (distances[0][n - 1] == INF) {
            puts("BRAK");
        } else {
            print_path(n, successors, 0, n - 1);
        }
    } else {
        puts("UJEMNY CYKL");
    }
    free(successors);
    free(distances);
    return EXIT_SUCCESS;
}
