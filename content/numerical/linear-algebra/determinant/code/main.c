// Wyznacznik macierzy: oblicza go eliminacją Gaussa.
// Wejście: n, potem n wierszy po n liczb rzeczywistych.
// Wyjście: wyznacznik z sześcioma cyframi po kropce.
#include <math.h>
#include <stdio.h>
#include <stdlib.h>

static void swap_rows(int n, double first[n], double second[n]) {
    for (int j = 0; j < n; j++) {
        double value = first[j];
        first[j] = second[j];
        second[j] = value;
    }
}

// Nadpisuje podaną macierz.
double compute_determinant(int n, double a[n][n]) {
    double determinant = 1.0;
    for (int k = 0; k < n; k++) {
        int pivot_row = k;
        for (int i = k + 1; i < n; i++) {
            if (fabs(a[i][k]) > fabs(a[pivot_row][k])) {
                pivot_row = i;
            }
        }
        // Progu nie stosujemy: mały czynnik nie oznacza małego iloczynu.
        if (a[pivot_row][k] == 0.0) {
            return 0.0;
        }
        if (pivot_row != k) {
            swap_rows(n, a[k], a[pivot_row]);
            determinant = -determinant;
        }
        determinant *= a[k][k];
        // Odejmowanie wielokrotności wiersza zachowuje wyznacznik.
        for (int i = k + 1; i < n; i++) {
            double multiplier = a[i][k] / a[k][k];
            for (int j = k; j < n; j++) {
                a[i][j] -= multiplier * a[k][j];
            }
        }
    }
    return determinant;
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 1) {
        return EXIT_FAILURE;
    }
    double (*a)[n] = malloc(n * sizeof *a);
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
    printf("%.6f\n", compute_determinant(n, a));
    free(a);
    return EXIT_SUCCESS;
}
