// Szybka transformata Fouriera i oparte na niej mnożenie wielomianów.
// Wejście: długości obu wielomianów, potem współczynniki od wyrazu wolnego.
// Wyjście: współczynniki iloczynu w jednym wierszu.
#include <complex.h>
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

static const double PI = 3.14159265358979323846;

static void *allocate_zeroed(size_t count, size_t size) {
    void *memory = calloc(count, size);
    if (memory == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

static int reverse_bits(int index, int n) {
    int reversed = 0;
    for (int bit = 1; bit < n; bit *= 2) {
        reversed = 2 * reversed + index % 2;
        index /= 2;
    }
    return reversed;
}

// Zastępuje ciąg jego transformatą. Długość n musi być potęgą dwójki.
void fft(double complex *y, int n, bool inverse) {
    double angle = (inverse ? 2 : -2) * PI / n;
    // Każdy pierwiastek liczymy osobno, żeby błędy się nie kumulowały.
    double complex *roots = allocate_zeroed(n / 2, sizeof *roots);
    for (int k = 0; k < n / 2; k++) {
        roots[k] = cexp(I * (angle * k));
    }
    for (int j = 0; j < n; j++) {
        int reversed = reverse_bits(j, n);
        if (j < reversed) {
            double complex value = y[j];
            y[j] = y[reversed];
            y[reversed] = value;
        }
    }
    // Bloki długości `half` są już gotowymi transformatami.
    for (int half = 1; half < n; half *= 2) {
        int stride = n / (2 * half);
        for (int start = 0; start < n; start += 2 * half) {
            for (int k = 0; k < half; k++) {
                double complex p = y[start + k];
                double complex t = roots[k * stride] * y[start + k + half];
                y[start + k] = p + t;
                y[start + k + half] = p - t;
            }
        }
    }
    if (inverse) {
        for (int j = 0; j < n; j++) {
            y[j] /= n;
        }
    }
    free(roots);
}

static double complex *evaluate_at_roots(const int *a, int length, int n) {
    double complex *values = allocate_zeroed(n, sizeof *values);
    for (int j = 0; j < length; j++) {
        values[j] = a[j];
    }
    fft(values, n, false);
    return values;
}

// Zwróconą tablicę zwalnia wywołujący.
long long *multiply_polynomials(const int *a, int a_length, const int *b,
                                int b_length) {
    // Transformata musi pomieścić wszystkie współczynniki iloczynu.
    int product_length = a_length + b_length - 1;
    int n = 1;
    while (n < product_length) {
        n *= 2;
    }
    double complex *values = evaluate_at_roots(a, a_length, n);
    double complex *b_values = evaluate_at_roots(b, b_length, n);
    for (int k = 0; k < n; k++) {
        values[k] *= b_values[k];
    }
    fft(values, n, true);
    long long *product = allocate_zeroed(product_length, sizeof *product);
    for (int j = 0; j < product_length; j++) {
        product[j] = llround(creal(values[j]));
    }
    free(values);
    free(b_values);
    return product;
}

static int *read_polynomial(int length) {
    int *coefficients = allocate_zeroed(length, sizeof *coefficients);
    for (int j = 0; j < length; j++) {
        if (scanf("%d", &coefficients[j]) != 1) {
            exit(EXIT_FAILURE);
        }
    }
    return coefficients;
}

int main(void) {
    int a_length;
    int b_length;
    if (scanf("%d %d", &a_length, &b_length) != 2 || a_length < 1 ||
        b_length < 1) {
        return EXIT_FAILURE;
    }
    int *a = read_polynomial(a_length);
    int *b = read_polynomial(b_length);
    long long *product = multiply_polynomials(a, a_length, b, b_length);
    int product_length = a_length + b_length - 1;
    for (int j = 0; j < product_length; j++) {
        printf("%lld%c", product[j], j + 1 < product_length ? ' ' : '\n');
    }
    free(a);
    free(b);
    free(product);
    return EXIT_SUCCESS;
}
