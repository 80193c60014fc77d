// Metoda bisekcji: szuka miejsca zerowego wielomianu w przedziale [a, b].
// Wejście: stopień, współczynniki od najwyższej potęgi, a, b, dokładność.
// Wyjście: miejsce zerowe albo BRAK, gdy na końcach nie ma zmiany znaku.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Przez context funkcja dostaje swoje parametry, tutaj współczynniki.
typedef double (*RealFunction)(double x, const void *context);

bool find_root_bisection(RealFunction f, const void *context, double a,
                         double b, double epsilon, double *root) {
    double left_value = f(a, context);
    double right_value = f(b, context);
    if (left_value == 0 || right_value == 0) {
        *root = left_value == 0 ? a : b;
        return true;
    }
    bool is_left_negative = left_value < 0;
    if ((right_value < 0) == is_left_negative) {
        return false;
    }
    // Niezmiennik: f(a) i f(b) mają różne znaki.
    while (b - a > 2 * epsilon) {
        double midpoint = (a + b) / 2;
        double value = f(midpoint, context);
        // Środek równy końcowi oznacza, że przedziału nie da się skrócić.
        if (value == 0 || midpoint == a || midpoint == b) {
            break;
        }
        if ((value < 0) == is_left_negative) {
            a = midpoint;
        } else {
            b = midpoint;
        }
    }
    *root = (a + b) / 2;
    return true;
}

typedef struct {
    int degree;
    double *coefficients;
} Polynomial;

static double evaluate_polynomial(double x, const void *context) {
    const Polynomial *polynomial = context;
    double value = 0.0;
    for (int i = 0; i <= polynomial->degree; i++) {
        value = value * x + polynomial->coefficients[i];
    }
    return value;
}

static bool read_polynomial(Polynomial *polynomial) {
    if (scanf("%d", &polynomial->degree) != 1 || polynomial->degree < 0) {
        return false;
    }
    polynomial->coefficients = calloc(polynomial->degree + 1, sizeof(double));
    if (polynomial->coefficients == NULL) {
        return false;
    }
    for (int i = 0; i <= polynomial->degree; i++) {
        if (scanf("%lf", &polynomial->coefficients[i]) != 1) {
            return false;
        }
    }
    return true;
}

int main(void) {
    Polynomial polynomial = {0};
    double a, b, epsilon;
    if (!read_polynomial(&polynomial) ||
        scanf("%lf %lf %lf", &a, &b, &epsilon) != 3) {
        free(polynomial.coefficients);
        return EXIT_FAILURE;
    }
    double root;
    if (find_root_bisection(evaluate_polynomial, &polynomial, a, b, epsilon,
                            &root)) {
        printf("%.10f\n", root);
    } else {
        puts("BRAK");
    }
    free(polynomial.coefficients);
    return EXIT_SUCCESS;
}
