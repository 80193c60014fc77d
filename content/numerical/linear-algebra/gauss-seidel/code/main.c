// Metody Jacobiego i Gaussa-Seidla: iteracyjnie rozwiązują układ Ax = b.
// Wejście: n, dokładność, limit iteracji, a potem n wierszy macierzy [A | b].
// Wyjście: dla każdej z metod liczba iteracji i niewiadome albo BRAK.
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Większa zmiana oznacza rozbieżność: przerywamy przed przepełnieniem.
static const double DIVERGENCE_LIMIT = 1e100;

enum { NOT_CONVERGED = -1 };

typedef enum { JACOBI, GAUSS_SEIDEL } Method;

// Zapisuje przybliżenie w x. Zwraca liczbę iteracji albo `NOT_CONVERGED`.
int solve_iteratively(Method method, int n, double a[n][n], const double b[n],
                      double tolerance, int max_iterations, double x[n]) {
    for (int i = 0; i < n; i++) {
        if (a[i][i] == 0.0) {
            return NOT_CONVERGED;
        }
        x[i] = 0.0;
    }
    // Jacobi czyta kopię sprzed iteracji, a Gauss-Seidel bieżące x.
    double previous[n];
    const double *source = method == JACOBI ? previous : x;
    for (int iteration = 1; iteration <= max_iterations; iteration++) {
        memcpy(previous, x, sizeof previous);
        double max_change = 0.0;
        for (int i = 0; i < n; i++) {
            double total = 0.0;
            for (int j = 0; j < n; j++) {
                if (j != i) {
                    total += a[i][j] * source[j];
                }
            }
            x[i] = (b[i] - total) / a[i][i];
            max_change = fmax(max_change, fabs(x[i] - previous[i]));
            if (max_change > DIVERGENCE_LIMIT) {
                return NOT_CONVERGED;
            }
        }
        if (max_change < tolerance) {
            return iteration;
        }
    }
    return NOT_CONVERGED;
}

static bool read_system(int n, double a[n][n], double b[n]) {
    for (int i = 0; i < n; i++) {
        for (int j = 0; j <= n; j++) {
            if (scanf("%lf", j < n ? &a[i][j] : &b[i]) != 1) {
                return false;
            }
        }
    }
    return true;
}

static void print_solution(int iteration_count, int n, const double x[n]) {
    if (iteration_count == NOT_CONVERGED) {
        puts("BRAK");
        return;
    }
    printf("%d", iteration_count);
    for (int i = 0; i < n; i++) {
        printf(" %.6f", x[i]);
    }
    putchar('\n');
}

int main(void) {
    int n;
    double tolerance;
    int max_iterations;
    if (scanf("%d %lf %d", &n, &tolerance, &max_iterations) != 3 || n < 1) {
        return EXIT_FAILURE;
    }
    double (*a)[n] = malloc(n * sizeof *a);
    double b[n];
    if (a == NULL || !read_system(n, a, b)) {
        free(a);
        return EXIT_FAILURE;
    }
    for (Method method = JACOBI; method <= GAUSS_SEIDEL; method++) {
        double x[n];
        int iteration_count =
            solve_iteratively(method, n, a, b, tolerance, max_iterations, x);
        print_solution(iteration_count, n, x);
    }
    free(a);
    return EXIT_SUCCESS;
}
