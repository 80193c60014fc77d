// Mnożenie macierzy: oblicza iloczyn dwóch macierzy liczb całkowitych.
// Wejście: n, m, p, potem wierszami macierze A (n x m) i B (m x p).
// Wyjście: iloczyn AB, n wierszy po p liczb.
#include <stdio.h>
#include <stdlib.h>

// Tablica c nie może być żadnym z czynników.
void multiply_matrices(int n, int m, int p, long long a[n][m],
                       long long b[m][p], long long c[n][p]) {
    for (int i = 0; i < n; i++) {
        for (int j = 0; j < p; j++) {
            // Indeks k biegnie wzdłuż wiersza A i w dół kolumny B.
            long long sum = 0;
            for (int k = 0; k < m; k++) {
                sum += a[i][k] * b[k][j];
            }
            c[i][j] = sum;
        }
    }
}

static void read_matrix(int row_count, int column_count,
                        long long matrix[row_count][column_count]) {
    for (int i = 0; i < row_count; i++) {
        for (int j = 0; j < column_count; j++) {
            if (scanf("%lld", &matrix[i][j]) != 1) {
                exit(EXIT_FAILURE);
            }
        }
    }
}

int main(void) {
    int n;
    int m;
    int p;
    if (scanf("%d %d %d", &n, &m, &p) != 3 || n < 1 || m < 1 || p < 1) {
        return EXIT_FAILURE;
    }
    long long (*a)[m] = malloc(n * sizeof *a);
    long long (*b)[p] = malloc(m * sizeof *b);
    long long (*c)[p] = malloc(n * sizeof *c);
    if (a == NULL || b == NULL || c == NULL) {
        exit(EXIT_FAILURE);
    }
    read_matrix(n, m, a);
    read_matrix(m, p, b);
    multiply_matrices(n, m, p, a, b, c);
    for (int i = 0; i < n; i++) {
        for (int j = 0; j < p; j++) {
            printf("%lld%c", c[i][j], j + 1 < p ? ' ' : '\n');
        }
    }
    free(a);
    free(b);
    free(c);
    return EXIT_SUCCESS;
}
