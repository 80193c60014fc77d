// Metoda Newtona: przybliża miejsce zerowe wielomianu kolejnymi stycznymi.
// Wejście: stopień, współczynniki od najwyższej potęgi, start, dokładność.
// Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

enum { MAX_ITERATIONS = 100 };

// Przez context funkcja dostaje swoje parametry, tutaj współczynniki.
typedef double (*RealFunction)(double x, const void *context);

bool find_root_newton(RealFunction f, RealFunction derivative,
                      const void *context, double x, double epsilon,
                      double *root) {
    for (int i = 0; i < MAX_ITERATIONS; i++) {
        double value = f(x, context);
        if (value == 0) {
            *root = x;
            return true;
        }
        double slope = derivative(x, context);
        // Pozioma styczna nie przecina osi, a pionowa dałaby zerowy krok.
        if (slope == 0 || !isfinite(slope)) {
            return false;
        }
        double step = value / slope;
        x -= step;
        if (fabs(step) <= epsilon) {
            *root = x;
            return true;
        }
    }
    return false;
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

static double evaluate_derivative(double x, const void *context) {
    const Polynomial *polynomial = context;
    double slope = 0.0;
    for (int i = 0; i < polynomial->degree; i++) {
        int exponent = polynomial->degree - i;
        slope = slope * x + exponent * polynomial->coefficients[i];
    }
    return slope;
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
    double start, epsilon;
    if (!read_polynomial(&polynomial) ||
        scanf("%lf %lf", &start, &epsilon) != 2) {
        free(polynomial.coefficients);
        return EXIT_FAILURE;
    }
    double root;
    bool is_found = find_root_newton(evaluate_polynomial, evaluate_derivative,
                                     &polynomial, start, epsilon, &root);
    if (is_found) {
        printf("%.10f\n", root);
    } else {
        puts("BRAK");
    }
    free(polynomial.coefficients);
    return EXIT_SUCCESS;
}
