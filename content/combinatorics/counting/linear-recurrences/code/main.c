// Rekurencja liniowa: oblicza odległy wyraz ciągu, potęgując macierz.
// Wejście: k, n i moduł, potem k współczynników i k wyrazów początkowych.
// Wyjście: reszta z dzielenia wyrazu o indeksie n przez moduł.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define MAX_ORDER 30

typedef struct {
    int row_count;
    int column_count;
    long long cells[MAX_ORDER][MAX_ORDER];
} Matrix;

static long long reduce_modulo(long long value, long long modulus) {
    return (value % modulus + modulus) % modulus;
}

static Matrix multiply_matrices(const Matrix *left, const Matrix *right,
                                long long modulus) {
    Matrix product = {.row_count = left->row_count,
                      .column_count = right->column_count};
    for (int i = 0; i < product.row_count; i++) {
        for (int j = 0; j < product.column_count; j++) {
            long long sum = 0;
            // Reszta po każdym dodawaniu utrzymuje sumę w 64 bitach.
            for (int t = 0; t < right->row_count; t++) {
                sum = (sum + left->cells[i][t] * right->cells[t][j]) % modulus;
            }
            product.cells[i][j] = sum;
        }
    }
    return product;
}

// Rząd k musi wynosić od 1 do MAX_ORDER.
long long solve_linear_recurrence(const long long coefficients[],
                                  const long long initial_terms[], int k,
                                  long long n, long long modulus) {
    Matrix power = {.row_count = k, .column_count = k};
    Matrix state = {.row_count = k, .column_count = 1};
    // Jedynki nad przekątną przesuwają stan, a ostatni wiersz daje nowy wyraz.
    for (int i = 0; i < k - 1; i++) {
        power.cells[i][i + 1] = 1;
    }
    for (int i = 0; i < k; i++) {
        power.cells[k - 1][i] = reduce_modulo(coefficients[k - 1 - i], modulus);
        state.cells[i][0] = reduce_modulo(initial_terms[i], modulus);
    }
    // Iloczyn `power^n * state` nie zmienia się między obrotami pętli.
    for (; n > 0; n /= 2) {
        if (n % 2 == 1) {
            state = multiply_matrices(&power, &state, modulus);
        }
        power = multiply_matrices(&power, &power, modulus);
    }
    return state.cells[0][0];
}

static bool read_values(long long values[], int count) {
    for (int i = 0; i < count; i++) {
        if (scanf("%lld", &values[i]) != 1) {
            return false;
        }
    }
    return true;
}

int main(void) {
    int k;
    long long n, modulus;
    if (scanf("%d %lld %lld", &k, &n, &modulus) != 3) {
        return EXIT_FAILURE;
    }
    if (k < 1 || k > MAX_ORDER) {
        return EXIT_FAILURE;
    }
    long long coefficients[MAX_ORDER];
    long long terms[MAX_ORDER];
    if (!read_values(coefficients, k) || !read_values(terms, k)) {
        return EXIT_FAILURE;
    }
    printf("%lld\n",
           solve_linear_recurrence(coefficients, terms, k, n, modulus));
    return EXIT_SUCCESS;
}
