// Metoda siecznych: szuka miejsca zerowego wielomianu bez pochodnej.
// Wejście: stopień, współczynniki od najwyższej potęgi, x0, x1, epsilon, delta.
// Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

enum { MAX_ITERATIONS = 100 };

// Przez context funkcja dostaje swoje parametry, tutaj współczynniki.
typedef double (*RealFunction)(double x, const void *context);

bool find_root_secant(RealFunction f, const void *context, double x0, double x1,
                      double epsilon, double delta, double *root) {
    double y0 = f(x0, context);
    double y1 = f(x1, context);
    for (int i = 0; i < MAX_ITERATIONS; i++) {
        if (y1 == 0) {
            *root = x1;
            return true;
        }
        // Sieczna jest pozioma albo nastąpiło przepełnienie.
        if (y1 == y0 || !isfinite(y1)) {
            return false;
        }
        double step = y1 * (x1 - x0) / (y1 - y0);
        x0 = x1;
        y0 = y1;
        x1 -= step;
        y1 = f(x1, context);
        // Stroma sieczna daje mały krok także daleko od miejsca zerowego.
        if (fabs(step) <= epsilon && fabs(y1) <= delta) {
            *root = x1;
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
    double x0, x1, epsilon, delta;
    if (!read_polynomial(&polynomial) ||
        scanf("%lf %lf %lf %lf", &x0, &x1, &epsilon, &delta) != 4) {
        free(polynomial.coefficients);
        return EXIT_FAILURE;
    }
    double root;
    bool is_found = find_root_secant(evaluate_polynomial, &polynomial, x0, x1,
                                     epsilon, delta, &root);
    if (is_found) {
        printf("%.10f\n", root);
    } else {
        puts("BRAK");
    }
    free(polynomial.coefficients);
    return EXIT_SUCCESS;
}
