// Eliminacja Gaussa: rozwiązuje układ n równań liniowych z n niewiadomymi.
// Wejście: n, potem n wierszy: współczynniki i wyraz wolny równania.
// Wyjście: niewiadome, BRAK (układ sprzeczny) albo INF (nieoznaczony).
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
static const double EPSILON = 1e-11;

// Próg zera każdej kolumny, proporcjonalny do jej największego modułu.
void compute_tolerances(int n, double a[n][n + 1], double tolerances[n + 1]) {
    for (int j = 0; j <= n; j++) {
        double largest = 0.0;
        for (int i = 0; i < n; i++) {
            if (fabs(a[i][j]) > largest) {
                largest = fabs(a[i][j]);
            }
        }
        tolerances[j] = EPSILON * largest;
    }
}

// Sprowadza macierz do postaci schodkowej i zwraca rząd jej lewej części.
int gaussian_elimination(int n, double a[n][n + 1], const double tolerances[]) {
    int rank = 0;
    for (int k = 0; k < n; k++) {
        // Największy element główny daje mnożniki o module najwyżej 1.
        int pivot_row = rank;
        for (int i = rank + 1; i < n; i++) {
            if (fabs(a[i][k]) > fabs(a[pivot_row][k])) {
                pivot_row = i;
            }
        }
        if (fabs(a[pivot_row][k]) <= tolerances[k]) {
            continue;
        }
        for (int j = k; j <= n; j++) {
            double value = a[rank][j];
            a[rank][j] = a[pivot_row][j];
            a[pivot_row][j] = value;
        }
        for (int i = rank + 1; i < n; i++) {
            double multiplier = a[i][k] / a[rank][k];
            for (int j = k; j <= n; j++) {
                a[i][j] -= multiplier * a[rank][j];
            }
        }
        rank++;
    }
    return rank;
}

// Wymaga postaci schodkowej o rzędzie n.
void substitute_back(int n, double a[n][n + 1], double x[n]) {
    for (int i = n - 1; i >= 0; i--) {
        x[i] = a[i][n];
        for (int j = i + 1; j < n; j++) {
            x[i] -= a[i][j] * x[j];
        }
        x[i] /= a[i][i];
    }
}

// Wiersze bez elementu głównego to równania postaci 0 = c.
bool is_consistent(int n, double a[n][n + 1], int rank, double tolerance) {
    for (int i = rank; i < n; i++) {
        if (fabs(a[i][n]) > tolerance) {
            return false;
        }
    }
    return true;
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 1) {
        return EXIT_FAILURE;
    }
    double (*a)[n + 1] = malloc(n * sizeof *a);
    double *x = malloc(n * sizeof *x);
    if (a == NULL || x == NULL) {
        exit(EXIT_FAILURE);
    }
    for (int i = 0; i < n; i++) {
        for (int j = 0; j <= n; j++) {
            if (scanf("%lf", &a[i][j]) != 1) {
                exit(EXIT_FAILURE);
            }
        }
    }
    double tolerances[n + 1];
    compute_tolerances(n, a, tolerances);
    int rank = gaussian_elimination(n, a, tolerances);
    if (rank < n) {
        puts(is_consistent(n, a, rank, tolerances[n]) ? "INF" : "BRAK");
    } else {
        substitute_back(n, a, x);
        for (int i = 0; i < n; i++) {
            printf("%.6f%c", x[i], i + 1 < n ? ' ' : '\n');
        }
    }
    free(a);
    free(x);
    return EXIT_SUCCESS;
}
