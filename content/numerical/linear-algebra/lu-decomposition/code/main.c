// Rozkład LU: znajduje PA = LU i rozwiązuje wiele układów Ax = b.
// Wejście: n i q, potem n wierszy macierzy A oraz q wektorów b.
// Wyjście: permutacja, wspólna tablica L i U oraz q rozwiązań albo BRAK.
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
static const double EPSILON = 1e-11;

// Próg zera każdej kolumny, proporcjonalny do jej największego modułu.
void compute_tolerances(int n, double a[n][n], double tolerances[n]) {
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

// Zastępuje macierz czynnikami: L pod przekątną, U na niej i nad nią.
// Dla macierzy osobliwej zwraca `false`.
bool decompose_lu(int n, double a[n][n], int permutation[n]) {
    for (int i = 0; i < n; i++) {
        permutation[i] = i;
    }
    double tolerances[n];
    compute_tolerances(n, a, tolerances);
    for (int k = 0; k < n; k++) {
        int r = k;
        for (int i = k + 1; i < n; i++) {
            if (fabs(a[i][k]) > fabs(a[r][k])) {
                r = i;
            }
        }
        if (fabs(a[r][k]) <= tolerances[k]) {
            return false;
        }
        // Zamieniamy całe wiersze, razem z zapisanymi mnożnikami.
        for (int j = 0; j < n; j++) {
            double value = a[k][j];
            a[k][j] = a[r][j];
            a[r][j] = value;
        }
        int index = permutation[k];
        permutation[k] = permutation[r];
        permutation[r] = index;
        for (int i = k + 1; i < n; i++) {
            a[i][k] /= a[k][k];
            for (int j = k + 1; j < n; j++) {
                a[i][j] -= a[i][k] * a[k][j];
            }
        }
    }
    return true;
}

void solve_system(int n, double lu[n][n], const int permutation[n],
                  const double b[n], double x[n]) {
    // W przód: Ly = Pb. Wektor y powstaje w tablicy x.
    for (int i = 0; i < n; i++) {
        x[i] = b[permutation[i]];
        for (int j = 0; j < i; j++) {
            x[i] -= lu[i][j] * x[j];
        }
    }
    // Wstecz: Ux = y.
    for (int i = n - 1; i >= 0; i--) {
        for (int j = i + 1; j < n; j++) {
            x[i] -= lu[i][j] * x[j];
        }
        x[i] /= lu[i][i];
    }
}

static void read_vector(int n, double vector[n]) {
    for (int i = 0; i < n; i++) {
        if (scanf("%lf", &vector[i]) != 1) {
            exit(EXIT_FAILURE);
        }
    }
}

static void print_vector(int n, const double vector[n]) {
    for (int i = 0; i < n; i++) {
        printf("%.6f%c", vector[i], i + 1 < n ? ' ' : '\n');
    }
}

int main(void) {
    int n;
    int q;
    if (scanf("%d %d", &n, &q) != 2 || n < 1) {
        return EXIT_FAILURE;
    }
    double (*a)[n] = malloc(n * sizeof *a);
    int *permutation = malloc(n * sizeof *permutation);
    double *b = malloc(n * sizeof *b);
    double *x = malloc(n * sizeof *x);
    if (a == NULL || permutation == NULL || b == NULL || x == NULL) {
        exit(EXIT_FAILURE);
    }
    for (int i = 0; i < n; i++) {
        read_vector(n, a[i]);
    }
    if (decompose_lu(n, a, permutation)) {
        for (int i = 0; i < n; i++) {
            printf("%d%c", permutation[i], i + 1 < n ? ' ' : '\n');
        }
        for (int i = 0; i < n; i++) {
            print_vector(n, a[i]);
        }
        for (int i = 0; i < q; i++) {
            read_vector(n, b);
            solve_system(n, a, permutation, b, x);
            print_vector(n, x);
        }
    } else {
        puts("BRAK");
    }
    free(a);
    free(permutation);
    free(b);
    free(x);
    return EXIT_SUCCESS;
}
