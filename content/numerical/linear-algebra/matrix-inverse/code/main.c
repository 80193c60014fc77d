// Macierz odwrotna: wyznacza ją metodą Gaussa-Jordana.
// Wejście: n, potem n wierszy po n liczb rzeczywistych.
// Wyjście: wiersze macierzy odwrotnej albo BRAK dla macierzy osobliwej.
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
static const double EPSILON = 1e-11;

// Próg zera każdej kolumny, proporcjonalny do jej największego modułu.
void compute_tolerances(int n, double a[n][2 * n], double tolerances[n]) {
    for (int j = 0; j < n; j++) {
        double largest = 0.0;
        for (int i = 0; i < n; i++) {
            if (fabs(a[i][j]) > largest) {
                largest = fabs(a[i][j]);
            }
        }
        tolerances[j] = EPSILON * largest;
    }
}

// Odwraca lewą połowę tablicy i zostawia wynik w prawej.
// Dla macierzy osobliwej zwraca `false`.
bool invert_matrix(int n, double a[n][2 * n]) {
    for (int i = 0; i < n; i++) {
        for (int j = 0; j < n; j++) {
            a[i][n + j] = i == j ? 1.0 : 0.0;
        }
    }
    double tolerances[n];
    compute_tolerances(n, a, tolerances);
    for (int k = 0; k < n; k++) {
        int pivot_row = k;
        for (int i = k + 1; i < n; i++) {
            if (fabs(a[i][k]) > fabs(a[pivot_row][k])) {
                pivot_row = i;
            }
        }
        double pivot = a[pivot_row][k];
        if (fabs(pivot) <= tolerances[k]) {
            return false;
        }
        // Zamieniamy wiersze i od razu dzielimy przez element główny.
        for (int j = k; j < 2 * n; j++) {
            double value = a[pivot_row][j];
            a[pivot_row][j] = a[k][j];
            a[k][j] = value / pivot;
        }
        // Zerujemy kolumnę zarówno pod przekątną, jak i nad nią.
        for (int i = 0; i < n; i++) {
            if (i == k) {
                continue;
            }
            double multiplier = a[i][k];
            for (int j = k; j < 2 * n; j++) {
                a[i][j] -= multiplier * a[k][j];
            }
        }
    }
    return true;
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 1) {
        return EXIT_FAILURE;
    }
    double (*a)[2 * n] = malloc(n * sizeof *a);
    if (a == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < n; i++) {
        for (int j = 0; j < n; j++) {
            if (scanf("%lf", &a[i][j]) != 1) {
                free(a);
                return EXIT_FAILURE;
            }
        }
    }
    if (invert_matrix(n, a)) {
        for (int i = 0; i < n; i++) {
            for (int j = 0; j < n; j++) {
                printf("%.6f%c", a[i][n + j], j + 1 < n ? ' ' : '\n');
            }
        }
    } else {
        puts("BRAK");
    }
    free(a);
    return EXIT_SUCCESS;
}
