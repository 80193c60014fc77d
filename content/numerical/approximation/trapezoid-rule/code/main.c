// Metody prostokątów i trapezów: przybliżają całkę z wielomianu od a do b.
// Wejście: stopień, współczynniki od najwyższej potęgi, potem a, b i n >= 1.
// Wyjście: wynik dla n prostokątów środkowych, a niżej dla n trapezów.
#include <stdio.h>
#include <stdlib.h>

// Przez `context` całkowana funkcja dostaje swoje parametry.
typedef double (*Integrand)(const void *context, double x);

double integrate_midpoint(Integrand f, const void *context, double a, double b,
                          int n) {
    double h = (b - a) / n;
    double total = 0.0;
    for (int i = 0; i < n; i++) {
        total += f(context, a + (i + 0.5) * h);
    }
    return total * h;
}

double integrate_trapezoid(Integrand f, const void *context, double a, double b,
                           int n) {
    double h = (b - a) / n;
    // Koniec przedziału należy do jednego trapezu, a inne punkty do dwóch.
    double total = (f(context, a) + f(context, b)) / 2;
    for (int i = 1; i < n; i++) {
        total += f(context, a + i * h);
    }
    return total * h;
}

typedef struct {
    int degree;
    const double *coefficients;
} Polynomial;

static double evaluate_polynomial(const void *context, double x) {
    const Polynomial *polynomial = context;
    double value = 0.0;
    for (int i = 0; i <= polynomial->degree; i++) {
        value = value * x + polynomial->coefficients[i];
    }
    return value;
}

int main(void) {
    int degree;
    if (scanf("%d", &degree) != 1 || degree < 0) {
        return EXIT_FAILURE;
    }
    double *coefficients = malloc((degree + 1) * sizeof *coefficients);
    if (coefficients == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i <= degree; i++) {
        if (scanf("%lf", &coefficients[i]) != 1) {
            free(coefficients);
            return EXIT_FAILURE;
        }
    }
    double a;
    double b;
    int n;
    if (scanf("%lf %lf %d", &a, &b, &n) != 3 || n < 1) {
        free(coefficients);
        return EXIT_FAILURE;
    }
    Polynomial polynomial = {degree, coefficients};
    Integrand f = evaluate_polynomial;
    printf("%.6f\n", integrate_midpoint(f, &polynomial, a, b, n));
    printf("%.6f\n", integrate_trapezoid(f, &polynomial, a, b, n));
    free(coefficients);
    return EXIT_SUCCESS;
}
